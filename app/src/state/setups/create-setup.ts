import type { Getter } from 'jotai';

import { calculateHeldProbability } from '../../engine/backtest/setup-outcome';
import { getNewYorkDate } from '../../engine/calendar/dates';
import { getExpirationDate } from '../../engine/calendar/expiration';
import { getTradingDayOnOrBefore } from '../../engine/calendar/trading-days';
import type { CreditSpread } from '../../engine/options/credit-spread';
import type { PositionAnalysis } from '../../engine/options/position';
import { getElement } from '../../engine/preconditions';
import { createUuid } from '../../platform/uuid';
import type { Setup } from '../../storage/setups';
import { todayAtom } from '../device';
import { recentHistory } from '../market-data/history';
import { quoteFamily } from '../market-data/quotes';
import type { ModelAtoms } from '../model/model-atoms';
import type { PriceTarget } from '../model/target';

const EMPTY_STRUCTURE = {
  target: null,
  rangeLow: null,
  rangeHigh: null,
  strategy: 'none',
  shortStrike: null,
  longStrike: null,
  width: null,
  contracts: 1,
  estCredit: null,
  isBrokerCredit: false,
  maxLoss: null,
  pop: null,
} as const;

/** The fields of a setup that the saving screen decides. */
export type SetupStructure = Partial<Pick<Setup, keyof typeof EMPTY_STRUCTURE>>;

export function createTargetStructure(target: PriceTarget | undefined): SetupStructure {
  if (!target) return {};
  if (target.type === 'level') return { target: target.level };
  return { rangeLow: target.range.low, rangeHigh: target.range.high };
}

export function createSpreadStructure({
  spread,
  isBrokerCredit,
}: {
  spread: CreditSpread;
  isBrokerCredit: boolean;
}): SetupStructure {
  const { strategy, shortStrike, longStrike, width, contracts, maxLoss } = spread;
  return {
    strategy,
    shortStrike,
    longStrike,
    width,
    contracts,
    maxLoss,
    isBrokerCredit,
    estCredit: spread.credit,
    pop: spread.probabilityOfProfit,
  };
}

/** `position` is one long call or put. */
export function createOptionStructure(position: PositionAnalysis): SetupStructure {
  const { optionType, strike, quantity } = getElement(position.legs, 0);
  return {
    strategy: optionType,
    longStrike: strike,
    contracts: quantity,
    estCredit: -position.netPremium,
    maxLoss: position.maxLoss,
    pop: position.probabilityOfProfit,
  };
}

/** A snapshot of the model as it is on screen. */
export function createSetup(get: Getter, model: ModelAtoms, structure: SetupStructure): Setup {
  const { symbol } = model;
  const { spot, volatility, rate, days } = get(model.distributionAtom);
  const closes = get(recentHistory.historyFamily(symbol))?.closes ?? [];
  const lastClose = getElement(closes, closes.length - 1);
  const savedOn = get(todayAtom);
  const fetchedOn = getNewYorkDate(new Date(get(quoteFamily(symbol))?.fetchedAt ?? Date.now()));

  const snapshot = {
    ...EMPTY_STRUCTURE,
    ...structure,
    id: createUuid(),
    symbol,
    createdAt: new Date().toISOString(),
    savedOn,
    spot,
    ...(fetchedOn < getTradingDayOnOrBefore(savedOn) && { stalePriceDate: fetchedOn }),
    hv30: get(model.hv30Atom),
    volatility,
    volatilitySource: get(model.volatilityAtom).source,
    riskFreeRate: rate,
    horizonDays: days,
    expirationDate: getExpirationDate(savedOn, days),
    lastClose: lastClose.close,
    lastCloseDate: lastClose.date,
    note: '',
    outcome: null,
  };
  return { ...snapshot, heldProbability: calculateHeldProbability(snapshot) };
}
