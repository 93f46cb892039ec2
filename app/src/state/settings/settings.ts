import { atom } from 'jotai';

import { DEFAULT_SETTINGS, settingsEntry, type Settings } from '../../storage/settings';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../toast';

const MAX_RECENT_SYMBOL_COUNT = 5;

const settingsAtom = atom(DEFAULT_SETTINGS);

export const hasAcceptedDisclaimerAtom = atom(
  (get) => get(settingsAtom).disclaimerAcceptedAt !== null,
);
export const riskFreeRateAtom = atom((get) => get(settingsAtom).riskFreeRate);
export const strikeIncrementRuleAtom = atom((get) => get(settingsAtom).strikeIncrementRule);
export const themePreferenceAtom = atom((get) => get(settingsAtom).theme);
export const recentSymbolsAtom = atom((get) => get(settingsAtom).lastPresetSymbols);
export const deletedSampleSymbolsAtom = atom((get) => get(settingsAtom).deletedSampleSymbols);

export const hydrateSettingsAtom = atom(null, async (_get, set) => {
  set(settingsAtom, (await settingsEntry.read()) ?? DEFAULT_SETTINGS);
});

/** The change applies at once, even if it cannot be stored. */
export const updateSettingsAtom = atom(null, async (get, set, change: Partial<Settings>) => {
  const settings = { ...get(settingsAtom), ...change };
  set(settingsAtom, settings);
  try {
    await settingsEntry.write(settings);
  } catch {
    set(toastAtom, { message: WRITE_FAILURE_MESSAGE });
  }
});

export const addRecentSymbolAtom = atom(null, async (get, set, symbol: string) => {
  const recentSymbols = get(recentSymbolsAtom);
  if (recentSymbols[0] === symbol) return;
  const symbols = [...new Set([symbol, ...recentSymbols])];
  await set(updateSettingsAtom, { lastPresetSymbols: symbols.slice(0, MAX_RECENT_SYMBOL_COUNT) });
});
