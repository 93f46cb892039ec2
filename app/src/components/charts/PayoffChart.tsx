import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { calculateProfitAtExpiration, type Position } from '../../engine/options/position';
import {
  calculateHorizonVolatility,
  type Distribution,
} from '../../engine/probability/distribution';
import { formatStrike } from '../../format/numbers';
import { useColors } from '../../theme/theme-context';
import { AxisLabels } from './AxisLabels';
import { createLinearScale, createLinePath, type Point } from './line-path';
import { useChartWidth } from './use-chart-width';

const HEIGHT = 60;
const INSET = 2;

interface PayoffChartProps {
  position: Position;
  /** The axis includes its spot, and extends one expected move beyond the strikes. */
  distribution: Distribution;
}

/** Profit and loss at expiration. It is decorative: its parent states the figures as text. */
export function PayoffChart({ position, distribution }: PayoffChartProps): ReactElement {
  const colors = useColors();
  const clipId = useId();
  const { width, onLayout } = useChartWidth();

  const strikes = [...new Set(position.legs.map((leg) => leg.strike))].sort(
    (first, second) => first - second,
  );
  const { spot } = distribution;
  const priceMargin = spot * calculateHorizonVolatility(distribution);
  const minPrice = Math.max(
    0,
    Math.min(spot - priceMargin / 3, Math.min(...strikes) - priceMargin),
  );
  const maxPrice = Math.max(spot + priceMargin / 3, Math.max(...strikes) + priceMargin);
  // The payoff is linear between strikes.
  const vertices = [minPrice, ...strikes, maxPrice].map((price) => ({
    price,
    profit: calculateProfitAtExpiration(position, price),
  }));

  const getX = createLinearScale([minPrice, maxPrice], 0, width);
  const getY = createLinearScale(
    [0, ...vertices.map(({ profit }) => profit)],
    HEIGHT - INSET,
    INSET,
  );
  const zeroY = getY(0);
  const path = createLinePath(
    vertices.map(({ price, profit }): Point => [getX(price), getY(profit)]),
  );
  const sides = [
    { tone: 'gain', y: 0, height: zeroY },
    { tone: 'loss', y: zeroY, height: HEIGHT - zeroY },
  ] as const;

  return (
    <View aria-hidden onLayout={onLayout} testID="payoff-chart">
      <Svg width={width} height={HEIGHT}>
        <Defs>
          {sides.map(({ tone, y, height }) => (
            <ClipPath key={tone} id={clipId + tone}>
              <Rect x={0} y={y} width={width} height={height} />
            </ClipPath>
          ))}
        </Defs>
        {sides.map(({ tone }) => (
          <G key={tone} clipPath={`url(#${clipId + tone})`}>
            <Path d={`${path}V${zeroY}H0Z`} fill={colors[tone]} opacity={0.16} />
            <Path
              d={path}
              stroke={colors[tone]}
              strokeWidth={2}
              strokeLinejoin="round"
              fill="none"
            />
          </G>
        ))}
        <G stroke={colors.muted} strokeDasharray="2 4">
          <Line x1={0} x2={width} y1={zeroY} y2={zeroY} />
          <Line x1={getX(spot)} x2={getX(spot)} y1={0} y2={HEIGHT} />
        </G>
      </Svg>
      <AxisLabels
        width={width}
        labels={[
          ...strikes.map((strike) => ({ x: getX(strike), value: formatStrike(strike) })),
          { x: getX(spot), caption: 'Spot' },
        ]}
      />
    </View>
  );
}
