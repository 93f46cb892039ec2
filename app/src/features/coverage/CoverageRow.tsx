import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/charts/RangeBar';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { calculateWilsonInterval } from '../../engine/backtest/wilson-interval';
import { formatDecimal, formatPercent } from '../../format/numbers';
import { useColors } from '../../theme/theme-context';
import { useCompactLayout } from '../../theme/use-compact-layout';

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
  const isCompact = useCompactLayout();
  const rate = heldCount / windowCount;
  const interval = calculateWilsonInterval(heldCount, windowCount);
  const rateText = formatPercent(rate, 0);
  const nominalText = formatPercent(nominalRate, 0);
  const intervalText = `${formatDecimal(interval.low * 100, 0)}–${formatPercent(interval.high, 0)}`;
  const bar = (
    <RangeBar
      domain={RATE_DOMAIN}
      segments={[{ ...interval, color: colors.outerBand }]}
      tick={nominalRate}
      dot={{ value: rate, tone: 'accent' }}
    />
  );

  return (
    <View
      accessible
      aria-label={`${label}: ${heldCount} of ${windowCount}, ${rateText}, likely ${intervalText}. Model ${nominalText}`}
    >
      <Row isSpread gap="md">
        <View style={isCompact ? styles.flexible : styles.label}>
          <Text variant="segment">{label}</Text>
          <Text variant="micro" color="muted">
            {heldCount} of {windowCount}
          </Text>
        </View>
        {!isCompact && <View style={styles.flexible}>{bar}</View>}
        <View style={styles.figures}>
          <Text variant="figureSmall" align="right">
            {rateText}
            <Text variant="figureSmall" color="muted">
              {' / '}
              {nominalText}
            </Text>
          </Text>
          <Text variant="micro" color="muted" align="right">
            likely {intervalText}
          </Text>
        </View>
      </Row>
      {isCompact && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: 104 },
  flexible: { flex: 1 },
  figures: { minWidth: 82 },
});
