// Replaces AsyncStorage in unit tests.

/** The raw keys and values. */
export const storedItems = new Map<string, string>();

export const fakeAsyncStorage = {
  getAllKeys: async (): Promise<string[]> => [...storedItems.keys()],
  getItem: async (key: string): Promise<string | null> => storedItems.get(key) ?? null,
  multiGet: async (keys: readonly string[]): Promise<[string, string | null][]> =>
    keys.map((key) => [key, storedItems.get(key) ?? null]),
  async setItem(key: string, value: string): Promise<void> {
    storedItems.set(key, value);
  },
  async removeItem(key: string): Promise<void> {
    storedItems.delete(key);
  },
};
