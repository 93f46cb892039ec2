import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  /** Leads the message in bold. */
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  message,
  title,
  tone = 'muted',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.tint[tone] }]}>
      <Icon icon={icon} color={tone} size={16} />
      <Text variant="caption" color={tone} style={styles.message}>
        {title && (
          <Text variant="segment" color={tone}>
            {title}
          </Text>
        )}
        {title && (title.endsWith('.') ? ' ' : ' · ')}
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="segment" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
