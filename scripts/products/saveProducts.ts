import type { ProductInput } from '@kapsel/domain/products';
import type { Firestore } from 'firebase-admin/firestore';
import {
  type SaveOutcome,
  saveVerifiedProducts,
} from '../../functions/src/products/saveVerifiedProducts';
import { type ReportProgress, writeInBatches } from '../shared/writeInBatches';

/** A product takes three writes, which keeps a transaction under 500. */
const BATCH_SIZE = 150;

export async function saveProducts(
  firestore: Firestore,
  products: readonly ProductInput[],
  reportProgress: ReportProgress,
): Promise<Record<SaveOutcome, number>> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  async function saveBatch(batch: ProductInput[]): Promise<void> {
    const outcomes = await firestore.runTransaction(transaction =>
      saveVerifiedProducts(transaction, { firestore, now: Date.now() }, batch),
    );
    for (const outcome of outcomes) {
      counts[outcome] += 1;
    }
  }
  await writeInBatches(products, BATCH_SIZE, saveBatch, reportProgress);
  return counts;
}
