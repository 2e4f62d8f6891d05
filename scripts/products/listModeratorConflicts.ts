import type { ProductInput } from '@kapsel/domain/products';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  getProductRemovalsRef,
  getProductsRef,
} from '../../functions/src/products/productCollections';
import { hasEqualValues } from '../../functions/src/products/saveVerifiedProducts';

/** The `products` that a moderator has removed, or saved with other values. */
export async function listModeratorConflicts(
  transaction: Transaction,
  firestore: Firestore,
  products: readonly ProductInput[],
): Promise<ProductInput[]> {
  const storedProducts = await transaction.getAll(
    ...products.map(({ barcode }) => getProductsRef(firestore).doc(barcode)),
  );
  const removals = await transaction.getAll(
    ...products.map(({ barcode }) =>
      getProductRemovalsRef(firestore).doc(barcode),
    ),
  );
  return products.filter((product, index) => {
    const stored = storedProducts[index]?.data();
    const isEdited =
      stored?.source === 'moderator' && !hasEqualValues(product, stored);
    return isEdited || removals[index]?.exists;
  });
}
