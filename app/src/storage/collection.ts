import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Increment it only together with a migration of every earlier version. */
const FORMAT_VERSION = 1;

/** Values of one type, each under its own key. Methods reject if the device's storage fails. */
export interface Collection<Value> {
  listIds(): Promise<string[]>;
  /** Null if the value is absent or invalid. */
  read(id: string): Promise<Value | null>;
  /** Invalid values are counted and left in storage. */
  readAll(): Promise<{ values: Value[]; unreadableCount: number }>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createCollection<Value>(name: string, schema: z.ZodType<Value>): Collection<Value> {
  const keyPrefix = `corridor:${name}:`;
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });

  function decodeValue(json: string | null): Value | null {
    try {
      return json === null ? null : envelopeSchema.parse(JSON.parse(json)).data;
    } catch {
      return null;
    }
  }

  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    listIds: async () => (await listKeys()).map((key) => key.slice(keyPrefix.length)),

    read: async (id) => decodeValue(await AsyncStorage.getItem(keyPrefix + id)),

    async readAll() {
      const keys = await listKeys();
      const entries = await AsyncStorage.multiGet(keys);
      const values = entries.flatMap(([, json]) => decodeValue(json) ?? []);
      return { values, unreadableCount: keys.length - values.length };
    },

    async write(id, value) {
      const envelope = envelopeSchema.parse({ version: FORMAT_VERSION, data: value });
      await AsyncStorage.setItem(keyPrefix + id, JSON.stringify(envelope));
    },

    remove: (id) => AsyncStorage.removeItem(keyPrefix + id),
  };
}

/** A single value. */
export interface Entry<Value> {
  /** Null if the value is absent, invalid or unreadable, so that the app can start without it. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

export function createEntry<Value>(name: string, schema: z.ZodType<Value>): Entry<Value> {
  const collection = createCollection('app', schema);
  return {
    read: () => collection.read(name).catch(() => null),
    write: (value) => collection.write(name, value),
  };
}
