import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onFill',
  secondary: 'accent',
  text: 'accent',
  destructive: 'loss',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const backgroundColor = {
    primary: colors.primaryFill,
    secondary: colors.tint.accent,
    text: 'transparent',
    destructive: colors.tint.loss,
  }[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        isFlexible && styles.flexible,
        { backgroundColor },
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={18} />}
      <Text variant="label" color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  flexible: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
