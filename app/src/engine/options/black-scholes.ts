import { assertFinite, assertPositive } from '../preconditions';
import {
  calculateHorizonVolatility,
  DAYS_PER_YEAR,
  type Distribution,
} from '../probability/distribution';
import { calculateCdfFromDensity, calculateNormalDensity } from '../probability/normal';
import { SHARES_PER_CONTRACT } from './money';

export type OptionType = 'call' | 'put';

export interface Leg {
  optionType: OptionType;
  strike: number;
  /** Contracts: positive for long, negative for short. */
  quantity: number;
}

/** In dollars, for the whole position. */
export interface Greeks {
  /** Change in value per $1 rise in spot. */
  delta: number;
  /** Change in delta per $1 rise in spot. */
  gamma: number;
  /** Change in value per calendar day that passes. Negative for time decay. */
  theta: number;
  /** Change in value per percentage point of volatility. */
  vega: number;
}

export interface Valuation extends Greeks {
  /** Dollars, unrounded. Negative for a net short position. */
  price: number;
}

const POINTS_PER_UNIT = 100;

function assertLeg({ strike, quantity }: Leg): void {
  assertPositive('strike', strike);
  assertFinite('quantity', quantity);
}

/**
 * The Black-Scholes price and Greeks of European options without dividends that expire in
 * distribution.days. All five figures are linear in three sums over the legs.
 */
export function valuePosition(distribution: Distribution, legs: readonly Leg[]): Valuation {
  const horizonVolatility = calculateHorizonVolatility(distribution);
  const { spot, volatility, rate, days } = distribution;
  const dailyRate = rate / DAYS_PER_YEAR;
  const forward = spot * Math.exp(dailyRate * days);

  let delta = 0; // Σ shares * ±N(±d1)
  let strikeSum = 0; // Σ shares * ±N(±d2) * strike / forward
  let densitySum = 0; // Σ shares * φ(d1)
  // An interpreter runs an indexed loop much faster than an iterator.
  for (let index = 0; index < legs.length; index++) {
    const { optionType, strike, quantity } = legs[index] as Leg;
    const isCall = optionType === 'call';
    const shareCount = quantity * SHARES_PER_CONTRACT;
    const signedShareCount = isCall ? shareCount : -shareCount;

    const moneyness = forward / strike;
    const d1 = Math.log(moneyness) / horizonVolatility + horizonVolatility / 2;
    const d2 = d1 - horizonVolatility;
    const density = calculateNormalDensity(d1);

    delta += signedShareCount * calculateCdfFromDensity(isCall ? d1 : -d1, density);
    // φ(d2) = φ(d1) * moneyness.
    strikeSum +=
      (signedShareCount * calculateCdfFromDensity(isCall ? d2 : -d2, density * moneyness)) /
      moneyness;
    densitySum += shareCount * density;
  }

  // An invalid strike or quantity always makes this sum NaN or infinite.
  if (!Number.isFinite(strikeSum)) legs.forEach(assertLeg);

  const volatilityTerm = densitySum * horizonVolatility;
  return {
    price: spot * (delta - strikeSum),
    delta,
    gamma: densitySum / (spot * horizonVolatility),
    theta: -spot * (volatilityTerm / (2 * days) + dailyRate * strikeSum),
    vega: (spot * volatilityTerm) / (volatility * POINTS_PER_UNIT),
  };
}
