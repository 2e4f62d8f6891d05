import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';
import type { ServerContext } from '../runtime/serverContext';

export type RegistryContext = Pick<ServerContext, 'firestore' | 'now'>;

/**
 * Returns an `updatedAt` later than that of every committed registry change.
 * Devices resume their sync from the last `updatedAt` that they saw, so a slow
 * call that commits with a plain `now` could land behind their cursor.
 * It reads and then writes, so it must follow the transaction's other reads.
 */
export async function allocateUpdatedAt(
  transaction: Transaction,
  { firestore, now }: RegistryContext,
): Promise<number> {
  const clockRef = getCollection<{ updatedAt: number }>(
    firestore,
    'registryState',
  ).doc('clock');
  const clock = (await transaction.get(clockRef)).data();
  const updatedAt = Math.max(now, (clock?.updatedAt ?? 0) + 1);
  transaction.set(clockRef, { updatedAt });
  return updatedAt;
}
