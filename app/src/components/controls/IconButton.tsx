import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
