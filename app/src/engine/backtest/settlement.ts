// Closes are ascending by date, one per date, and of finished sessions only.

import { getTradingDayOnOrBefore } from '../calendar/trading-days';
import type { DailyClose } from '../probability/volatility';

/** The index of the last close on or before the date, or -1 if there is none. */
export function findCloseIndex(closes: readonly DailyClose[], date: string): number {
  const laterIndex = closes.findIndex((close) => close.date > date);
  return (laterIndex === -1 ? closes.length : laterIndex) - 1;
}

/** Whether the closes reach the last trading day on or before endDate. */
export function isSettlementFinal(closes: readonly DailyClose[], endDate: string): boolean {
  const lastClose = closes[closes.length - 1];
  return lastClose !== undefined && lastClose.date >= getTradingDayOnOrBefore(endDate);
}
