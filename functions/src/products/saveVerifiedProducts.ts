import type { ProductInput, StoredProduct } from '@kapsel/domain/products';
import type { Transaction } from 'firebase-admin/firestore';
import { allocateUpdatedAt, type RegistryContext } from './allocateUpdatedAt';
import {
  getProductRemovalsRef,
  getProductsRef,
  getProductSuggestionsRef,
  type ProductSource,
} from './productCollections';
import { toStoredProduct } from './toStoredProduct';

export type SaveOutcome = 'created' | 'updated' | 'unchanged';

const COMPARED_FIELDS = ['name', 'material', 'volumeMl', 'deposit'] as const;

export function hasEqualValues(
  first: ProductInput,
  second: ProductInput,
): boolean {
  return COMPARED_FIELDS.every(key => first[key] === second[key]);
}

function getOutcome(
  input: ProductInput,
  stored: StoredProduct | undefined,
): SaveOutcome {
  if (!stored) {
    return 'created';
  }
  return hasEqualValues(input, stored) && stored.verified
    ? 'unchanged'
    : 'updated';
}

/**
 * Saves `inputs` (at least one, with distinct barcodes) as verified and closes
 * their suggestions. Unchanged products are not written, so devices do not
 * download them again. Call it after the transaction's other reads and before
 * its other writes.
 */
export async function saveVerifiedProducts(
  transaction: Transaction,
  context: RegistryContext,
  inputs: readonly ProductInput[],
  source: Exclude<ProductSource, 'community'> = 'moderator',
): Promise<SaveOutcome[]> {
  const { firestore } = context;
  const productsRef = getProductsRef(firestore);
  const snapshots = await transaction.getAll(
    ...inputs.map(({ barcode }) => productsRef.doc(barcode)),
  );
  const outcomes = inputs.map((input, index) =>
    getOutcome(input, snapshots[index]?.data()),
  );
  const changedInputs = inputs.filter(
    (_, index) => outcomes[index] !== 'unchanged',
  );
  if (changedInputs.length === 0) {
    return outcomes;
  }

  const updatedAt = await allocateUpdatedAt(transaction, context);
  for (const input of changedInputs) {
    transaction.set(
      productsRef.doc(input.barcode),
      toStoredProduct(input, source, updatedAt),
    );
    transaction.delete(getProductRemovalsRef(firestore).doc(input.barcode));
    transaction.delete(getProductSuggestionsRef(firestore).doc(input.barcode));
  }
  return outcomes;
}
