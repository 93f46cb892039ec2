import { addDays, countDaysBetween } from '../calendar/dates';
import { getTradingDayOnOrAfter } from '../calendar/trading-days';
import { roundToCent, SHARES_PER_CONTRACT } from '../options/money';
import {
  calculatePositionRisk,
  calculateProfitAtExpiration,
  createVerticalLegs,
  type Leg,
  type Position,
} from '../options/position';
import {
  BOUNDARY_SIGMA_COUNT,
  calculateBand,
  calculateProbabilityAbove,
  calculateProbabilityBetween,
  type Distribution,
  isInRange,
  type PriceRange,
} from '../probability/distribution';
import type { DailyClose } from '../probability/volatility';
import { findCloseIndex, isSettlementFinal } from './settlement';

/** The fields of a saved setup that determine its outcome. */
export interface SetupTerms {
  /** The date in New York when the setup was saved. */
  savedOn: string;
  spot: number;
  /** The volatility that the setup's figures used, as a fraction. */
  volatility: number;
  /** A fraction. */
  riskFreeRate: number;
  horizonDays: number;
  expirationDate: string;
  rangeLow: number | null;
  rangeHigh: number | null;
  strategy: 'none' | 'bullPut' | 'bearCall' | 'call' | 'put';
  shortStrike: number | null;
  /** For a call or put, its strike. */
  longStrike: number | null;
  contracts: number;
  /** Dollars per share. For a call or put, the negative premium. */
  estCredit: number | null;
  /** The latest close when the setup was saved, which later detects a split. */
  lastClose: number;
  lastCloseDate: string;
}

export interface SetupOutcome {
  /** The date of the close that settled the setup. */
  settleDate: string;
  /** On the setup's own share basis, so it compares with its strikes after a split. */
  settlePrice: number;
  held: boolean;
  /** Dollars at expiration. Null for a setup without a position. */
  profit: number | null;
}

function getRequiredField(
  setup: SetupTerms,
  field: 'shortStrike' | 'longStrike' | 'estCredit',
): number {
  const value = setup[field];
  if (value === null) {
    throw new TypeError(`${field} is required for strategy "${setup.strategy}", received null`);
  }
  return value;
}

function createLegs(setup: SetupTerms): Leg[] {
  const { strategy, contracts } = setup;
  const longStrike = getRequiredField(setup, 'longStrike');
  if (strategy === 'call' || strategy === 'put') {
    return [{ optionType: strategy, strike: longStrike, quantity: contracts }];
  }
  const optionType = strategy === 'bullPut' ? 'put' : 'call';
  const shortStrike = getRequiredField(setup, 'shortStrike');
  return createVerticalLegs({ optionType, shortStrike, longStrike, contracts });
}

function createPosition(setup: SetupTerms): Position {
  const cost = -getRequiredField(setup, 'estCredit') * SHARES_PER_CONTRACT * setup.contracts;
  return { legs: createLegs(setup), cost: roundToCent(cost) };
}

/** The setup's legs at its saved premium. Null for strategy "none". */
export function getSetupPosition(setup: SetupTerms): Position | null {
  return setup.strategy === 'none' ? null : createPosition(setup);
}

function createDistribution(setup: SetupTerms, days: number): Distribution {
  return { spot: setup.spot, volatility: setup.volatility, rate: setup.riskFreeRate, days };
}

/** The setup's own range, or else its 90% boundaries. */
function getHeldRange(setup: SetupTerms): PriceRange {
  const { rangeLow, rangeHigh } = setup;
  if (rangeLow !== null && rangeHigh !== null) return { low: rangeLow, high: rangeHigh };
  return calculateBand(createDistribution(setup, setup.horizonDays), BOUNDARY_SIGMA_COUNT);
}

/**
 * A position settles at its expiration and any other setup at its horizon. A horizon with no
 * trading day extends to the next one, since the setup would otherwise hold by default.
 */
export function getSetupSettleDate(setup: SetupTerms): string {
  if (setup.strategy !== 'none') return setup.expirationDate;
  const horizonDate = addDays(setup.savedOn, setup.horizonDays);
  const nextTradingDay = getTradingDayOnOrAfter(addDays(setup.savedOn, 1));
  return horizonDate < nextTradingDay ? nextTradingDay : horizonDate;
}

/** The model's probability, when the setup was saved, that its outcome would be `held`. */
export function calculateHeldProbability(setup: SetupTerms): number {
  const days = countDaysBetween(setup.savedOn, getSetupSettleDate(setup));
  const distribution = createDistribution(setup, days);
  switch (setup.strategy) {
    case 'bullPut':
      return calculateProbabilityAbove(distribution, getRequiredField(setup, 'shortStrike'));
    case 'bearCall':
      return 1 - calculateProbabilityAbove(distribution, getRequiredField(setup, 'shortStrike'));
    case 'call':
    case 'put':
      return calculatePositionRisk(distribution, createPosition(setup)).probabilityOfProfit;
    case 'none':
      return calculateProbabilityBetween(distribution, getHeldRange(setup));
  }
}

function isHeld(setup: SetupTerms, settlePrice: number): boolean {
  switch (setup.strategy) {
    case 'bullPut':
      return settlePrice >= getRequiredField(setup, 'shortStrike');
    case 'bearCall':
      return settlePrice <= getRequiredField(setup, 'shortStrike');
    case 'call':
    case 'put':
      return calculateProfitAtExpiration(createPosition(setup), settlePrice) > 0;
    case 'none':
      return isInRange(getHeldRange(setup), settlePrice);
  }
}

/** Null until the closes include both lastCloseDate and the final close of the setup. */
export function calculateSetupOutcome(
  setup: SetupTerms,
  closes: readonly DailyClose[],
): SetupOutcome | null {
  const endDate = getSetupSettleDate(setup);
  if (!isSettlementFinal(closes, endDate)) return null;
  const reference = closes.find(({ date }) => date === setup.lastCloseDate);
  const settlement = closes[findCloseIndex(closes, endDate)];
  if (!reference || !settlement || settlement.date <= setup.savedOn) return null;

  // A split rescales every earlier close in the history, including the one stored with the setup.
  const splitRatio = setup.lastClose / reference.close;
  const settlePrice = roundToCent(settlement.close * splitRatio);
  const position = getSetupPosition(setup);
  return {
    settleDate: settlement.date,
    settlePrice,
    held: isHeld(setup, settlePrice),
    profit: position && calculateProfitAtExpiration(position, settlePrice),
  };
}
