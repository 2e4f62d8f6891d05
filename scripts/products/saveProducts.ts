import type { ProductInput } from '@kapsel/domain/products';
import type { Firestore } from 'firebase-admin/firestore';
import { saveVerifiedProducts } from '../../functions/src/products/saveVerifiedProducts';
import { type ReportProgress, writeInBatches } from '../shared/writeInBatches';
import { listModeratorConflicts } from './listModeratorConflicts';

/** A product takes three writes, which keeps a transaction under 500. */
const BATCH_SIZE = 150;

interface SaveOptions {
  overridesModerators: boolean;
  reportProgress: ReportProgress;
}

function saveBatch(
  firestore: Firestore,
  batch: ProductInput[],
  overridesModerators: boolean,
) {
  return firestore.runTransaction(async transaction => {
    const conflicts = overridesModerators
      ? []
      : await listModeratorConflicts(transaction, firestore, batch);
    const inputs = batch.filter(product => !conflicts.includes(product));
    const context = { firestore, now: Date.now() };
    const outcomes =
      inputs.length > 0
        ? await saveVerifiedProducts(transaction, context, inputs, 'import')
        : [];
    return { outcomes, conflicts };
  });
}

/** `keptBarcodes` are the products for which a moderator's decision took precedence. */
export async function saveProducts(
  firestore: Firestore,
  products: readonly ProductInput[],
  { overridesModerators, reportProgress }: SaveOptions,
) {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const keptBarcodes: string[] = [];

  async function saveAndCount(batch: ProductInput[]): Promise<void> {
    const { outcomes, conflicts } = await saveBatch(
      firestore,
      batch,
      overridesModerators,
    );
    for (const outcome of outcomes) {
      counts[outcome] += 1;
    }
    keptBarcodes.push(...conflicts.map(({ barcode }) => barcode));
  }

  await writeInBatches(products, BATCH_SIZE, saveAndCount, reportProgress);
  return { counts, keptBarcodes };
}
