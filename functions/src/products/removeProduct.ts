import type { StoredProduct } from '@kapsel/domain/products';
import type { Transaction } from 'firebase-admin/firestore';
import { allocateUpdatedAt, type RegistryContext } from './allocateUpdatedAt';
import {
  getProductRemovalsRef,
  getProductsRef,
  getProductSuggestionsRef,
} from './productCollections';

/**
 * Removes a product and its suggestion, and returns the product, or null when
 * there was none. A verified product leaves a tombstone for the devices that
 * hold it. Call it after the transaction's other reads and before its other writes.
 */
export async function removeProduct(
  transaction: Transaction,
  context: RegistryContext,
  barcode: string,
): Promise<StoredProduct | null> {
  const { firestore } = context;
  const productRef = getProductsRef(firestore).doc(barcode);
  const product = (await transaction.get(productRef)).data();
  if (product?.verified) {
    const updatedAt = await allocateUpdatedAt(transaction, context);
    transaction.set(getProductRemovalsRef(firestore).doc(barcode), {
      barcode,
      updatedAt,
    });
  }
  transaction.delete(productRef);
  transaction.delete(getProductSuggestionsRef(firestore).doc(barcode));
  return product ?? null;
}
