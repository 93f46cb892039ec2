import type { Adapters } from '@corridor/app/src/platform/adapters';
import { createDeviceAdapters } from '@corridor/app/src/platform/device-adapters';
import { createEntry } from '@corridor/app/src/storage/collection';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createFakeBilling, type FakeBilling } from '../fakes/fake-billing';
import { createOfflineSwitch, type OfflineSwitch } from '../fakes/offline-switch';
import { createBrowserAdapters } from './browser/browser-adapters';
import { applyLaunchOptions } from './launch-options';

export interface DevServices {
  adapters: Adapters;
  billing: FakeBilling;
  offlineSwitch: OfflineSwitch;
}

/** Keeps a fake purchase across reloads, as a store account would. */
const fakePurchaseEntry = createEntry('fakePurchase', z.boolean());

/** The server runs on the host that served the bundle. */
function getApiUrl(): string {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${host?.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export async function createDevServices(): Promise<DevServices> {
  const billing = createFakeBilling({
    isPro: (await fakePurchaseEntry.read()) ?? false,
    ...(await applyLaunchOptions()),
  });
  billing.subscribeToChanges(() => void fakePurchaseEntry.write(billing.getState().isPro));

  const adapters = {
    ...createDeviceAdapters(getApiUrl()),
    ...(Platform.OS === 'web' && createBrowserAdapters()),
  };
  const offlineSwitch = createOfflineSwitch(adapters.api, adapters.network);
  const { api, network } = offlineSwitch;
  return { adapters: { ...adapters, api, network, billing }, billing, offlineSwitch };
}
