// A position is a list of signed legs with one expiration. In this module, distribution.days is
// the number of days to that expiration.

import { assertFinite, assertInteger, getElement } from '../preconditions';
import { calculateProbabilityAbove, type Distribution } from '../probability/distribution';
import { type Greeks, type Leg, type OptionType, valuePosition } from './black-scholes';
import { roundToCent, SHARES_PER_CONTRACT } from './money';
import { roundPremiums } from './premium-rounding';

export type { Leg };

export interface PricedLeg extends Leg {
  /** Theoretical dollars per share, in whole cents. */
  premium: number;
}

export interface Position {
  legs: readonly Leg[];
  /** Dollars paid to open the position. Negative for a credit. */
  cost: number;
}

export interface PricedPosition extends Position {
  legs: readonly PricedLeg[];
  /** Dollars per share for one unit of the position: the signed sum of the legs' premiums. */
  netPremium: number;
}

export interface PositionRisk {
  /** Dollars, never negative. Null when unlimited. */
  maxLoss: number | null;
  /** Dollars, never negative. Null when unlimited. */
  maxProfit: number | null;
  /** Ascending. */
  breakevens: number[];
  probabilityOfProfit: number;
  /** The present value of the whole payoff under the model, less the cost. */
  expectedValue: number;
}

export interface PositionAnalysis extends PricedPosition, PositionRisk {
  greeks: Greeks;
}

interface PayoffVertex {
  price: number;
  profit: number;
}

/** The short leg, then the long leg. */
export function createVerticalLegs(vertical: {
  optionType: OptionType;
  shortStrike: number;
  longStrike: number;
  contracts: number;
}): Leg[] {
  const { optionType, shortStrike, longStrike, contracts } = vertical;
  assertInteger('contracts', contracts, 1);
  return [
    { optionType, strike: shortStrike, quantity: -contracts },
    { optionType, strike: longStrike, quantity: contracts },
  ];
}

function calculateGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : calculateGreatestCommonDivisor(second, first % second);
}

/** How many times the position repeats its smallest unit: 3 for three vertical spreads. */
function countUnits(legs: readonly Leg[]): number {
  const quantities = legs.map(({ quantity }) => quantity);
  quantities.forEach((quantity) => assertInteger('quantity', quantity));
  const unitCount = quantities.reduce(calculateGreatestCommonDivisor, 0);
  if (unitCount === 0) {
    throw new RangeError(`legs must include a nonzero quantity, received [${quantities.join()}]`);
  }
  return unitCount;
}

/** Theoretical premiums in whole cents. The legs sum to netPremium, and netPremium scales to cost. */
export function pricePosition(distribution: Distribution, legs: readonly Leg[]): PricedPosition {
  const unitCount = countUnits(legs);
  const premiums = roundPremiums(
    legs.map((leg) => ({
      ratio: leg.quantity / unitCount,
      premium: valuePosition(distribution, [{ ...leg, quantity: 1 }]).price / SHARES_PER_CONTRACT,
    })),
  );
  const pricedLegs = legs.map((leg, index) => ({ ...leg, premium: getElement(premiums, index) }));
  const totalPremium = pricedLegs.reduce((sum, leg) => sum + leg.quantity * leg.premium, 0);
  return {
    legs: pricedLegs,
    netPremium: roundToCent(totalPremium / unitCount),
    cost: roundToCent(totalPremium * SHARES_PER_CONTRACT),
  };
}

/** Profit or loss in dollars if the underlying settles at the price. */
export function calculateProfitAtExpiration(position: Position, price: number): number {
  assertFinite('price', price);
  assertFinite('cost', position.cost);
  let profit = -position.cost;
  for (const { optionType, strike, quantity } of position.legs) {
    const intrinsicValue = Math.max(0, optionType === 'call' ? price - strike : strike - price);
    profit += quantity * SHARES_PER_CONTRACT * intrinsicValue;
  }
  return roundToCent(profit);
}

/** The payoff at price 0 and at each strike, ascending. It is linear between them. */
function listPayoffVertices(position: Position): PayoffVertex[] {
  return [0, ...position.legs.map(({ strike }) => strike)]
    .sort((first, second) => first - second)
    .map((price) => ({ price, profit: calculateProfitAtExpiration(position, price) }));
}

/** The change in profit per $1 above the highest strike. */
function calculateFinalSlope(legs: readonly Leg[]): number {
  return legs
    .filter(({ optionType }) => optionType === 'call')
    .reduce((slope, { quantity }) => slope + quantity * SHARES_PER_CONTRACT, 0);
}

/** The prices at which the position enters or leaves profit. */
function findBreakevens(vertices: readonly PayoffVertex[], finalSlope: number): number[] {
  return vertices.flatMap(({ price, profit }, index) => {
    const next = vertices[index + 1];
    const startsInProfit = profit > 0;
    const endsInProfit = next ? next.profit > 0 : finalSlope > 0;
    const slope = next ? (next.profit - profit) / (next.price - price) : finalSlope;
    return startsInProfit === endsInProfit || slope === 0
      ? []
      : roundToCent(price - profit / slope);
  });
}

/** Each breakeven toggles between profit and loss, and so adds or removes the tail above it. */
function calculateProbabilityOfProfit(
  distribution: Distribution,
  position: Position,
  breakevens: readonly number[],
): number {
  let isInProfit = calculateProfitAtExpiration(position, 0) > 0;
  let probability = isInProfit ? 1 : 0;
  for (const breakeven of breakevens) {
    isInProfit = !isInProfit;
    const tail = breakeven > 0 ? calculateProbabilityAbove(distribution, breakeven) : 1;
    probability += isInProfit ? tail : -tail;
  }
  return Math.min(1, Math.max(0, probability));
}

/** Risk figures at the position's own cost, which need not be the theoretical one. */
export function calculatePositionRisk(
  distribution: Distribution,
  position: Position,
): PositionRisk {
  const { price } = valuePosition(distribution, position.legs);
  const vertices = listPayoffVertices(position);
  const profits = vertices.map(({ profit }) => profit);
  const finalSlope = calculateFinalSlope(position.legs);
  const breakevens = findBreakevens(vertices, finalSlope);
  return {
    maxLoss: finalSlope < 0 ? null : Math.max(0, -Math.min(...profits)),
    maxProfit: finalSlope > 0 ? null : Math.max(0, ...profits),
    breakevens,
    probabilityOfProfit: calculateProbabilityOfProfit(distribution, position, breakevens),
    expectedValue: roundToCent(price - position.cost),
  };
}

/** Every figure of the legs when opened at their theoretical premiums. */
export function analyzePosition(
  distribution: Distribution,
  legs: readonly Leg[],
): PositionAnalysis {
  const position = pricePosition(distribution, legs);
  const { delta, gamma, theta, vega } = valuePosition(distribution, legs);
  return {
    ...position,
    ...calculatePositionRisk(distribution, position),
    greeks: { delta, gamma, theta, vega },
  };
}
