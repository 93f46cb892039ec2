import { MIN_START_AGE_DAYS } from '../../engine/backtest/backtest';
import { formatMarketProblem } from '../../features/market-data/market-problems';
import { formatFullDate } from '../../format/dates';
import type { BacktestOutcome } from '../../state/case-studies/case-studies';
import { WRITE_FAILURE_MESSAGE } from '../../state/toast';

/** A message and the field that it is shown beside. */
export interface BacktestError {
  field: 'symbol' | 'startDate' | 'form';
  message: string;
}

export function describeBacktestFailure(
  failure: Exclude<BacktestOutcome, { status: 'saved' }>,
  symbol: string,
): BacktestError {
  switch (failure.status) {
    case 'requestFailed':
      return {
        field: failure.kind === 'notFound' ? 'symbol' : 'form',
        message: formatMarketProblem(failure.kind, symbol),
      };
    case 'writeFailed':
      return { field: 'form', message: WRITE_FAILURE_MESSAGE };
    case 'tooRecent':
      return {
        field: 'startDate',
        message: `Start at least ${MIN_START_AGE_DAYS} days ago: on or before ${formatFullDate(failure.latestStartDate)}.`,
      };
    case 'beforeHistory':
      return failure.earliestStartDate
        ? {
            field: 'startDate',
            message: `The history of ${symbol} allows a start on or after ${formatFullDate(failure.earliestStartDate)}.`,
          }
        : { field: 'symbol', message: formatMarketProblem('insufficientHistory', symbol) };
    case 'unfinished':
      return {
        field: 'startDate',
        message: `${symbol} has no final close for this period. Start earlier or shorten the horizon.`,
      };
    case 'noLaterClose':
      return {
        field: 'startDate',
        message: 'The market was closed for this whole period. Use a longer horizon.',
      };
    case 'zeroVolatility':
      return {
        field: 'startDate',
        message: `${symbol} did not move in the 30 trading days before this date.`,
      };
  }
}
