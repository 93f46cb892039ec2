import { getSetupSettleDate } from '../../engine/backtest/setup-outcome';
import { countDaysBetween } from '../../engine/calendar/dates';
import type { Distribution } from '../../engine/probability/distribution';
import { formatCount, formatStrike } from '../../format/numbers';
import type { PriceTarget } from '../../state/model/target';
import type { Setup } from '../../storage/setups';

export function getSetupDistribution(setup: Setup): Distribution {
  const { spot, volatility, riskFreeRate, horizonDays } = setup;
  return { spot, volatility, rate: riskFreeRate, days: horizonDays };
}

export function getSetupTarget({ target, rangeLow, rangeHigh }: Setup): PriceTarget | undefined {
  if (rangeLow !== null && rangeHigh !== null) {
    return { type: 'range', range: { low: rangeLow, high: rangeHigh } };
  }
  return target === null ? undefined : { type: 'level', level: target };
}

const STRATEGY_LABELS = {
  bullPut: 'Bull put',
  bearCall: 'Bear call',
  call: 'Long call',
  put: 'Long put',
};

/** "Bull put 515 / 510", "Range 18 – 19.50" or "Expected range". */
export function describeStructure(setup: Setup): string {
  if (setup.strategy !== 'none') {
    const strikes = [setup.shortStrike, setup.longStrike].filter((strike) => strike !== null);
    return `${STRATEGY_LABELS[setup.strategy]} ${strikes.map(formatStrike).join(' / ')}`;
  }
  const target = getSetupTarget(setup);
  if (!target) return 'Expected range';
  if (target.type === 'level') return `Target ${formatStrike(target.level)}`;
  return `Range ${formatStrike(target.range.low)} – ${formatStrike(target.range.high)}`;
}

/** "Held", "Breached" or the time until the setup settles. */
export function describeSetupStatus(setup: Setup, today: string): string {
  if (setup.outcome) return setup.outcome.held ? 'Held' : 'Breached';
  const daysLeft = countDaysBetween(today, getSetupSettleDate(setup));
  if (daysLeft < 0) return 'Awaiting close';
  return daysLeft === 0 ? 'Settles today' : `${formatCount(daysLeft, 'day')} left`;
}
