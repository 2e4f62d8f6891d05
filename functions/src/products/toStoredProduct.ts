import { getSearchName, type ProductInput } from '@kapsel/domain/products';
import type { ProductDocument, ProductSource } from './productCollections';

/** Copies only the public fields, since `input` may be a suggestion. */
export function toStoredProduct(
  { barcode, name, material, volumeMl, deposit }: ProductInput,
  source: ProductSource,
  updatedAt: number,
): ProductDocument {
  return {
    barcode,
    name,
    material,
    volumeMl,
    deposit,
    searchName: getSearchName(name),
    verified: source !== 'community',
    source,
    updatedAt,
  };
}
