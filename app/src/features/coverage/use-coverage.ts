import { useDeferredValue, useMemo } from 'react';

import {
  calculateHistoricalCoverage,
  type HistoricalCoverage,
} from '../../engine/backtest/historical-coverage';
import type { HistoryState } from '../../state/market-data/history';
import { useLongHistory } from './use-long-history';

export interface CoverageState extends HistoryState {
  coverage: HistoricalCoverage | null;
  /** The horizon of `coverage`, which can lag the requested one during a drag. */
  days: number;
}

/** The computation is deferred, so it never delays the slider or the curve. */
export function useCoverage(symbol: string, horizonDays: number): CoverageState {
  const { history, failure } = useLongHistory(symbol);
  const days = useDeferredValue(horizonDays);
  const coverage = useMemo(
    () => history && calculateHistoricalCoverage(history.closes, days),
    [history, days],
  );
  return { history, failure, coverage, days };
}
