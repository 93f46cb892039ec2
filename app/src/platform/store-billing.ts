import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling, type StoreBillingModule } from './store-billing-adapter';

export const storeBilling = createStoreBilling(
  requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
);
