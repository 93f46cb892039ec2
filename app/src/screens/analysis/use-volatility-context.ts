import { useMemo } from 'react';

import {
  calculateVolatilityContext,
  type VolatilityContext,
} from '../../engine/probability/volatility-context';
import { useLongHistory } from '../../features/coverage/use-long-history';
import type { HistoryState } from '../../state/market-data/history';

/** `context` is null until the history loads, and with less than a year of HV30. */
export function useVolatilityContext(
  symbol: string,
): HistoryState & { context: VolatilityContext | null } {
  const { history, failure } = useLongHistory(symbol);
  const context = useMemo(() => history && calculateVolatilityContext(history.closes), [history]);
  return { history, failure, context };
}
