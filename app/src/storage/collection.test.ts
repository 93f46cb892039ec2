import { beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { fakeAsyncStorage, storedItems } from '../../../dev/fakes/fake-async-storage';
import { createCollection, createEntry } from './collection';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: fakeAsyncStorage }));

const schema = z.object({ price: z.number() });
const collection = createCollection('records', schema);
const storageError = new Error('database or disk is full');

beforeEach(() => {
  storedItems.clear();
  vi.restoreAllMocks();
});

describe('a collection', () => {
  beforeEach(async () => {
    await collection.write('a', { price: 1 });
    await collection.write('b', { price: 2 });
  });

  it('stores each record under its own key with the format version', () => {
    expect(Object.fromEntries(storedItems)).toEqual({
      'corridor:records:a': '{"version":1,"data":{"price":1}}',
      'corridor:records:b': '{"version":1,"data":{"price":2}}',
    });
  });

  it('reads a record by its id', async () => {
    expect(await collection.read('b')).toEqual({ price: 2 });
  });

  it('reads an absent record as null', async () => {
    expect(await collection.read('c')).toBeNull();
  });

  it('writes only the key of the saved record', async () => {
    const setItem = vi.spyOn(fakeAsyncStorage, 'setItem');
    await collection.write('c', { price: 3 });
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['corridor:records:c']);
  });

  it('removes only the key of the deleted record', async () => {
    await collection.remove('a');
    expect([...storedItems.keys()]).toEqual(['corridor:records:b']);
  });

  it('ignores a collection whose name starts with its own', async () => {
    await createCollection('recordsArchive', schema).write('c', { price: 3 });
    expect(await collection.readAll()).toEqual({
      values: [{ price: 1 }, { price: 2 }],
      unreadableCount: 0,
    });
  });

  it('refuses to replace a record with one that it could not read back', async () => {
    await expect(collection.write('a', { price: NaN })).rejects.toThrow(z.ZodError);
    expect(await collection.read('a')).toEqual({ price: 1 });
  });

  it('rejects a failed write', async () => {
    vi.spyOn(fakeAsyncStorage, 'setItem').mockRejectedValue(storageError);
    await expect(collection.write('c', { price: 3 })).rejects.toBe(storageError);
  });

  it('rejects a failed removal', async () => {
    vi.spyOn(fakeAsyncStorage, 'removeItem').mockRejectedValue(storageError);
    await expect(collection.remove('a')).rejects.toBe(storageError);
  });

  it('rejects a failed listing instead of appearing empty', async () => {
    vi.spyOn(fakeAsyncStorage, 'getAllKeys').mockRejectedValue(storageError);
    await expect(collection.readAll()).rejects.toBe(storageError);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"pri'],
  ['an empty value', ''],
  ['null', 'null'],
  ['an invalid field', '{"version":1,"data":{"price":"2"}}'],
  ['no version', '{"data":{"price":2}}'],
  ['an unknown version', '{"version":2,"data":{"price":2}}'],
])('a record with %s', (_description, json) => {
  beforeEach(async () => {
    await collection.write('a', { price: 1 });
    storedItems.set('corridor:records:b', json);
    await collection.write('c', { price: 3 });
  });

  it('reads as null', async () => {
    expect(await collection.read('b')).toBeNull();
  });

  it('is counted and hides no other record', async () => {
    expect(await collection.readAll()).toEqual({
      values: [{ price: 1 }, { price: 3 }],
      unreadableCount: 1,
    });
  });

  it('stays intact through reads and changes to other records', async () => {
    await collection.read('b');
    await collection.readAll();
    await collection.write('d', { price: 4 });
    await collection.remove('a');
    expect(storedItems.get('corridor:records:b')).toBe(json);
  });
});

describe('an entry', () => {
  const entry = createEntry('record', schema);

  it('reads the value written last', async () => {
    await entry.write({ price: 1 });
    await entry.write({ price: 2 });
    expect(await entry.read()).toEqual({ price: 2 });
  });

  it('reads as null when the storage fails, so that the app can start', async () => {
    await entry.write({ price: 1 });
    vi.spyOn(fakeAsyncStorage, 'getItem').mockRejectedValue(storageError);
    expect(await entry.read()).toBeNull();
  });

  it('rejects a failed write', async () => {
    vi.spyOn(fakeAsyncStorage, 'setItem').mockRejectedValue(storageError);
    await expect(entry.write({ price: 1 })).rejects.toBe(storageError);
  });
});
