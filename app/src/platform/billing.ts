export interface StoreEntitlement {
  isPro: boolean;
  /** ISO 8601 end of the paid period, or null if the store reports none. Only isPro grants access. */
  expiresAt: string | null;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface PurchaseResult extends StoreEntitlement {
  status: PurchaseStatus;
}

export interface ProOffer {
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** The Pro subscription in the platform's store. A rejected promise means that it is unreachable. */
export interface Billing {
  getEntitlement(): Promise<StoreEntitlement>;
  purchasePro(): Promise<PurchaseResult>;
  /** May ask the user to sign in, so call it only in response to a tap. */
  restore(): Promise<StoreEntitlement>;
  getOffer(): Promise<ProOffer>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls listener when the entitlement may have changed. Returns a function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
