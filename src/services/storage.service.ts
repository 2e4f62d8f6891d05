import type { z } from 'zod';
import type { KeyValueStorage } from '../device/storage/storage.types';

const FORMAT_VERSION = 1;
const DEVICE_PREFIX = `v${FORMAT_VERSION}/device/`;
const ACCOUNTS_PREFIX = `v${FORMAT_VERSION}/account/`;

export interface StorageEntry<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export interface ScopedStorage {
  /** Resolves to null when the entry is absent, unreadable or corrupt. */
  read<Value>(entry: StorageEntry<Value>): Promise<Value | null>;
  write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void>;
  remove(entry: StorageEntry<unknown>): Promise<void>;
}

function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
): ScopedStorage {
  return {
    async read({ key, schema }) {
      try {
        const json = await storage.getItem(prefix + key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    write: ({ key }, value) =>
      storage.setItem(prefix + key, JSON.stringify(value)),
    remove: ({ key }) => storage.removeItem(prefix + key),
  };
}

/** Entries that outlast a sign-out. */
export function createDeviceStorage(storage: KeyValueStorage): ScopedStorage {
  return createScopedStorage(storage, DEVICE_PREFIX);
}

/** Entries of one account, removed when it signs out. */
export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): ScopedStorage {
  return createScopedStorage(storage, `${ACCOUNTS_PREFIX}${userId}/`);
}

export async function clearAccountStorage(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(ACCOUNTS_PREFIX))
      .map(key => storage.removeItem(key)),
  );
}
