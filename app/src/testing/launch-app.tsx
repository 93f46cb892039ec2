import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  createFakeBilling,
  type FakeBilling,
  type FakeStoreState,
} from '../../../dev/fakes/fake-billing';
import { createFakeSpeech, type FakeSpeech } from '../../../dev/fakes/fake-speech';
import { createOfflineSwitch } from '../../../dev/fakes/offline-switch';
import { App } from '../App';
import type { Adapters } from '../platform/adapters';
import { DeviceDatePicker } from '../platform/DatePicker';
import type { Settings } from '../storage/settings';
import { flushUpdates, NOW } from './clock';
import { createFakeApi, type FakeApi } from './fake-api';
import { storeValue } from './storage';

export interface LaunchOptions {
  api?: FakeApi;
  isPro?: boolean;
  /** The rest of the fake store's state. */
  store?: Partial<FakeStoreState>;
  isOffline?: boolean;
  /** The time of the launch, in ISO 8601. */
  now?: string;
  /** Replaces the default, in which only the disclaimer is accepted. */
  settings?: Partial<Settings>;
  adapters?: Partial<Adapters>;
}

export interface TestApp {
  api: FakeApi;
  billing: FakeBilling;
  speech: FakeSpeech;
  shareImage: jest.Mock;
  setNativeColorScheme: jest.Mock;
  setOffline(isOffline: boolean): Promise<void>;
  setAppState(status: AppStateStatus): Promise<void>;
  /** Changes the fake store, which notifies the app. */
  setStoreState(change: Partial<FakeStoreState>): Promise<void>;
}

async function applyChange(change: () => void): Promise<void> {
  await act(async () => change());
  await flushUpdates();
}

function captureAppStateListeners(): Set<(status: AppStateStatus) => void> {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

async function renderApp(options: LaunchOptions): Promise<TestApp> {
  const { api = createFakeApi(), isPro = false, isOffline = false, now = NOW } = options;
  jest.setSystemTime(new Date(now));

  const appStateListeners = captureAppStateListeners();
  const connection = createOfflineSwitch(api, {
    subscribe(listener) {
      listener(true);
      return () => undefined;
    },
  });
  connection.setOffline(isOffline);
  const billing = createFakeBilling({ isPro, ...options.store });
  const speech = createFakeSpeech();
  const shareImage = jest.fn(async () => undefined);
  const setNativeColorScheme = jest.fn();
  const adapters: Adapters = {
    api: connection.api,
    network: connection.network,
    billing,
    speech,
    sharing: { shareImage },
    DatePicker: DeviceDatePicker,
    setNativeColorScheme,
    ...options.adapters,
  };

  render(<App adapters={adapters} />);
  await flushUpdates();

  return {
    api,
    billing,
    speech,
    shareImage,
    setNativeColorScheme,
    setOffline: (value) => applyChange(() => connection.setOffline(value)),
    setAppState: (status) => applyChange(() => appStateListeners.forEach((call) => call(status))),
    setStoreState: (change) => applyChange(() => billing.setState(change)),
  };
}

/** Renders the whole app over fake adapters and a fake clock, and waits for its first screen. */
export async function launchApp(options: LaunchOptions = {}): Promise<TestApp> {
  await storeValue('app:settings', { disclaimerAcceptedAt: NOW, ...options.settings });
  return renderApp(options);
}

/** Ends the running app and starts a new one, which keeps only what is in storage. */
export async function relaunchApp(options: Omit<LaunchOptions, 'settings'> = {}): Promise<TestApp> {
  screen.unmount();
  return renderApp(options);
}
