import { atom } from 'jotai';

import { calculateSetupOutcome, getSetupSettleDate } from '../../engine/backtest/setup-outcome';
import { setupCollection, type Setup } from '../../storage/setups';
import { todayAtom } from '../device';
import { longHistory } from '../market-data/history';
import { createRecordAtoms } from '../records';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../toast';

export const setups = createRecordAtoms(setupCollection, 'Setup deleted');

/** Omits setups saved on a stale price, whose odds were not those of their day. */
export const setupSummaryAtom = atom((get) => {
  const settledSetups = get(setups.listAtom).filter(
    (setup) => setup.outcome && !setup.stalePriceDate,
  );
  return {
    settledCount: settledSetups.length,
    heldCount: settledSetups.filter((setup) => setup.outcome?.held).length,
    expectedHeldCount: settledSetups.reduce((sum, setup) => sum + setup.heldProbability, 0),
  };
});

const dueSetupsAtom = atom((get): Setup[] => {
  const today = get(todayAtom);
  return get(setups.listAtom).filter(
    (setup) => !setup.outcome && getSetupSettleDate(setup) < today,
  );
});

/** Loads the setups and stores each new outcome. Without history, a setup stays pending. */
export const refreshSetupsAtom = atom(null, async (get, set) => {
  await set(setups.loadAtom);
  const symbols = new Set(get(dueSetupsAtom).map((setup) => setup.symbol));
  for (const symbol of symbols) {
    const { history } = await set(longHistory.loadAtom, symbol);
    // The list is read again because the user can delete a setup during the request.
    const writes = get(dueSetupsAtom)
      .filter((setup) => setup.symbol === symbol)
      .flatMap((setup) => {
        const outcome = history && calculateSetupOutcome(setup, history.closes);
        return outcome ? set(setups.saveAtom, { ...setup, outcome }) : [];
      });
    await Promise.all(writes).catch(() => set(toastAtom, { message: WRITE_FAILURE_MESSAGE }));
  }
});
