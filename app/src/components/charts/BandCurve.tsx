import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { calculateBand, calculatePriceAtSigma } from '../../engine/probability/distribution';
import { spacing } from '../../theme/metrics';
import { Text } from '../display/Text';
import { getXAtPrice, type CurveGeometry } from './curve-geometry';
import { CurveChart, type CurveMarker, type CurveRegion } from './CurveChart';

const BAND_LABEL_WIDTH = 32;
const BAND_LABELS = [
  { label: '68%', sigmaCount: 0.5 },
  { label: '95%', sigmaCount: 1.45 },
];

/** Prices that are marked on a curve, and the areas that they bound. */
export interface CurveHighlight {
  markers: readonly CurveMarker[];
  regions: readonly CurveRegion[];
}

interface BandCurveProps {
  geometry: CurveGeometry;
  highlight?: CurveHighlight;
  /** The caption of the center tick. */
  spotCaption?: string;
  canvasOverlay?: ReactNode;
}

/** The curve with its ±1σ and ±2σ bands, which fade behind a highlight. */
export function BandCurve({
  geometry,
  highlight,
  spotCaption = 'Now',
  canvasOverlay,
}: BandCurveProps): ReactElement {
  const { distribution } = geometry;
  const innerBand = calculateBand(distribution, 1);
  const outerBand = calculateBand(distribution, 2);
  const bandOpacity = highlight ? 0.3 : 1;

  return (
    <CurveChart
      geometry={geometry}
      regions={[
        { ...outerBand, tone: 'accent', opacity: 0.18 * bandOpacity },
        { ...innerBand, tone: 'accent', opacity: 0.26 * bandOpacity },
        ...(highlight?.regions ?? []),
      ]}
      markers={highlight?.markers ?? []}
      ticks={[
        { price: outerBand.low, caption: '−2σ' },
        { price: innerBand.low, caption: '−1σ' },
        { price: distribution.spot, caption: spotCaption },
        { price: innerBand.high, caption: '+1σ' },
        { price: outerBand.high, caption: '+2σ' },
      ]}
      canvasOverlay={canvasOverlay}
    >
      {!highlight &&
        BAND_LABELS.map(({ label, sigmaCount }) => {
          const x = getXAtPrice(geometry, calculatePriceAtSigma(distribution, sigmaCount));
          return (
            <Text
              key={label}
              aria-hidden
              variant="micro"
              align="center"
              allowFontScaling={false}
              style={[styles.bandLabel, { left: x - BAND_LABEL_WIDTH / 2 }]}
            >
              {label}
            </Text>
          );
        })}
    </CurveChart>
  );
}

const styles = StyleSheet.create({
  bandLabel: { position: 'absolute', bottom: spacing.xs, width: BAND_LABEL_WIDTH },
});
