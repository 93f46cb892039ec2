import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/charts/RangeBar';
import { Touchable } from '../../components/controls/Touchable';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { calculateHorizonVolatility } from '../../engine/probability/distribution';
import { getRiskStatus } from '../../engine/probability/volatility';
import { RISK_STATUS_STYLES } from '../../theme/tones';
import { formatPercent } from '../../format/numbers';
import { hv30Family } from '../../state/market-data/market-status';
import { COMMODITY_PRESETS } from '../../state/market-data/presets';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { useOpenSymbol } from './use-open-symbol';

const HORIZON_DAYS = 30;
const SCALE_MARGIN = 1.08;

const expectedMovesAtom = atom((get) =>
  COMMODITY_PRESETS.map(({ symbol, label }) => {
    const hv30 = get(hv30Family(symbol));
    if (!hv30) return { symbol, label, move: null, risk: null };
    // A relative move depends on neither spot nor the rate.
    const move = calculateHorizonVolatility({
      spot: 1,
      volatility: hv30,
      rate: 0,
      days: HORIZON_DAYS,
    });
    return { symbol, label, move, risk: RISK_STATUS_STYLES[getRiskStatus(hv30)] };
  }),
);

/** The expected move of each commodity on a common scale. */
export function ExpectedMoveCard(): ReactElement {
  const colors = useColors();
  const isCompact = useCompactLayout();
  const openSymbol = useOpenSymbol();
  const rows = useAtomValue(expectedMovesAtom);
  const maxMove = Math.max(...rows.map(({ move }) => move ?? 0.01)) * SCALE_MARGIN;

  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping align="baseline">
        <Text role="heading" variant="heading">
          Commodity radar
        </Text>
        <Text variant="caption" color="muted">
          {HORIZON_DAYS}-day expected move
        </Text>
      </Row>
      {rows.map(({ symbol, label, move, risk }) => {
        const moveText = move === null ? '–' : `±${formatPercent(move, 1)}`;
        const bar = (
          <RangeBar
            domain={{ low: -maxMove, high: maxMove }}
            segments={
              risk ? [{ low: -move, high: move, color: colors[risk.tone], opacity: 0.6 }] : []
            }
            tick={0}
          />
        );
        return (
          <Touchable
            key={symbol}
            label={`${label} expected move ${risk ? `${moveText}, ${risk.label}` : 'not loaded'}`}
            onPress={() => openSymbol(symbol)}
            style={[styles.row, isCompact && styles.compactRow]}
          >
            <Row>
              <Text variant="segment" style={isCompact ? styles.flexible : styles.label}>
                {label}
              </Text>
              {!isCompact && <View style={styles.flexible}>{bar}</View>}
              <Text variant="figureSmall" align="right" style={styles.move}>
                {moveText}
              </Text>
              <View style={styles.status}>{risk && <Pill {...risk} />}</View>
            </Row>
            {isCompact && bar}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  compactRow: { paddingVertical: 6 },
  label: { width: 68 },
  flexible: { flex: 1 },
  move: { minWidth: 48 },
  status: { minWidth: 68, alignItems: 'flex-end' },
});
