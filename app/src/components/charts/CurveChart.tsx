import {
  Canvas,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  rect,
  vec,
} from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatAxisPrice } from '../../format/numbers';
import type { TextColor, Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AxisLabels } from './AxisLabels';
import { createCurvePath, getCurveY, getXAtPrice, type CurveGeometry } from './curve-geometry';

/** An area under the curve. An omitted bound extends it to the edge. */
export interface CurveRegion {
  low?: number;
  high?: number;
  tone: Tone;
  opacity: number;
}

/** A vertical line with a label above it. */
export interface CurveMarker {
  price: number;
  label: string;
  tone: Tone;
}

/** A price label below the axis. */
export interface CurveTick {
  price: number;
  caption: string;
  color?: TextColor;
}

interface CurveChartProps {
  geometry: CurveGeometry;
  regions: readonly CurveRegion[];
  markers: readonly CurveMarker[];
  ticks: readonly CurveTick[];
  /** Skia elements drawn over the curve. The canvas has its own renderer and no React context. */
  canvasOverlay?: ReactNode;
  /** Native views positioned over the canvas. */
  children?: ReactNode;
}

export function CurveChart({
  geometry,
  regions,
  markers,
  ticks,
  canvasOverlay,
  children,
}: CurveChartProps): ReactElement {
  const colors = useColors();
  const { width, height } = geometry;
  const path = createCurvePath(geometry);
  const areaPath = `${path}V${height}H0Z`;
  const spotX = width / 2;
  const getX = (price: number): number => getXAtPrice(geometry, price);

  return (
    <View style={{ gap: spacing.xs }}>
      {markers.length > 0 && (
        <AxisLabels
          width={width}
          labels={markers.map(({ price, label, tone }) => ({
            x: getX(price),
            caption: label,
            color: tone,
          }))}
        />
      )}
      <View>
        <Canvas style={{ width, height }}>
          <Path path={areaPath} opacity={0.1}>
            <LinearGradient
              start={vec(0, 0)}
              end={vec(0, height * 1.4)}
              colors={[colors.accent, colors.card]}
            />
          </Path>
          {regions.map(({ low, high, tone, opacity }, index) => {
            const left = low === undefined ? 0 : getX(low);
            const right = high === undefined ? width : getX(high);
            return (
              <Group key={index} clip={rect(left, 0, right - left, height)}>
                <Path path={areaPath} opacity={opacity}>
                  <LinearGradient
                    start={vec(0, 0)}
                    end={vec(0, height * 2.2)}
                    colors={[colors[tone], colors.card]}
                  />
                </Path>
              </Group>
            );
          })}
          <Line
            p1={vec(0, height - 0.5)}
            p2={vec(width, height - 0.5)}
            color={colors.border}
            strokeWidth={1}
          />
          <Line
            p1={vec(spotX, getCurveY(geometry, spotX))}
            p2={vec(spotX, height)}
            color={colors.muted}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[2, 4]} />
          </Line>
          <Path
            path={path}
            color={colors.accent}
            style="stroke"
            strokeWidth={2}
            strokeJoin="round"
          />
          {markers.map(({ price, tone }, index) => (
            <Line
              key={index}
              p1={vec(getX(price), 0)}
              p2={vec(getX(price), height)}
              color={colors[tone]}
              strokeWidth={1.5}
            />
          ))}
          {canvasOverlay}
        </Canvas>
        {children}
      </View>
      <AxisLabels
        width={width}
        labels={ticks.map(({ price, caption, color }) => ({
          x: getX(price),
          value: formatAxisPrice(price),
          caption,
          color,
        }))}
      />
    </View>
  );
}
