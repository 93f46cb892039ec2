import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.primaryFill : colors.inset }]}
      >
        {icon && <Icon icon={icon} color={isSelected ? 'onFill' : 'muted'} size={13} />}
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
