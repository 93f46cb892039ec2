import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Backtest } from '../../engine/backtest/backtest';
import { countDaysBetween } from '../../engine/calendar/dates';
import { BOUNDARY_SIGMA_COUNT, calculatePriceAtSigma } from '../../engine/probability/distribution';
import { formatAxisPrice } from '../../format/numbers';
import { useColors } from '../../theme/theme-context';
import { Text } from '../display/Text';
import { distributeLabels } from './label-layout';
import { createLinearScale, createLinePath, type Point } from './line-path';
import { useChartWidth } from './use-chart-width';

const CONE_SEGMENT_COUNT = 24;
const LABEL_COLUMN_WIDTH = 54;
const LABEL_HEIGHT = 15;
const INSET = 8;

interface ConeChartProps {
  backtest: Backtest;
  height: number;
}

/** The price path inside the projected 68% and 90% bands. Its parent states the figures as text. */
export function ConeChart({ backtest, height }: ConeChartProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useChartWidth();
  const { startDate, startPrice, horizonDays, settleDate, settlePrice } = backtest;
  const bandPrices = [
    backtest.band90Low,
    backtest.band68Low,
    backtest.band68High,
    backtest.band90High,
  ];
  const closes = backtest.closes.map(({ date, close }) => ({
    day: countDaysBetween(startDate, date),
    close,
  }));

  const getX = createLinearScale(
    [horizonDays, ...closes.map(({ day }) => day)],
    0,
    width - LABEL_COLUMN_WIDTH,
  );
  const getY = createLinearScale(
    [...bandPrices, ...closes.map(({ close }) => close)],
    height - INSET,
    INSET,
  );
  const createPricePath = (points: typeof closes): string =>
    createLinePath(points.map(({ day, close }): Point => [getX(day), getY(close)]));

  function listEdgePoints(sigmaCount: number): Point[] {
    return Array.from({ length: CONE_SEGMENT_COUNT }, (_, index) => {
      // Squaring puts more points near the apex, where the edge curves most.
      const days = horizonDays * ((index + 1) / CONE_SEGMENT_COUNT) ** 2;
      const distribution = { spot: startPrice, volatility: backtest.hv30AtStart, rate: 0, days };
      return [getX(days), getY(calculatePriceAtSigma(distribution, sigmaCount))];
    });
  }

  function createConePath(sigmaCount: number): string {
    const apex: Point = [getX(0), getY(startPrice)];
    return createLinePath([
      apex,
      ...listEdgePoints(sigmaCount),
      ...listEdgePoints(-sigmaCount).reverse(),
    ]);
  }

  const settleTone = backtest.held90 ? 'gain' : 'loss';
  const labels = [
    ...bandPrices.map((price) => ({ price, color: 'muted' }) as const),
    { price: settlePrice, color: settleTone } as const,
  ].sort((first, second) => second.price - first.price);
  const labelCenters = distributeLabels(
    labels.map(({ price }) => getY(price)),
    LABEL_HEIGHT,
    height,
  );

  return (
    <View aria-hidden onLayout={onLayout} testID="cone-chart">
      <Svg width={width} height={height} fill="none" strokeLinejoin="round">
        <Path d={createConePath(BOUNDARY_SIGMA_COUNT)} fill={colors.outerBand} opacity={0.6} />
        <Path d={createConePath(1)} fill={colors.innerBand} opacity={0.5} />
        <Path
          d={createPricePath(closes.filter(({ day }) => day <= 0))}
          stroke={colors.muted}
          strokeWidth={1.5}
        />
        <Path
          d={createPricePath(closes.filter(({ day }) => day >= 0))}
          stroke={colors.text}
          strokeWidth={2}
        />
        <Circle
          cx={getX(countDaysBetween(startDate, settleDate))}
          cy={getY(settlePrice)}
          r={5}
          fill={colors[settleTone]}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      {labels.map(({ price, color }, index) => (
        <Text
          key={index}
          variant="figureMicro"
          color={color}
          allowFontScaling={false}
          style={[styles.label, { top: (labelCenters[index] ?? 0) - LABEL_HEIGHT / 2 }]}
        >
          {formatAxisPrice(price)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', right: 0 },
});
