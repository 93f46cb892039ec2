import { MAX_HORIZON_DAYS } from '../../engine/calendar/expiration';
import {
  calculateDensityAtSigma,
  calculatePriceAtSigma,
  calculateSigmaAtPrice,
  MAX_SIGMA_COUNT,
  type Distribution,
} from '../../engine/probability/distribution';
import { createLinePath, type Point } from './line-path';

export interface ChartSize {
  width: number;
  height: number;
}

/** Maps a distribution to pixels. The x axis is the log price, centered on spot. */
export interface CurveGeometry extends ChartSize {
  distribution: Distribution;
  /** The distance from spot to each edge, in standard deviations. */
  sigmaExtent: number;
  /** Pixels per unit of density. */
  densityScale: number;
}

const SEGMENT_COUNT = 96;
const TOP_PADDING = 10;
/** Keeps the stroke of the tails inside the canvas. */
const BOTTOM_PADDING = 1.5;
const LONGEST_HORIZON_SIGMA_EXTENT = 3;
const MARKER_SIGMA_MARGIN = 0.3;
/** The height of the standard normal density at its mean. */
const PEAK_DENSITY = 1 / Math.sqrt(2 * Math.PI);

/** A shorter horizon spans more standard deviations, so the curve visibly narrows. */
function calculateSigmaExtent(distribution: Distribution, markerPrices: readonly number[]): number {
  const horizonExtent =
    LONGEST_HORIZON_SIGMA_EXTENT + 1 - Math.sqrt(distribution.days / MAX_HORIZON_DAYS);
  const markerExtents = markerPrices.map((price) => {
    const sigmaCount = Math.abs(calculateSigmaAtPrice(distribution, price));
    return Math.min(sigmaCount, MAX_SIGMA_COUNT) + MARKER_SIGMA_MARGIN;
  });
  return Math.max(horizonExtent, ...markerExtents);
}

function getSigmaAtX({ width, sigmaExtent }: CurveGeometry, x: number): number {
  'worklet';
  return ((2 * x) / width - 1) * sigmaExtent;
}

export function getCurveY(geometry: CurveGeometry, x: number): number {
  'worklet';
  const density = calculateDensityAtSigma(geometry.distribution, getSigmaAtX(geometry, x));
  return geometry.height - BOTTOM_PADDING - density * geometry.densityScale;
}

export function getPriceAtX(geometry: CurveGeometry, x: number): number {
  'worklet';
  return calculatePriceAtSigma(geometry.distribution, getSigmaAtX(geometry, x));
}

export function isOnAxis({ distribution, sigmaExtent }: CurveGeometry, price: number): boolean {
  'worklet';
  return Math.abs(calculateSigmaAtPrice(distribution, price)) <= sigmaExtent;
}

/** A price outside the axis maps to the nearest edge. */
export function getXAtPrice(geometry: CurveGeometry, price: number): number {
  'worklet';
  const { distribution, sigmaExtent, width } = geometry;
  const x = ((calculateSigmaAtPrice(distribution, price) / sigmaExtent + 1) * width) / 2;
  return Math.min(Math.max(x, 0), width);
}

/** The axis extends to include each of `markerPrices` that is within ±4σ. */
export function createCurveGeometry(
  distribution: Distribution,
  { width, height }: ChartSize,
  markerPrices: readonly number[],
): CurveGeometry {
  return {
    distribution,
    width,
    height,
    sigmaExtent: calculateSigmaExtent(distribution, markerPrices),
    densityScale: (height - TOP_PADDING - BOTTOM_PADDING) / PEAK_DENSITY,
  };
}

/** SVG path data of the open curve. */
export function createCurvePath(geometry: CurveGeometry): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Point => {
    const x = (geometry.width * index) / SEGMENT_COUNT;
    return [x, getCurveY(geometry, x)];
  });
  return createLinePath(points);
}
