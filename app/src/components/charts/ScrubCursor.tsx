import { Circle, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Palette } from '../../theme/colors';
import { getCurveY, getXAtPrice, type CurveGeometry } from './curve-geometry';

const LINE_WIDTH = 1.5;

interface ScrubCursorProps {
  geometry: CurveGeometry;
  price: DerivedValue<number>;
  colors: Palette;
}

/** A Skia layer that follows `price` on the UI thread. */
export function ScrubCursor({ geometry, price, colors }: ScrubCursorProps): ReactElement {
  const x = useDerivedValue(() => getXAtPrice(geometry, price.get()));
  const y = useDerivedValue(() => getCurveY(geometry, x.get()));
  const lineX = useDerivedValue(() => x.get() - LINE_WIDTH / 2);

  return (
    <>
      <Rect x={lineX} y={0} width={LINE_WIDTH} height={geometry.height} color={colors.text} />
      <Circle cx={x} cy={y} r={10} color={colors.accent} opacity={0.2} />
      <Circle cx={x} cy={y} r={6} color={colors.accent} />
      <Circle cx={x} cy={y} r={3.5} color={colors.card} />
    </>
  );
}
