import { z } from 'zod';

import type { Billing, ProOffer, StoreEntitlement } from './billing';

/** The subscription's identifier in both App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'corridor_pro';

/** The native module in app/modules/store-billing. Its replies are validated before use. */
export interface StoreBillingModule {
  getEntitlement(productId: string): Promise<unknown>;
  purchase(productId: string): Promise<unknown>;
  restore(productId: string): Promise<unknown>;
  getOffer(productId: string): Promise<unknown>;
  openSubscriptionManagement(productId: string): Promise<void>;
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}

const expiresAtSchema = z.iso.datetime().nullish();
const entitlementSchema = z.object({ isPro: z.boolean(), expiresAt: expiresAtSchema });
const purchaseSchema = z.object({
  status: z.enum(['purchased', 'pending', 'cancelled', 'failed']),
  expiresAt: expiresAtSchema,
});
const offerSchema = z.object({ displayPrice: z.string().min(1), period: z.string() });

const PERIOD_UNITS: Record<string, ProOffer['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parseEntitlement(reply: unknown): StoreEntitlement {
  const { isPro, expiresAt } = entitlementSchema.parse(reply);
  return { isPro, expiresAt: expiresAt ?? null };
}

function parsePeriod(period: string): ProOffer['period'] {
  const [, count, designator = ''] = /^P([1-9]\d*)([DWMY])$/.exec(period) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new RangeError(`period must be an ISO 8601 duration of one unit, received "${period}"`);
  }
  return { unit, count: Number(count) };
}

/** With a null nativeModule every request rejects, so the store counts as unreachable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) {
      throw new Error('The StoreBilling native module is not part of this build');
    }
    return nativeModule;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    return parseEntitlement(await requireModule().getEntitlement(PRO_PRODUCT_ID));
  }

  return {
    getEntitlement,
    async purchasePro() {
      const { status, expiresAt } = purchaseSchema.parse(
        await requireModule().purchase(PRO_PRODUCT_ID),
      );
      // A completed purchase is not queried again: a failed query must not hide what was paid for.
      if (status === 'purchased') {
        return { status, isPro: true, expiresAt: expiresAt ?? null };
      }
      return { ...(await getEntitlement()), status };
    },
    async restore() {
      return parseEntitlement(await requireModule().restore(PRO_PRODUCT_ID));
    },
    async getOffer() {
      const offer = offerSchema.parse(await requireModule().getOffer(PRO_PRODUCT_ID));
      return { displayPrice: offer.displayPrice, period: parsePeriod(offer.period) };
    },
    async openSubscriptionManagement() {
      await requireModule().openSubscriptionManagement(PRO_PRODUCT_ID);
    },
    subscribeToChanges(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChange', listener);
      return () => subscription?.remove();
    },
  };
}
