import { atom } from 'jotai';

import type { PurchaseStatus, StoreEntitlement } from '../../platform/billing';
import { entitlementEntry, type Entitlement } from '../../storage/entitlement';
import { adaptersAtom } from '../adapters';
import { nowAtom } from '../device';
import { toastAtom, WRITE_FAILURE_MESSAGE } from '../toast';

/** How long the last answer of the store remains valid. */
const MAX_ENTITLEMENT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export type RestoreStatus = 'restored' | 'nothingToRestore';

const entitlementAtom = atom<Entitlement | null>(null);

/** Incremented by each purchase or restore, whose answer supersedes any pending refresh. */
const transactionCountAtom = atom(0);

export const isProAtom = atom((get) => {
  const entitlement = get(entitlementAtom);
  if (!entitlement?.isPro) return false;
  const ageMs = get(nowAtom) - Date.parse(entitlement.checkedAt);
  return ageMs >= 0 && ageMs <= MAX_ENTITLEMENT_AGE_MS;
});

export const hydrateEntitlementAtom = atom(null, async (_get, set) => {
  set(entitlementAtom, await entitlementEntry.read());
});

const applyEntitlementAtom = atom(null, (_get, set, { isPro, expiresAt }: StoreEntitlement) => {
  const now = new Date();
  const entitlement = { isPro, expiresAt, checkedAt: now.toISOString() };
  set(nowAtom, now.getTime());
  set(entitlementAtom, entitlement);
  entitlementEntry
    .write(entitlement)
    .catch(() => set(toastAtom, { message: WRITE_FAILURE_MESSAGE }));
});

/** Keeps the cached entitlement if the store is unreachable. */
export const refreshEntitlementAtom = atom(null, async (get, set) => {
  const transactionCount = get(transactionCountAtom);
  const entitlement = await get(adaptersAtom)
    .billing.getEntitlement()
    .catch(() => null);
  if (entitlement && transactionCount === get(transactionCountAtom)) {
    set(applyEntitlementAtom, entitlement);
  }
});

export const purchaseProAtom = atom(
  null,
  async (get, set): Promise<PurchaseStatus | 'unreachable'> => {
    const result = await get(adaptersAtom)
      .billing.purchasePro()
      .catch(() => null);
    if (!result) return 'unreachable';
    if (result.isPro) {
      set(transactionCountAtom, (count) => count + 1);
      set(applyEntitlementAtom, result);
    }
    return result.status;
  },
);

export const restorePurchasesAtom = atom(
  null,
  async (get, set): Promise<RestoreStatus | 'unreachable'> => {
    const entitlement = await get(adaptersAtom)
      .billing.restore()
      .catch(() => null);
    if (!entitlement) return 'unreachable';
    set(transactionCountAtom, (count) => count + 1);
    set(applyEntitlementAtom, entitlement);
    return entitlement.isPro ? 'restored' : 'nothingToRestore';
  },
);
