import { atom } from 'jotai';
import { v5 } from 'uuid';

import type { ApiErrorKind } from '../../api/api-error';
import {
  runBacktest,
  type Backtest,
  type BacktestRefusal,
  type BacktestWindow,
} from '../../engine/backtest/backtest';
import { caseStudyCollection, type CaseStudy } from '../../storage/case-studies';
import { todayAtom } from '../device';
import { longHistory } from '../market-data/history';
import { createRecordAtoms } from '../records';
import { deletedSampleSymbolsAtom, updateSettingsAtom } from '../settings/settings';

const ID_NAMESPACE = '7f0c1f2e-5b1a-4c57-9d3e-6a2b8c4d1e90';

export const caseStudies = createRecordAtoms(caseStudyCollection, 'Case study deleted');

/** The id derives from the window, so storing the same backtest again replaces it. */
export function createCaseStudy(
  symbol: string,
  backtest: Backtest,
  { isSample } = { isSample: false },
): CaseStudy {
  const id = v5([symbol, backtest.startDate, backtest.horizonDays, isSample].join(), ID_NAMESPACE);
  const createdAt = new Date().toISOString();
  return { ...backtest, id, symbol, createdAt, isSample };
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

export const deleteCaseStudyAtom = atom(null, async (get, set, caseStudy: CaseStudy) => {
  const isDeleted = await set(caseStudies.deleteAtom, caseStudy);
  if (isDeleted && caseStudy.isSample) {
    const symbols = new Set([...get(deletedSampleSymbolsAtom), caseStudy.symbol]);
    await set(updateSettingsAtom, { deletedSampleSymbols: [...symbols] });
  }
  return isDeleted;
});
