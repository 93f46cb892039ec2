import { atom } from 'jotai';

import { runBacktest } from '../../engine/backtest/backtest';
import { addDays } from '../../engine/calendar/dates';
import { todayAtom } from '../device';
import { hasAccessAtom } from '../entitlement/gate';
import { recentHistory } from '../market-data/history';
import { COMMODITY_PRESETS } from '../market-data/presets';
import { deletedSampleSymbolsAtom } from '../settings/settings';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../toast';
import { caseStudies, createCaseStudy } from './case-studies';

const SAMPLE_SYMBOLS = [...COMMODITY_PRESETS.map((preset) => preset.symbol), 'SPY', 'NVDA'];
const SAMPLE_START_AGE_DAYS = 90;
const SAMPLE_HORIZON_DAYS = 30;

/** Loads the case studies and stores each missing sample that the user can open. */
export const refreshCaseStudiesAtom = atom(null, async (get, set) => {
  await set(caseStudies.loadAtom);
  if (get(caseStudies.loadStateAtom).status !== 'loaded') return;
  const today = get(todayAtom);
  const startDate = addDays(today, -SAMPLE_START_AGE_DAYS);
  const missingSymbols = SAMPLE_SYMBOLS.filter(
    (symbol) =>
      get(hasAccessAtom)({ symbol }) &&
      !get(deletedSampleSymbolsAtom).includes(symbol) &&
      !get(caseStudies.listAtom).some((record) => record.isSample && record.symbol === symbol),
  );

  const writes = missingSymbols.map(async (symbol) => {
    const { history } = await set(recentHistory.loadAtom, symbol);
    const result =
      history &&
      runBacktest(history.closes, { today, startDate, horizonDays: SAMPLE_HORIZON_DAYS });
    if (result?.status !== 'settled') return;
    await set(caseStudies.saveAtom, createCaseStudy(symbol, result.backtest, { isSample: true }));
  });
  await Promise.all(writes).catch(() => set(toastAtom, { message: WRITE_FAILURE_MESSAGE }));
});
