// The risk-neutral log-normal distribution of the settlement price. A "sigma count" is a log
// distance from spot in units of the horizon volatility: ln(price / spot) / (volatility * √t).

import { assertFinite, assertPositive } from '../preconditions';
import { calculateMillsRatio, calculateNormalCdf, calculateNormalDensity } from './normal';

export interface Distribution {
  spot: number;
  /** Annualized, as a fraction. */
  volatility: number;
  /** Continuously compounded annual risk-free rate, as a fraction. */
  rate: number;
  /** Calendar days to settlement. */
  days: number;
}

export interface PriceRange {
  low: number;
  high: number;
}

export const DAYS_PER_YEAR = 365;
/** The sigma count of each one-sided 90% boundary. */
export const BOUNDARY_SIGMA_COUNT = 1.28155;
/** The largest sigma count, on either side of spot, that a target may have. */
export const MAX_SIGMA_COUNT = 4;

/** volatility * √t. Every other function calls it, so it validates the whole distribution. */
export function calculateHorizonVolatility(distribution: Distribution): number {
  'worklet';
  const { spot, volatility, rate, days } = distribution;
  const horizonVolatility = volatility * Math.sqrt(days / DAYS_PER_YEAR);
  // Valid input needs only this check. The assertions find and name the invalid field.
  if (!(spot > 0 && horizonVolatility > 0 && Number.isFinite(spot + horizonVolatility + rate))) {
    assertPositive('spot', spot);
    assertPositive('volatility', volatility);
    assertFinite('rate', rate);
    assertPositive('days', days);
  }
  return horizonVolatility;
}

/** The mean of the log price, as a sigma count. */
function calculateDriftSigma(distribution: Distribution): number {
  'worklet';
  const horizonVolatility = calculateHorizonVolatility(distribution);
  const growth = (distribution.rate * distribution.days) / DAYS_PER_YEAR;
  return growth / horizonVolatility - horizonVolatility / 2;
}

export function calculatePriceAtSigma(distribution: Distribution, sigmaCount: number): number {
  'worklet';
  assertFinite('sigmaCount', sigmaCount);
  return distribution.spot * Math.exp(sigmaCount * calculateHorizonVolatility(distribution));
}

export function calculateSigmaAtPrice(distribution: Distribution, price: number): number {
  'worklet';
  assertPositive('price', price);
  return Math.log(price / distribution.spot) / calculateHorizonVolatility(distribution);
}

/** The density of the log price per unit of sigma count, drift included. */
export function calculateDensityAtSigma(distribution: Distribution, sigmaCount: number): number {
  'worklet';
  assertFinite('sigmaCount', sigmaCount);
  return calculateNormalDensity(sigmaCount - calculateDriftSigma(distribution));
}

/** N(d2): the probability of settling above the level. */
export function calculateProbabilityAbove(distribution: Distribution, level: number): number {
  'worklet';
  const d2 = calculateDriftSigma(distribution) - calculateSigmaAtPrice(distribution, level);
  return calculateNormalCdf(d2);
}

export function calculateBand(distribution: Distribution, sigmaCount: number): PriceRange {
  assertPositive('sigmaCount', sigmaCount);
  return {
    low: calculatePriceAtSigma(distribution, -sigmaCount),
    high: calculatePriceAtSigma(distribution, sigmaCount),
  };
}

/** Both bounds are inclusive. */
export function isInRange(range: PriceRange, price: number): boolean {
  return price >= range.low && price <= range.high;
}

function assertRange({ low, high }: PriceRange): void {
  assertPositive('range.low', low);
  assertPositive('range.high', high);
  if (low > high) {
    throw new RangeError(`range.low must not exceed range.high, received ${low} and ${high}`);
  }
}

export function calculateProbabilityBetween(distribution: Distribution, range: PriceRange): number {
  assertRange(range);
  const aboveLow = calculateProbabilityAbove(distribution, range.low);
  const aboveHigh = calculateProbabilityAbove(distribution, range.high);
  return Math.max(0, aboveLow - aboveHigh);
}

/** The probability that the price reaches the level at any time before settlement. */
export function calculateTouchProbability(distribution: Distribution, level: number): number {
  const levelSigma = calculateSigmaAtPrice(distribution, level);
  const distance = Math.abs(levelSigma);
  const driftTowardLevel = (levelSigma < 0 ? -1 : 1) * calculateDriftSigma(distribution);

  const settlesBeyond = calculateNormalCdf(driftTowardLevel - distance);
  // The reflection term is e^(2 * drift * distance) * N(-(distance + drift)). Its exponential can
  // overflow for a positive drift, where the equivalent form with the Mills ratio cannot.
  const touchesAndReturns =
    driftTowardLevel > 0
      ? calculateNormalDensity(distance - driftTowardLevel) *
        calculateMillsRatio(distance + driftTowardLevel)
      : Math.exp(2 * driftTowardLevel * distance) *
        calculateNormalCdf(-distance - driftTowardLevel);
  return Math.min(1, settlesBeyond + touchesAndReturns);
}
