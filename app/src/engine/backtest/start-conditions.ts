import { getEpochDay } from '../calendar/dates';
import { getElement } from '../preconditions';
import { calculateRollingHv30, type DailyClose, HV30_CLOSE_COUNT } from '../probability/volatility';
import { calculateTrailingPercentile, isQuietPercentile } from '../probability/volatility-context';

/** What was known at one close. No field depends on a later close or on a horizon. */
export interface StartCondition extends DailyClose {
  epochDay: number;
  hv30: number;
  isQuiet: boolean;
}

const conditionsByHistory = new WeakMap<readonly DailyClose[], readonly StartCondition[]>();

function calculateStartConditions(closes: readonly DailyClose[]): StartCondition[] {
  const hv30Values = calculateRollingHv30(closes.map(({ close }) => close));
  return closes.slice(HV30_CLOSE_COUNT - 1).map(({ date, close }, index) => ({
    date,
    close,
    epochDay: getEpochDay(date),
    hv30: getElement(hv30Values, index),
    isQuiet: isQuietPercentile(calculateTrailingPercentile(hv30Values, index)),
  }));
}

/**
 * One entry per close from the 31st on. The result is memoized by the identity of `closes`, which
 * must not be mutated, so a change of horizon does not recompute it.
 */
export function getStartConditions(closes: readonly DailyClose[]): readonly StartCondition[] {
  const conditions = conditionsByHistory.get(closes) ?? calculateStartConditions(closes);
  conditionsByHistory.set(closes, conditions);
  return conditions;
}
