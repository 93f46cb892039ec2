import { describe, expect, it, vi } from 'vitest';

import {
  createStoreBilling,
  PRO_PRODUCT_ID,
  type StoreBillingModule,
} from './store-billing-adapter';

const REQUEST_NAMES = [
  'getEntitlement',
  'purchasePro',
  'restore',
  'getOffer',
  'openSubscriptionManagement',
] as const;

function createBilling(overrides: Partial<StoreBillingModule>) {
  return createStoreBilling({
    getEntitlement: async () => ({ isPro: false }),
    purchase: async () => ({ status: 'cancelled' }),
    restore: async () => ({ isPro: false }),
    getOffer: async () => ({ displayPrice: '$9.99', period: 'P1M' }),
    openSubscriptionManagement: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  });
}

describe('getEntitlement', () => {
  it('returns the expiration time that the App Store reports', async () => {
    const entitlement = { isPro: true, expiresAt: '2027-02-13T15:00:00Z' };
    const billing = createBilling({ getEntitlement: async () => entitlement });
    expect(await billing.getEntitlement()).toEqual(entitlement);
  });

  it('returns a null expiresAt when the store reports none', async () => {
    const billing = createBilling({ getEntitlement: async () => ({ isPro: true }) });
    expect(await billing.getEntitlement()).toEqual({ isPro: true, expiresAt: null });
  });

  it.each([null, {}, { isPro: 'true' }, { isPro: true, expiresAt: 'soon' }])(
    'rejects the malformed reply %j',
    async (reply) => {
      const billing = createBilling({ getEntitlement: async () => reply });
      await expect(billing.getEntitlement()).rejects.toThrow();
    },
  );
});

describe('purchasePro', () => {
  it('requests the Pro product', async () => {
    const purchase = vi.fn(async () => ({ status: 'cancelled' }));
    await createBilling({ purchase }).purchasePro();
    expect(purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  it('grants Pro after a completed purchase', async () => {
    const billing = createBilling({ purchase: async () => ({ status: 'purchased' }) });
    expect(await billing.purchasePro()).toMatchObject({ status: 'purchased', isPro: true });
  });

  it.each(['pending', 'cancelled', 'failed'])('grants nothing for status %s', async (status) => {
    const billing = createBilling({ purchase: async () => ({ status }) });
    expect(await billing.purchasePro()).toEqual({ status, isPro: false, expiresAt: null });
  });

  it('keeps an existing subscription when a purchase fails', async () => {
    const billing = createBilling({
      purchase: async () => ({ status: 'failed' }),
      getEntitlement: async () => ({ isPro: true }),
    });
    expect(await billing.purchasePro()).toMatchObject({ status: 'failed', isPro: true });
  });

  it('rejects an unknown status', async () => {
    const billing = createBilling({ purchase: async () => ({ status: 'approved' }) });
    await expect(billing.purchasePro()).rejects.toThrow();
  });
});

describe('restore', () => {
  it('returns the restored entitlement', async () => {
    const billing = createBilling({ restore: async () => ({ isPro: true }) });
    expect(await billing.restore()).toEqual({ isPro: true, expiresAt: null });
  });
});

describe('getOffer', () => {
  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the period %s', async (period, expectedPeriod) => {
    const billing = createBilling({ getOffer: async () => ({ displayPrice: '9,99 €', period }) });
    expect(await billing.getOffer()).toEqual({ displayPrice: '9,99 €', period: expectedPeriod });
  });

  it.each(['', 'P0M', 'P1M2D'])('rejects the period "%s"', async (period) => {
    const billing = createBilling({ getOffer: async () => ({ displayPrice: '$9.99', period }) });
    await expect(billing.getOffer()).rejects.toThrow('period must be');
  });
});

describe('subscribeToChanges', () => {
  it('registers the listener for the native event', () => {
    const addListener = vi.fn(() => ({ remove() {} }));
    const listener = vi.fn();
    createBilling({ addListener }).subscribeToChanges(listener);
    expect(addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = vi.fn();
    const billing = createBilling({ addListener: () => ({ remove }) });
    const unsubscribe = billing.subscribeToChanges(vi.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledOnce();
  });
});

describe('without the native module', () => {
  it.each(REQUEST_NAMES)('rejects %s', async (requestName) => {
    await expect(createStoreBilling(null)[requestName]()).rejects.toThrow('not part of this build');
  });

  it('accepts a subscription to changes', () => {
    const unsubscribe = createStoreBilling(null).subscribeToChanges(vi.fn());
    expect(unsubscribe).not.toThrow();
  });
});
