import { atom } from 'jotai';

import type { Adapters } from '../platform/adapters';

export const injectedAdaptersAtom = atom<Adapters | null>(null);

export const adaptersAtom = atom((get) => {
  const adapters = get(injectedAdaptersAtom);
  if (!adapters)
    throw new Error('injectedAdaptersAtom is null; create the store with createAppStore');
  return adapters;
});
