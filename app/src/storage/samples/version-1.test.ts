// version-1.json holds raw keys and values, with synthetic figures, as format version 1 stores
// them. Installed apps hold such data: when the format changes, add a sample and keep this one.
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeAsyncStorage, storedItems } from '../../../../dev/fakes/fake-async-storage';
import { caseStudyCollection } from '../case-studies';
import { entitlementEntry } from '../entitlement';
import { longHistoryCache, quoteCache, recentHistoryCache } from '../market-cache';
import { settingsEntry } from '../settings';
import { setupCollection } from '../setups';
import sample from './version-1.json';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: fakeAsyncStorage }));

function listSampleValues(keyPrefix: string): unknown[] {
  return Object.entries(sample)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => JSON.parse(json).data);
}

beforeEach(() => {
  storedItems.clear();
  Object.entries(sample).forEach(([key, json]) => storedItems.set(key, json));
});

describe('the stored sample of format version 1', () => {
  it('opens every setup with all its fields', async () => {
    expect(await setupCollection.readAll()).toEqual({
      values: listSampleValues('corridor:setups:'),
      unreadableCount: 0,
    });
  });

  it('holds a setup of every strategy', async () => {
    const { values } = await setupCollection.readAll();
    expect(new Set(values.map((setup) => setup.strategy))).toEqual(
      new Set(['none', 'bullPut', 'bearCall', 'call', 'put']),
    );
  });

  it.each([
    [
      'corridor:caseStudies:',
      () => caseStudyCollection.read('00000000-0000-4000-8000-000000000008'),
    ],
    ['corridor:app:settings', () => settingsEntry.read()],
    ['corridor:app:entitlement', () => entitlementEntry.read()],
    ['corridor:app:quotes', () => quoteCache.read()],
    ['corridor:recentHistory:SPY', () => recentHistoryCache.read('SPY')],
    ['corridor:longHistory:CORN', () => longHistoryCache.read('CORN')],
  ])('opens %s with all its fields', async (keyPrefix, readValue) => {
    expect([await readValue()]).toEqual(listSampleValues(keyPrefix));
  });

  it.each([
    ['corridor:app:recentHistorySymbols', recentHistoryCache, 'SPY'],
    ['corridor:app:longHistorySymbols', longHistoryCache, 'CORN'],
  ])('extends the eviction order in %s', async (key, cache, storedSymbol) => {
    await cache.write({
      symbol: 'QQQ',
      closes: [],
      fetchedAt: '2027-01-14T15:30:00Z',
      isStale: false,
      receivedOn: '2027-01-14',
    });
    expect(JSON.parse(storedItems.get(key) ?? '').data).toEqual(['QQQ', storedSymbol]);
  });
});
