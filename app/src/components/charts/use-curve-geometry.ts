import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Distribution } from '../../engine/probability/distribution';
import { createCurveGeometry, type CurveGeometry } from './curve-geometry';
import type { CurveMarker } from './CurveChart';
import { useChartWidth } from './use-chart-width';

/** Pass `onLayout` to the view that contains the chart. */
export function useCurveGeometry(
  distribution: Distribution,
  height: number,
  markers?: readonly CurveMarker[],
): { geometry: CurveGeometry; onLayout: (event: LayoutChangeEvent) => void } {
  const { width, onLayout } = useChartWidth();
  const geometry = useMemo(() => {
    const markerPrices = markers?.map((marker) => marker.price) ?? [];
    return createCurveGeometry(distribution, { width, height }, markerPrices);
  }, [distribution, width, height, markers]);
  return { geometry, onLayout };
}
