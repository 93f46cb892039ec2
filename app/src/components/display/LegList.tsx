import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '../../engine/options/position';
import { formatShortDate } from '../../format/dates';
import { formatDollars, formatPrice } from '../../format/numbers';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { Row } from '../layout/Row';
import { Pill } from './Pill';
import { Text } from './Text';

interface LegListProps {
  legs: readonly (Leg & { premium?: number })[];
  expirationDate: string;
}

export function LegList({ legs, expirationDate }: LegListProps): ReactElement {
  const isCompact = useCompactLayout();
  return (
    <View style={styles.list}>
      {legs.map(({ quantity, strike, optionType, premium }, index) => {
        const side = quantity < 0 ? 'Sell' : 'Buy';
        const terms = `${Math.abs(quantity)} × ${formatShortDate(expirationDate)}`;
        const option = `${formatDollars(strike)} ${optionType}`;
        const price = premium === undefined ? '' : formatPrice(premium);
        return (
          <Row key={index} accessible aria-label={`${side} ${terms} ${option} ${price}`.trim()}>
            <View style={styles.side}>
              <Pill label={side.toUpperCase()} tone={quantity < 0 ? 'loss' : 'gain'} />
            </View>
            <Text variant={isCompact ? 'caption' : 'figure'} style={styles.description}>
              {terms}{' '}
              <Text variant={isCompact ? 'segment' : 'figure'} style={!isCompact && styles.option}>
                {option}
              </Text>
            </Text>
            <Text variant="figureSmall" color="muted">
              {price}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  side: { minWidth: 46 + spacing.xs, alignItems: 'flex-start' },
  description: { flex: 1 },
  option: { fontFamily: fonts.monoMedium },
});
