import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme-context';
import { createLinearScale, createLinePath, type Point } from './line-path';
import { useChartWidth } from './use-chart-width';

const INSET = 3;

interface SparklineProps {
  values: readonly number[];
  tone: Tone;
  height: number;
}

/** A decorative line that fills the available width. */
export function Sparkline({ values, tone, height }: SparklineProps): ReactElement {
  const color = useColors()[tone];
  const gradientId = useId();
  const { width, onLayout } = useChartWidth();
  const getX = createLinearScale([0, values.length - 1], 0, width - INSET);
  const getY = createLinearScale(values, height - INSET, INSET);
  const points = values.map((value, index): Point => [getX(index), getY(value)]);
  const path = createLinePath(points);
  const lastPoint = points.at(-1);

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {lastPoint && (
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.22} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${path}V${height}H0Z`} fill={`url(#${gradientId})`} />
          <Path d={path} stroke={color} strokeWidth={1.5} strokeLinejoin="round" fill="none" />
          <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={2.5} fill={color} />
        </Svg>
      )}
    </View>
  );
}
