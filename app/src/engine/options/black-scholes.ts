import { assertPositive } from '../preconditions';
import {
  calculateHorizonVolatility,
  DAYS_PER_YEAR,
  type Distribution,
} from '../probability/distribution';
import { calculateNormalCdf, calculateNormalDensity } from '../probability/normal';

export type OptionType = 'call' | 'put';

export interface Option {
  optionType: OptionType;
  strike: number;
}

export interface Greeks {
  /** Change in price per $1 rise in spot. */
  delta: number;
  /** Change in delta per $1 rise in spot. */
  gamma: number;
  /** Change in price per calendar day that passes. Negative for time decay. */
  theta: number;
  /** Change in price per percentage point of volatility. */
  vega: number;
}

export interface Valuation extends Greeks {
  price: number;
}

const VOLATILITY_POINT = 0.01;

/** Price and Greeks per share of a European option with no dividend, expiring in distribution.days. */
export function valueOption(distribution: Distribution, { optionType, strike }: Option): Valuation {
  assertPositive('strike', strike);
  const horizonVolatility = calculateHorizonVolatility(distribution);
  const { spot, volatility, rate, days } = distribution;
  const sign = optionType === 'call' ? 1 : -1;

  const discountedStrike = strike * Math.exp((-rate * days) / DAYS_PER_YEAR);
  const d1 = Math.log(spot / discountedStrike) / horizonVolatility + horizonVolatility / 2;
  const d2 = d1 - horizonVolatility;
  const density = calculateNormalDensity(d1);
  const delta = sign * calculateNormalCdf(sign * d1);
  const strikeTerm = sign * discountedStrike * calculateNormalCdf(sign * d2);
  const volatilityTerm = spot * density * horizonVolatility;

  return {
    price: spot * delta - strikeTerm,
    delta,
    gamma: density / (spot * horizonVolatility),
    theta: -volatilityTerm / (2 * days) - (rate * strikeTerm) / DAYS_PER_YEAR,
    vega: (volatilityTerm / volatility) * VOLATILITY_POINT,
  };
}
