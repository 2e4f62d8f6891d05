import { MATERIALS, type Product } from '@kapsel/domain/products';
import { z } from 'zod';
import type { StorageEntry } from '../storage.service';

/** A prime, so that sequential barcodes spread evenly. */
export const SHARD_COUNT = 61;

/** Name, material, volumeMl, deposit and verified. A tuple is half an object's size. */
const rowSchema = z.tuple([
  z.string(),
  z.enum(MATERIALS),
  z.number(),
  z.number(),
  z.boolean(),
]);

type Row = z.infer<typeof rowSchema>;

const shardSchema = z.object({
  /** False when the shard may lack products from before the sync cursors. */
  isIntact: z.boolean(),
  rows: z.record(z.string(), rowSchema),
});

export type Shard = z.infer<typeof shardSchema>;

export function getShardIndex(barcode: string): number {
  return Number(barcode) % SHARD_COUNT;
}

export function getShardEntry(shardIndex: number): StorageEntry<Shard> {
  return { key: `products/shard/${shardIndex}`, schema: shardSchema };
}

export function toRow(product: Product): Row {
  const { name, material, volumeMl, deposit, verified } = product;
  return [name, material, volumeMl, deposit, verified];
}

export function toProduct(barcode: string, row: Row): Product {
  const [name, material, volumeMl, deposit, verified] = row;
  return { barcode, name, material, volumeMl, deposit, verified };
}
