import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { Row } from '../layout/Row';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: TextColor;
}

/** Labelled figures across the width of a card. Each is read as one element. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const isCompact = useCompactLayout();
  return (
    <Row isSpread isWrapping align="flex-start">
      {stats.map(({ label, value, color }, index) => {
        const innerAlign = index === stats.length - 1 ? 'right' : 'center';
        const align = index === 0 ? 'left' : innerAlign;
        return (
          <View key={label} accessible aria-label={`${label}: ${value}`}>
            <Text variant={isCompact ? 'micro' : 'caption'} color="muted" align={align}>
              {label}
            </Text>
            <Text variant={isCompact ? 'figure' : 'figureMedium'} color={color} align={align}>
              {value}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}
