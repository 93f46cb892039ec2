import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'baseline' | 'flex-start' | 'flex-end' | 'stretch';
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isSpread = false,
  isWrapping = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        { columnGap: spacing[gap], alignItems: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
