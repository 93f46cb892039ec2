import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Pill } from '../display/Pill';
import { Text } from '../display/Text';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  onPress: () => void;
  /** Replaces the chevron. */
  badge?: { label: string; tone: Tone };
  isLoading?: boolean;
}

/** A tappable row of a `<Card isList>`. */
export function ListRow({
  icon,
  title,
  description,
  onPress,
  badge,
  isLoading,
}: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-valuetext={badge?.label}
      aria-busy={isLoading}
      label={title}
      hint={description}
      onPress={onPress}
      disabled={isLoading}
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
      {isLoading && <ActivityIndicator color={colors.accent} />}
      {!isLoading && (badge ? <Pill {...badge} /> : <Icon icon={ChevronRight} size={18} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
