import { DomainError } from '@kapsel/domain/common';
import {
  applyElapsedTime,
  getPackageEvents,
  type PackageState,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../runtime/serverContext';
import { notifyParties, type PackageNotice } from './notifyParties';
import { readPackage } from './readPackage';
import { writePackage } from './writePackage';

export interface PackageTransaction {
  /** For other documents that must change atomically with the packages. */
  transaction: Transaction;
  /** The package at `context.now`, or null. */
  findPackage(packageId: string): Promise<PackageState | null>;
  /** The package at `context.now`. Rejects with `not_found`. */
  loadPackage(packageId: string): Promise<PackageState>;
  /** Stages `state`, which is written when the callback returns. */
  savePackage(state: PackageState, jpeg?: Buffer): void;
}

export function createNotFoundError(packageId: string): DomainError {
  return new DomainError('not_found', `Package ${packageId} does not exist.`);
}

function getNotices(
  stored: PackageState,
  next: PackageState,
  now: number,
): PackageNotice[] {
  const current = applyElapsedTime(stored, now);
  return [
    ...getPackageEvents(stored, current),
    ...getPackageEvents(current, next),
  ].map(event => ({ event, listing: next.listing }));
}

async function runAttempt<Result>(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  update: (packages: PackageTransaction) => Promise<Result>,
) {
  const storedStates = new Map<string, PackageState | null>();
  const stagedWrites = new Map<string, { next: PackageState; jpeg?: Buffer }>();

  async function findPackage(packageId: string) {
    const stored = await readPackage(firestore, transaction, packageId);
    storedStates.set(packageId, stored);
    return stored && applyElapsedTime(stored, now);
  }

  const result = await update({
    transaction,
    findPackage,
    async loadPackage(packageId) {
      const state = await findPackage(packageId);
      if (!state) {
        throw createNotFoundError(packageId);
      }
      return state;
    },
    savePackage(next, jpeg) {
      stagedWrites.set(next.listing.id, { next, jpeg });
    },
  });

  const notices: PackageNotice[] = [];
  for (const [packageId, { next, jpeg }] of stagedWrites) {
    const stored = storedStates.get(packageId) ?? null;
    writePackage({ firestore, transaction, stored, next, jpeg });
    notices.push(...(stored ? getNotices(stored, next, now) : []));
  }
  return { result, notices };
}

/**
 * The only way to change a package. It runs `update` in a Firestore
 * transaction and notifies the parties after the commit.
 */
export async function runPackageTransaction<Result>(
  context: ServerContext,
  update: (packages: PackageTransaction) => Promise<Result>,
): Promise<Result> {
  const { result, notices } = await context.firestore.runTransaction(
    transaction => runAttempt(context, transaction, update),
  );
  await notifyParties(context, notices);
  return result;
}

/** Applies one transition to one package, on the server's own authority. */
export function updatePackage(
  context: ServerContext,
  packageId: string,
  transition: (state: PackageState) => PackageState,
): Promise<PackageState> {
  return runPackageTransaction(context, async packages => {
    const next = transition(await packages.loadPackage(packageId));
    packages.savePackage(next);
    return next;
  });
}
