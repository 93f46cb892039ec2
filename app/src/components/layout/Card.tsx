import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';

/** The card surface, for a `Touchable` that looks like a card. */
export function useCardStyle(): StyleProp<ViewStyle> {
  return [styles.card, { backgroundColor: useColors().card }];
}

interface CardProps extends ViewProps {
  /** Removes the gap and most vertical padding, for rows that have their own height. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...props }: CardProps): ReactElement {
  const cardStyle = useCardStyle();
  return <View style={[cardStyle, isList && styles.list, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.base,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
});
