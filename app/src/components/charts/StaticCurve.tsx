import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateBand, type Distribution } from '../../engine/probability/distribution';
import { formatPriceRange } from '../../format/numbers';
import { BandCurve, type CurveHighlight } from './BandCurve';
import { useCurveGeometry } from './use-curve-geometry';

interface StaticCurveProps {
  distribution: Distribution;
  height: number;
  highlight?: CurveHighlight;
}

/** The curve without a cursor. */
export function StaticCurve({ distribution, height, highlight }: StaticCurveProps): ReactElement {
  const { geometry, onLayout } = useCurveGeometry(distribution, height, highlight?.markers);
  const expectedMove = formatPriceRange(calculateBand(distribution, 1));
  return (
    <View
      accessible
      role="img"
      aria-label={`Bell curve. Expected move ${expectedMove}`}
      onLayout={onLayout}
    >
      <BandCurve geometry={geometry} highlight={highlight} />
    </View>
  );
}
