import { assertFinite, assertInteger, assertPositive, getElement } from '../preconditions';
import {
  BOUNDARY_SIGMA_COUNT,
  calculateBand,
  calculateProbabilityAbove,
  type Distribution,
} from '../probability/distribution';
import { type ContractTerms, getContractTerms } from './contract-terms';
import { roundToCent, SHARES_PER_CONTRACT } from './money';
import {
  calculatePositionRisk,
  createVerticalLegs,
  type PricedLeg,
  pricePosition,
} from './position';
import {
  getStrikeIncrement,
  isOnStrikeGrid,
  roundDownToStrike,
  roundUpToStrike,
  type StrikeIncrementRule,
} from './strikes';

export const MIN_CONTRACTS = 1;
export const MAX_CONTRACTS = 100;

export const CREDIT_SPREAD_STRATEGIES = ['bullPut', 'bearCall'] as const;
export type CreditSpreadStrategy = (typeof CREDIT_SPREAD_STRATEGIES)[number];

export interface CreditSpreadInput {
  strategy: CreditSpreadStrategy;
  /** `days` is the horizon, which selects the strikes and the expiration date. */
  distribution: Distribution;
  today: string;
  width: number;
  contracts: number;
  strikeIncrementRule: StrikeIncrementRule;
  /** Replaces the strike at the 90% boundary. */
  shortStrike?: number | null;
  /** Dollars per share. Replaces the theoretical credit. */
  brokerCredit?: number | null;
}

interface CreditSpreadTerms extends ContractTerms {
  strategy: CreditSpreadStrategy;
  /** The 90% boundary on the spread's side of spot, at the horizon. */
  boundary: number;
  strikeIncrement: number;
  shortStrike: number;
  width: number;
  contracts: number;
}

/** Also a Position, at the credit in use. */
export interface CreditSpread extends CreditSpreadTerms {
  status: 'viable';
  longStrike: number;
  /** False when the long strike may not be listed. */
  isLongStrikeOnGrid: boolean;
  /** The short leg, then the long leg. Their premiums differ by theoreticalCredit. */
  legs: readonly PricedLeg[];
  cost: number;
  /** Dollars per share. */
  theoreticalCredit: number;
  /** Dollars per share: brokerCredit if given, otherwise theoreticalCredit. */
  credit: number;
  maxProfit: number;
  maxLoss: number;
  breakeven: number;
  probabilityOfProfit: number;
  probabilityOfMaxLoss: number;
  /** maxProfit / maxLoss. */
  returnOnRisk: number;
  /** maxLoss / maxProfit: the number of full wins that one max loss erases. */
  winsPerMaxLoss: number;
  expectedValue: number;
}

export interface CreditSpreadRefusal extends CreditSpreadTerms {
  /**
   * noViableCredit: a strike is not positive, or the theoretical credit rounds to 0 or the width.
   * invalidBrokerCredit: brokerCredit, rounded to the cent, is not between 0 and the width.
   */
  status: 'noViableCredit' | 'invalidBrokerCredit';
}

export type CreditSpreadResult = CreditSpread | CreditSpreadRefusal;

function selectTerms(input: CreditSpreadInput): CreditSpreadTerms {
  const { strategy, distribution, today, width, contracts } = input;
  assertPositive('width', width);
  assertInteger('contracts', contracts, MIN_CONTRACTS, MAX_CONTRACTS);

  const boundaries = calculateBand(distribution, BOUNDARY_SIGMA_COUNT);
  const boundary = strategy === 'bullPut' ? boundaries.low : boundaries.high;
  const roundAwayFromSpot = strategy === 'bullPut' ? roundDownToStrike : roundUpToStrike;
  const strikeIncrement = getStrikeIncrement(distribution.spot, input.strikeIncrementRule);
  const shortStrike = input.shortStrike ?? roundAwayFromSpot(boundary, strikeIncrement);
  assertFinite('shortStrike', shortStrike);

  const contractTerms = getContractTerms(distribution, today);
  return { ...contractTerms, strategy, boundary, strikeIncrement, shortStrike, width, contracts };
}

export function buildCreditSpread(input: CreditSpreadInput): CreditSpreadResult {
  const terms = selectTerms(input);
  const { shortStrike, width, contracts, expirationDistribution } = terms;
  const isBullPut = terms.strategy === 'bullPut';
  const longStrike = roundToCent(isBullPut ? shortStrike - width : shortStrike + width);
  if (Math.min(shortStrike, longStrike) <= 0) return { ...terms, status: 'noViableCredit' };

  const { legs, netPremium } = pricePosition(
    expirationDistribution,
    createVerticalLegs({
      optionType: isBullPut ? 'put' : 'call',
      shortStrike,
      longStrike,
      contracts,
    }),
  );
  const theoreticalCredit = roundToCent(-netPremium);
  const brokerCredit = input.brokerCredit ?? null;
  const credit = roundToCent(brokerCredit ?? theoreticalCredit);
  if (!(credit > 0 && credit < width)) {
    return { ...terms, status: brokerCredit === null ? 'noViableCredit' : 'invalidBrokerCredit' };
  }

  const cost = roundToCent(-credit * SHARES_PER_CONTRACT * contracts);
  const risk = calculatePositionRisk(expirationDistribution, { legs, cost });
  const { maxLoss, maxProfit } = risk;
  if (maxLoss === null || maxProfit === null) {
    throw new Error(`A vertical spread must be capped, received ${JSON.stringify(legs)}`);
  }
  const aboveLongStrike = calculateProbabilityAbove(expirationDistribution, longStrike);

  return {
    ...terms,
    status: 'viable',
    longStrike,
    isLongStrikeOnGrid: isOnStrikeGrid(longStrike, terms.strikeIncrement),
    legs,
    cost,
    theoreticalCredit,
    credit,
    maxProfit,
    maxLoss,
    breakeven: getElement(risk.breakevens, 0),
    probabilityOfProfit: risk.probabilityOfProfit,
    probabilityOfMaxLoss: isBullPut ? 1 - aboveLongStrike : aboveLongStrike,
    returnOnRisk: maxProfit / maxLoss,
    winsPerMaxLoss: maxLoss / maxProfit,
    expectedValue: risk.expectedValue,
  };
}
