import { describe, expect, it, vi } from 'vitest';

import { fakeAsyncStorage, storedItems } from '../../../dev/fakes/fake-async-storage';
import { DEFAULT_SETTINGS, settingsEntry, type Settings } from './settings';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: fakeAsyncStorage }));

const SETTINGS: Settings = {
  disclaimerAcceptedAt: '2027-01-13T15:00:00.000Z',
  riskFreeRate: 0.0375,
  strikeIncrementRule: 2.5,
  theme: 'dark',
  lastPresetSymbols: ['SPY', 'CORN'],
  deletedSampleSymbols: ['WEAT'],
};

describe('settings', () => {
  it('start with the disclaimer unaccepted and a rate of 4.5%', () => {
    expect(DEFAULT_SETTINGS).toMatchObject({ disclaimerAcceptedAt: null, riskFreeRate: 0.045 });
  });

  it.each([0, 0.1])('keep a rate at the limit %d', async (riskFreeRate) => {
    await settingsEntry.write({ ...SETTINGS, riskFreeRate });
    expect(await settingsEntry.read()).toEqual({ ...SETTINGS, riskFreeRate });
  });

  it.each([
    ['disclaimerAcceptedAt', 'yesterday', null],
    ['riskFreeRate', 4.5, 0.045],
    ['riskFreeRate', -0.01, 0.045],
    ['strikeIncrementRule', 3, 'auto'],
    ['theme', 'sepia', 'system'],
    ['theme', undefined, 'system'],
    ['lastPresetSymbols', 'SPY', []],
    ['deletedSampleSymbols', [7], []],
  ])('reset only %s when it is %j', async (field, invalidValue, defaultValue) => {
    const data = { ...SETTINGS, [field]: invalidValue };
    storedItems.set('corridor:app:settings', JSON.stringify({ version: 1, data }));
    expect(await settingsEntry.read()).toEqual({ ...SETTINGS, [field]: defaultValue });
  });
});
