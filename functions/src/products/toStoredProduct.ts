import {
  getSearchName,
  type ProductInput,
  type StoredProduct,
} from '@kapsel/domain/products';

/** Copies only the public fields, since `input` may be a suggestion. */
export function toStoredProduct(
  { barcode, name, material, volumeMl, deposit }: ProductInput,
  state: Pick<StoredProduct, 'verified' | 'updatedAt'>,
): StoredProduct {
  const searchName = getSearchName(name);
  return { barcode, name, material, volumeMl, deposit, searchName, ...state };
}
