import { atom } from 'jotai';

import { isFreeSymbol } from '../market-data/presets';
import { isProAtom } from './entitlement';

export type ProFeature = 'strategyDesk' | 'whatIfDesk' | 'prompt' | 'briefing';

/** What the user asks to open. A feature always needs Pro; a symbol does unless it is a free preset. */
export type AccessRequest = { feature: ProFeature } | { symbol: string };

/** The only rule that decides what the free tier can open. */
export const hasAccessAtom = atom((get) => {
  const isPro = get(isProAtom);
  return (request: AccessRequest): boolean =>
    isPro || ('symbol' in request && isFreeSymbol(request.symbol));
});

/** The action that the paywall interrupted, to run after a purchase. */
export const interruptedActionAtom = atom<{ run: () => void } | null>(null);
