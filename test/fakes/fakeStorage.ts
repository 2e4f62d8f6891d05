import type { KeyValueStorage } from '../../src/device/storage/storage.types';

export function createFakeStorage() {
  const items = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
  return { ...storage, items };
}
