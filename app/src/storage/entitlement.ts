import { z } from 'zod';

import { createEntry } from './collection';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.string().nullable(),
  /** When the store last answered. */
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementEntry = createEntry('entitlement', entitlementSchema);
