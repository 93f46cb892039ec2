import { atom } from 'jotai';
import { v5 } from 'uuid';

import type { ApiErrorKind } from '../../api/api-error';
import {
  runBacktest,
  type Backtest,
  type BacktestRefusal,
  type BacktestWindow,
} from '../../engine/backtest/backtest';
import { addDays } from '../../engine/calendar/dates';
import { createUuid } from '../../platform/uuid';
import { caseStudyCollection, type CaseStudy } from '../../storage/case-studies';
import { todayAtom } from '../device';
import { hasAccessAtom } from '../entitlement/gate';
import { longHistory, recentHistory } from '../market-data/history';
import { COMMODITY_PRESETS } from '../market-data/presets';
import { createRecordAtoms } from '../records';
import { deletedSampleSymbolsAtom, updateSettingsAtom } from '../settings/settings';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../toast';

const SAMPLE_SYMBOLS = [...COMMODITY_PRESETS.map((preset) => preset.symbol), 'SPY', 'NVDA'];
const SAMPLE_START_AGE_DAYS = 90;
const SAMPLE_HORIZON_DAYS = 30;
/** A sample's id derives from its symbol, so concurrent runs write the same record. */
const SAMPLE_ID_NAMESPACE = '7f0c1f2e-5b1a-4c57-9d3e-6a2b8c4d1e90';

export const caseStudies = createRecordAtoms(caseStudyCollection, 'Case study deleted');

export function createCaseStudy(symbol: string, backtest: Backtest): CaseStudy {
  const createdAt = new Date().toISOString();
  return { ...backtest, id: createUuid(), symbol, createdAt, isSample: false };
}

export type BacktestOutcome =
  | { status: 'saved'; caseStudy: CaseStudy }
  | { status: 'requestFailed'; kind: ApiErrorKind }
  | { status: 'writeFailed' }
  | BacktestRefusal;

export const createBacktestAtom = atom(
  null,
  async (get, set, symbol: string, window: BacktestWindow): Promise<BacktestOutcome> => {
    const { history, failure } = await set(longHistory.loadAtom, symbol);
    const result = history && runBacktest(history.closes, { ...window, today: get(todayAtom) });
    // An outdated cached history can end before the window does.
    if (!result || (failure && result.status === 'unfinished')) {
      return { status: 'requestFailed', kind: failure?.kind ?? 'serverError' };
    }
    if (result.status !== 'settled') return result;

    const caseStudy = createCaseStudy(symbol, result.backtest);
    try {
      await set(caseStudies.saveAtom, caseStudy);
      return { status: 'saved', caseStudy };
    } catch {
      return { status: 'writeFailed' };
    }
  },
);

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
    const id = v5(symbol, SAMPLE_ID_NAMESPACE);
    await set(caseStudies.saveAtom, {
      ...createCaseStudy(symbol, result.backtest),
      id,
      isSample: true,
    });
  });
  await Promise.all(writes).catch(() => set(toastAtom, { message: WRITE_FAILURE_MESSAGE }));
});

export const deleteCaseStudyAtom = atom(null, async (get, set, caseStudy: CaseStudy) => {
  const isDeleted = await set(caseStudies.deleteAtom, caseStudy);
  if (isDeleted && caseStudy.isSample) {
    const symbols = new Set([...get(deletedSampleSymbolsAtom), caseStudy.symbol]);
    await set(updateSettingsAtom, { deletedSampleSymbols: [...symbols] });
  }
  return isDeleted;
});
