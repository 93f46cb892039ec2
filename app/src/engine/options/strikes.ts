import { assertFinite, assertPositive } from '../preconditions';

export const STRIKE_INCREMENT_RULES = ['auto', 0.5, 1, 2.5, 5] as const;
export type StrikeIncrementRule = (typeof STRIKE_INCREMENT_RULES)[number];

export const SPREAD_WIDTHS = [1, 2.5, 5, 10] as const;
export type SpreadWidth = (typeof SPREAD_WIDTHS)[number];

const LOW_PRICE_LIMIT = 25;
const HIGH_PRICE_LIMIT = 200;
/** In increments. A price this close to a strike differs from it only by floating-point error. */
const GRID_TOLERANCE = 1e-9;

export function getStrikeIncrement(spot: number, rule: StrikeIncrementRule): number {
  assertPositive('spot', spot);
  if (rule !== 'auto') return rule;
  if (spot < LOW_PRICE_LIMIT) return 0.5;
  return spot <= HIGH_PRICE_LIMIT ? 1 : 5;
}

export function getDefaultWidth(spot: number): SpreadWidth {
  assertPositive('spot', spot);
  return spot < LOW_PRICE_LIMIT ? 1 : 5;
}

/** price / increment, snapped to an integer when within GRID_TOLERANCE of one. */
function countIncrements(price: number, increment: number): number {
  assertFinite('price', price);
  assertPositive('increment', increment);
  const count = price / increment;
  const nearestCount = Math.round(count);
  return Math.abs(count - nearestCount) < GRID_TOLERANCE ? nearestCount : count;
}

export function isOnStrikeGrid(price: number, increment: number): boolean {
  return Number.isInteger(countIncrements(price, increment));
}

/** Returns 0 for a positive price below one increment. */
export function roundDownToStrike(price: number, increment: number): number {
  return Math.floor(countIncrements(price, increment)) * increment;
}

export function roundUpToStrike(price: number, increment: number): number {
  return Math.ceil(countIncrements(price, increment)) * increment;
}

/** The nearest positive strike. A tie rounds up. */
export function roundToNearestStrike(price: number, increment: number): number {
  return Math.max(1, Math.round(countIncrements(price, increment))) * increment;
}
