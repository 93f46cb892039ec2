import type {
  Billing,
  ProOffer,
  PurchaseStatus,
  StoreEntitlement,
} from '../../app/src/platform/billing';

export interface FakeStoreState {
  isPro: boolean;
  isReachable: boolean;
  /** The outcome of every call to purchasePro. */
  purchaseStatus: PurchaseStatus;
  hasRestorablePurchase: boolean;
}

export type FakeBilling = Billing & {
  getState(): FakeStoreState;
  setState(change: Partial<FakeStoreState>): void;
};

const DEFAULT_STATE: FakeStoreState = {
  isPro: false,
  isReachable: true,
  purchaseStatus: 'purchased',
  hasRestorablePurchase: false,
};

const OFFER: ProOffer = { displayPrice: '$9.99', period: { unit: 'month', count: 1 } };

/** An in-memory store for development and tests. */
export function createFakeBilling(initial: Partial<FakeStoreState> = {}): FakeBilling {
  let state = { ...DEFAULT_STATE, ...initial };
  const listeners = new Set<() => void>();

  function setState(change: Partial<FakeStoreState>): void {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  function assertReachable(): void {
    if (!state.isReachable) {
      throw new Error('The fake store is unreachable because isReachable is false');
    }
  }

  function readEntitlement(): StoreEntitlement {
    return { isPro: state.isPro, expiresAt: null };
  }

  return {
    getState: () => state,
    setState,
    async getEntitlement() {
      assertReachable();
      return readEntitlement();
    },
    async purchasePro() {
      assertReachable();
      const status = state.purchaseStatus;
      if (status === 'purchased') {
        setState({ isPro: true });
      }
      return { ...readEntitlement(), status };
    },
    async restore() {
      assertReachable();
      if (state.hasRestorablePurchase) {
        setState({ isPro: true });
      }
      return readEntitlement();
    },
    async getOffer() {
      assertReachable();
      return OFFER;
    },
    async openSubscriptionManagement() {
      assertReachable();
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
