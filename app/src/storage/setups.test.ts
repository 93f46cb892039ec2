import { describe, expect, it, vi } from 'vitest';

import { fakeAsyncStorage, storedItems } from '../../../dev/fakes/fake-async-storage';
import sample from './samples/version-1.json';
import { setupCollection, type Setup } from './setups';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: fakeAsyncStorage }));

const KEY = 'corridor:setups:00000000-0000-4000-8000-000000000004';
const BULL_PUT: Setup = JSON.parse(sample[KEY]).data;

describe('a stored setup', () => {
  it('keeps a note of 200 characters', async () => {
    const setup = { ...BULL_PUT, note: 'n'.repeat(200) };
    await setupCollection.write(setup.id, setup);
    expect(await setupCollection.read(setup.id)).toEqual(setup);
  });

  it.each<[string, Partial<Setup>]>([
    ['a note of 201 characters', { note: 'n'.repeat(201) }],
    ['a spot of zero', { spot: 0 }],
    ['a volatility of zero', { volatility: 0 }],
    ['a horizon of 61 days', { horizonDays: 61 }],
    ['a date that does not exist', { expirationDate: '2027-02-30' }],
    ['an expiration on the day it was saved', { expirationDate: '2027-01-13' }],
    ['a spread without a short strike', { shortStrike: null }],
    ['a spread without a credit', { estCredit: null }],
    ['a call without a strike', { strategy: 'call', longStrike: null }],
  ])('is unreadable with %s', async (_description, overrides) => {
    storedItems.set(KEY, JSON.stringify({ version: 1, data: { ...BULL_PUT, ...overrides } }));
    expect(await setupCollection.readAll()).toEqual({ values: [], unreadableCount: 1 });
  });
});
