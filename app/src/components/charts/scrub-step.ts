import { getStrikeIncrement } from '../../engine/options/strikes';
import { getPriceAtX, type CurveGeometry } from './curve-geometry';

/** Each step divides every larger one, so listed strikes stay reachable. */
const PRICE_STEPS = [5, 1, 0.5, 0.1, 0.05];
const MIN_PRICE_STEP = 0.01;
const MIN_STOP_COUNT = 30;

/** The strike increment, or a finer step where too few strikes lie on the axis. */
export function getScrubStep(geometry: CurveGeometry): number {
  const axisSpan = getPriceAtX(geometry, geometry.width) - getPriceAtX(geometry, 0);
  const strikeIncrement = getStrikeIncrement(geometry.distribution.spot, 'auto');
  const maxStep = Math.min(strikeIncrement, axisSpan / MIN_STOP_COUNT);
  return PRICE_STEPS.find((step) => step <= maxStep) ?? MIN_PRICE_STEP;
}

/** The nearest positive multiple of `step` to a price on the axis. */
export function snapPrice(geometry: CurveGeometry, price: number, step: number): number {
  'worklet';
  const minPrice = getPriceAtX(geometry, 0);
  const maxPrice = getPriceAtX(geometry, geometry.width);
  const clampedPrice = Math.min(Math.max(price, minPrice), maxPrice);
  return Math.max(1, Math.round(clampedPrice / step)) * step;
}
