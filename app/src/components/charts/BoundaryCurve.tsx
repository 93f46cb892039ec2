import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  BOUNDARY_SIGMA_COUNT,
  calculateBand,
  type Distribution,
} from '../../engine/probability/distribution';
import { formatPrice } from '../../format/numbers';
import { CurveChart } from './CurveChart';
import { useCurveGeometry } from './use-curve-geometry';

const CURVE_HEIGHT = 88;

interface BoundaryCurveProps {
  distribution: Distribution;
  /** The caption of the center tick. */
  spotCaption?: string;
}

/** The curve with both 90% boundaries and the shaded area outside the expected move. */
export function BoundaryCurve({
  distribution,
  spotCaption = 'Now',
}: BoundaryCurveProps): ReactElement {
  const { geometry, onLayout } = useCurveGeometry(distribution, CURVE_HEIGHT);
  const expectedMove = calculateBand(distribution, 1);
  const { low, high } = calculateBand(distribution, BOUNDARY_SIGMA_COUNT);

  return (
    <View
      accessible
      role="img"
      aria-label={`Lower 90% boundary ${formatPrice(low)}, upper 90% boundary ${formatPrice(high)}`}
      onLayout={onLayout}
    >
      <CurveChart
        geometry={geometry}
        regions={[
          { high: expectedMove.low, tone: 'gain', opacity: 0.25 },
          { low: expectedMove.high, tone: 'gain', opacity: 0.25 },
          { high: low, tone: 'gain', opacity: 0.45 },
          { low: high, tone: 'gain', opacity: 0.45 },
        ]}
        markers={[low, high].map((price) => ({ price, label: 'Safety margin', tone: 'gain' }))}
        ticks={[
          { price: low, caption: '90% above', color: 'gain' },
          { price: distribution.spot, caption: spotCaption },
          { price: high, caption: '90% below', color: 'gain' },
        ]}
      />
    </View>
  );
}
