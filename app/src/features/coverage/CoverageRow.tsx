import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/charts/RangeBar';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { calculateWilsonInterval } from '../../engine/backtest/wilson-interval';
import { formatDecimal, formatPercent, formatRatio } from '../../format/numbers';
import { useColors } from '../../theme/theme-context';

const RATE_DOMAIN = { low: 0.4, high: 1 };

interface CoverageRowProps {
  label: string;
  heldCount: number;
  windowCount: number;
  nominalRate: number;
}

/** An observed rate with its 95% interval, beside the rate that the model expects. */
export function CoverageRow({
  label,
  heldCount,
  windowCount,
  nominalRate,
}: CoverageRowProps): ReactElement {
  const colors = useColors();
  const rate = heldCount / windowCount;
  const interval = calculateWilsonInterval(heldCount, windowCount);
  const ratioText = formatRatio(heldCount, windowCount);
  const rateText = formatPercent(rate, 0);
  const nominalText = formatPercent(nominalRate, 0);
  const intervalText = `${formatDecimal(interval.low * 100, 0)}–${formatPercent(interval.high, 0)}`;

  return (
    <View
      accessible
      aria-label={`${label}: ${ratioText}, ${rateText}, likely ${intervalText}. Model ${nominalText}`}
    >
      <Row isSpread align="baseline">
        <Text variant="segment">
          {label}
          <Text variant="micro" color="muted">
            {'  '}
            {ratioText}
          </Text>
        </Text>
        <Text variant="figureSmall" style={styles.fixed}>
          {rateText}
          <Text variant="figureSmall" color="muted">
            {' / '}
            {nominalText}
          </Text>
        </Text>
      </Row>
      <Row>
        <View style={styles.bar}>
          <RangeBar
            domain={RATE_DOMAIN}
            segments={[{ ...interval, color: colors.innerBand }]}
            tick={nominalRate}
            dot={{ value: rate, tone: 'accent' }}
          />
        </View>
        <Text variant="micro" color="muted" align="right" style={styles.interval}>
          likely {intervalText}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
  bar: { flex: 1 },
  interval: { minWidth: 84 },
});
