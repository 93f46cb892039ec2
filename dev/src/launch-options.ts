import { DEFAULT_SETTINGS, settingsEntry } from '@corridor/app/src/storage/settings';
import { Linking } from 'react-native';
import { z } from 'zod';

import type { FakeStoreState } from '../fakes/fake-billing';

const launchOptionsSchema = z.object({
  pro: z.stringbool().optional(),
  disclaimer: z.literal('accepted').optional(),
  /** In percent. */
  rate: z.coerce.number().optional(),
  purchase: z.enum(['granted', 'pending', 'cancelled', 'failed']).optional(),
  store: z.literal('unreachable').optional(),
});

/** Applies the launch URL's query to the settings, and returns its part of the fake store's state. */
export async function applyLaunchOptions(): Promise<Partial<FakeStoreState>> {
  const query = new URLSearchParams((await Linking.getInitialURL())?.split('?')[1]);
  const { pro, disclaimer, rate, purchase, store } = launchOptionsSchema.parse(
    Object.fromEntries(query),
  );

  if (disclaimer || rate !== undefined) {
    await settingsEntry.write({
      ...((await settingsEntry.read()) ?? DEFAULT_SETTINGS),
      ...(disclaimer && { disclaimerAcceptedAt: new Date().toISOString() }),
      ...(rate !== undefined && { riskFreeRate: rate / 100 }),
    });
  }
  return {
    ...(pro !== undefined && { isPro: pro }),
    ...(purchase && purchase !== 'granted' && { purchaseStatus: purchase }),
    ...(store && { isReachable: false }),
  };
}
