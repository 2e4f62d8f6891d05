import { DomainError } from '@kapsel/domain/common';
import { applyElapsedTime, type PackageState } from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import {
  deliverNotification,
  type OutgoingNotification,
  queueNotification,
} from '../../notifications/outbox';
import { retryOnConflict } from '../../runtime/retryOnConflict';
import type { ServerContext } from '../../runtime/serverContext';
import { listNotifications } from './listNotifications';
import {
  type DocumentReader,
  readPackage,
  type StoredPackage,
} from './readPackage';
import { writePackage } from './writePackage';

const MAX_OPTIMISTIC_ATTEMPTS = 5;
/** Ten parallel calls of one collector can use up most of the SDK's default of 5. */
const MAX_TRANSACTION_ATTEMPTS = 8;

export interface PackageTransaction {
  /** For other documents that must change atomically with the packages. */
  transaction: Transaction;
  /** The package at `context.now`, or null. */
  findPackage(packageId: string): Promise<PackageState | null>;
  /** The package at `context.now`. Rejects with `not_found`. */
  loadPackage(packageId: string): Promise<PackageState>;
  /** Stages `state`, which is written when the callback returns. */
  savePackage(state: PackageState, jpeg?: Buffer): void;
  /** Stages a notification besides those that the saved packages cause. */
  addNotification(notification: OutgoingNotification): void;
}

type PackageUpdate<Result> = (packages: PackageTransaction) => Promise<Result>;

function createNotFoundError(packageId: string): DomainError {
  return new DomainError('not_found', `Package ${packageId} does not exist.`);
}

async function runAttempt<Result>(
  context: ServerContext,
  transaction: Transaction,
  reader: DocumentReader,
  update: PackageUpdate<Result>,
) {
  const { firestore, now } = context;
  const notifications: OutgoingNotification[] = [];
  const storedPackages = new Map<string, StoredPackage | null>();
  const stagedWrites = new Map<string, { next: PackageState; jpeg?: Buffer }>();

  async function findPackage(packageId: string) {
    const stored = await readPackage(firestore, reader, packageId);
    storedPackages.set(packageId, stored);
    return stored && applyElapsedTime(stored.state, now);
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
    addNotification: notification => notifications.push(notification),
  });

  for (const [packageId, { next, jpeg }] of stagedWrites) {
    const { state: stored = null, version: storedVersion = null } =
      storedPackages.get(packageId) ?? {};
    writePackage({ firestore, transaction, stored, storedVersion, next, jpeg });
    notifications.push(...(stored ? listNotifications(stored, next, now) : []));
  }
  for (const notification of notifications) {
    queueNotification(context, transaction, notification);
  }
  return { result, notifications };
}

async function commitAndNotify<Result>(
  context: ServerContext,
  mode: 'locking' | 'optimistic',
  update: PackageUpdate<Result>,
): Promise<Result> {
  const { firestore } = context;
  const { result, notifications } = await firestore.runTransaction(
    transaction => {
      const reader = mode === 'locking' ? transaction : firestore;
      return runAttempt(context, transaction, reader, update);
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
  for (const notification of notifications) {
    await deliverNotification(context, notification);
  }
  return result;
}

/** Runs `update` in a transaction and notifies the parties after the commit. */
export function runPackageTransaction<Result>(
  context: ServerContext,
  update: PackageUpdate<Result>,
): Promise<Result> {
  return commitAndNotify(context, 'locking', update);
}

/**
 * For a package that many callers compete for, where their read locks would
 * block every commit. It reads packages without a lock, and runs `update`
 * again when a saved package has changed in the meantime.
 */
export function runOptimisticPackageTransaction<Result>(
  context: ServerContext,
  update: PackageUpdate<Result>,
): Promise<Result> {
  return retryOnConflict(MAX_OPTIMISTIC_ATTEMPTS, () =>
    commitAndNotify(context, 'optimistic', update),
  );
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
