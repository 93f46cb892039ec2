import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isDisabled?: boolean;
}

/** A tappable row of a `<Card isList>`. */
export function ListRow({
  icon,
  title,
  description,
  onPress,
  accessory,
  isDisabled,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      label={title}
      hint={description}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {accessory || <Icon icon={ChevronRight} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
