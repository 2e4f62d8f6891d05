import type { Product } from '@kapsel/domain/products';
import { z } from 'zod';
import type { KeyValueStorage } from '../../device/storage/storage.types';
import { createTaskQueue } from '../../libs/utils/taskQueue.utils';
import { createDeviceStorage } from '../storage.service';
import {
  getShardEntry,
  getShardIndex,
  type Shard,
  SHARD_COUNT,
  toProduct,
  toRow,
} from './productShards';

const cursorSchema = z.object({ updatedAt: z.number(), barcode: z.string() });

export type SyncCursor = z.infer<typeof cursorSchema>;
export type SyncStream = 'products' | 'removals';

export interface ProductChange {
  barcode: string;
  /** Null removes the product. */
  product: Product | null;
}

function getCursorEntry(stream: SyncStream) {
  return { key: `products/cursor/${stream}`, schema: cursorSchema };
}

function groupByShard(changes: ProductChange[]) {
  const changesByShard = new Map<number, ProductChange[]>();
  for (const change of changes) {
    const shardIndex = getShardIndex(change.barcode);
    const shardChanges = changesByShard.get(shardIndex) ?? [];
    shardChanges.push(change);
    changesByShard.set(shardIndex, shardChanges);
  }
  return changesByShard;
}

function createProductCache(keyValueStorage: KeyValueStorage) {
  const storage = createDeviceStorage(keyValueStorage);
  // Lookups and the sync both rewrite whole shards.
  const enqueueTask = createTaskQueue();

  async function readShard(shardIndex: number): Promise<Shard> {
    const shard = await storage.read(getShardEntry(shardIndex));
    return shard ?? { isIntact: false, rows: {} };
  }

  async function updateShard(shardIndex: number, changes: ProductChange[]) {
    const shard = await readShard(shardIndex);
    for (const { barcode, product } of changes) {
      if (product) {
        shard.rows[barcode] = toRow(product);
      } else {
        delete shard.rows[barcode];
      }
    }
    await storage.write(getShardEntry(shardIndex), shard);
  }

  async function repairShard(shardIndex: number) {
    const { isIntact, rows } = await readShard(shardIndex);
    if (!isIntact) {
      await storage.remove(getCursorEntry('products'));
      await storage.write(getShardEntry(shardIndex), { isIntact: true, rows });
    }
  }

  return {
    async getProduct(barcode: string): Promise<Product | null> {
      const row = (await readShard(getShardIndex(barcode))).rows[barcode];
      return row ? toProduct(barcode, row) : null;
    },

    async applyChanges(changes: ProductChange[]): Promise<void> {
      for (const [shardIndex, shardChanges] of groupByShard(changes)) {
        await enqueueTask(() => updateShard(shardIndex, shardChanges));
      }
    },

    /** Rewinds the product cursor when a shard is absent or corrupt. */
    async repairShards(): Promise<void> {
      for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
        await enqueueTask(() => repairShard(shardIndex));
      }
    },

    readCursor: (stream: SyncStream) => storage.read(getCursorEntry(stream)),

    writeCursor: (stream: SyncStream, cursor: SyncCursor) =>
      storage.write(getCursorEntry(stream), cursor),
  };
}

export type ProductCache = ReturnType<typeof createProductCache>;

const cacheByStorage = new WeakMap<KeyValueStorage, ProductCache>();

/** One cache per storage, so that all writers share its queue. */
export function getProductCache(storage: KeyValueStorage): ProductCache {
  const cache = cacheByStorage.get(storage) ?? createProductCache(storage);
  cacheByStorage.set(storage, cache);
  return cache;
}
