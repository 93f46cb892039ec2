import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tint[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={12} strokeWidth={2.25} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
