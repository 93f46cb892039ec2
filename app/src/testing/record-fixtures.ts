// Records in format version 1. Figures were computed with SciPy for spot 100 and volatility 20%.

import type { CaseStudy } from '../storage/case-studies';
import type { Setup } from '../storage/setups';
import { NOW, TODAY } from './clock';

export function createRecordId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A 92 / 87 bull put spread, saved today, that expires on February 12. */
export const BULL_PUT_SETUP: Setup = {
  id: createRecordId(0),
  symbol: 'SPY',
  createdAt: NOW,
  savedOn: TODAY,
  spot: 100,
  hv30: 0.2,
  volatility: 0.2,
  volatilitySource: 'hv30',
  riskFreeRate: 0.045,
  horizonDays: 30,
  expirationDate: '2027-02-12',
  lastClose: 100,
  lastCloseDate: '2027-01-12',
  target: null,
  rangeLow: null,
  rangeHigh: null,
  strategy: 'bullPut',
  shortStrike: 92,
  longStrike: 87,
  width: 5,
  contracts: 1,
  estCredit: 0.14,
  isBrokerCredit: false,
  maxLoss: 486,
  pop: 0.935317,
  heldProbability: 0.931894,
  note: '',
  outcome: null,
};

/** A backtest that left the 68% band and stayed within the 90% boundaries. */
export const WHEAT_CASE_STUDY: CaseStudy = {
  id: createRecordId(0),
  symbol: 'WEAT',
  createdAt: NOW,
  isSample: false,
  startDate: '2026-09-02',
  horizonDays: 30,
  startPrice: 100,
  hv30AtStart: 0.2,
  band68Low: 94.427464,
  band68High: 105.901393,
  band90Low: 92.915306,
  band90High: 107.624894,
  settleDate: '2026-10-02',
  settlePrice: 107,
  held68: false,
  held90: true,
  closes: [
    { date: '2026-09-02', close: 100 },
    { date: '2026-09-17', close: 103 },
    { date: '2026-10-02', close: 107 },
  ],
};
