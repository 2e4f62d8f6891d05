import { isDeepStrictEqual } from 'node:util';
import {
  getCollectorId,
  getDueTime,
  type PackageState,
} from '@kapsel/domain/packages';
import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { getProfileRef } from '../../runtime/collections';
import {
  getHistoryRef,
  getPackageRefs,
  getReservationsRef,
} from './packageRefs';

export interface PackageWrite {
  firestore: Firestore;
  transaction: Transaction;
  /** Null for a new package. */
  stored: PackageState | null;
  /** The write fails unless the package is still at this version. */
  storedVersion: Timestamp | null;
  next: PackageState;
  /** New photo bytes. Without them, the stored photo is kept. */
  jpeg?: Buffer;
}

function writeRecord(write: PackageWrite): void {
  const { firestore, transaction, storedVersion, next } = write;
  const recordRef = getPackageRefs(firestore, next.listing.id).record;
  const record = {
    ...next.record,
    dueAt: getDueTime(next),
    updatedAt: next.listing.updatedAt,
  };
  if (storedVersion) {
    transaction.update(recordRef, record, { lastUpdateTime: storedVersion });
  } else {
    transaction.create(recordRef, record);
  }
}

function writeListingAndDetails(write: PackageWrite): void {
  const { firestore, transaction, stored, next } = write;
  const refs = getPackageRefs(firestore, next.listing.id);
  // Each write to these two is a billed read for every listener.
  if (!isDeepStrictEqual(stored?.listing, next.listing)) {
    transaction.set(refs.listing, next.listing);
  }
  if (!next.details) {
    transaction.delete(refs.details);
  } else if (!isDeepStrictEqual(stored?.details, next.details)) {
    transaction.set(refs.details, next.details);
  }
}

function getPhotoAccess(state: PackageState | null) {
  if (!state?.details?.photoPath) {
    return null;
  }
  const { giverId, collectorId, reservedUntil } = state.details;
  return { giverId, collectorId, reservedUntil };
}

function writePhoto(write: PackageWrite): void {
  const { firestore, transaction, stored, next, jpeg } = write;
  const photoRef = getPackageRefs(firestore, next.listing.id).photo;
  const access = getPhotoAccess(next);
  const hasAccessChanged = !isDeepStrictEqual(getPhotoAccess(stored), access);
  if (access && jpeg) {
    transaction.set(photoRef, { ...access, jpeg });
  } else if (access && hasAccessChanged) {
    transaction.update(photoRef, access);
  } else if (hasAccessChanged) {
    transaction.delete(photoRef);
  }
}

function writeReservationCopy(write: PackageWrite): void {
  const { firestore, transaction, stored, next } = write;
  const { listing, record } = next;
  const storedCollectorId = stored && getCollectorId(stored);
  const collectorId = getCollectorId(next);
  if (storedCollectorId && storedCollectorId !== collectorId) {
    transaction.delete(
      getReservationsRef(firestore, storedCollectorId).doc(listing.id),
    );
  }
  if (collectorId) {
    transaction.set(
      getReservationsRef(firestore, collectorId).doc(listing.id),
      {
        listing,
        returnLogId: record.returnLogId,
      },
    );
  }
}

function writeHistoryEntry(write: PackageWrite): void {
  const { firestore, transaction, stored, next } = write;
  const entry = next.record.lastReservation;
  if (entry && !isDeepStrictEqual(stored?.record.lastReservation, entry)) {
    transaction.set(
      getHistoryRef(firestore, entry.collectorId),
      { entriesById: { [entry.id]: entry } },
      { merge: true },
    );
  }
}

function writePickupCounters(write: PackageWrite): void {
  const { firestore, transaction, stored, next } = write;
  const { giverId, pickedUpAt } = next.listing;
  const collectorId = getCollectorId(next);
  const isNewPickup = pickedUpAt !== null && !stored?.listing.pickedUpAt;
  if (isNewPickup && giverId && collectorId) {
    transaction.update(getProfileRef(firestore, giverId), {
      givenCount: FieldValue.increment(1),
    });
    transaction.update(getProfileRef(firestore, collectorId), {
      collectedCount: FieldValue.increment(1),
    });
  }
}

/** Writes every document that depends on a package, so that none can diverge. */
export function writePackage(write: PackageWrite): void {
  if (!write.jpeg && isDeepStrictEqual(write.stored, write.next)) {
    return;
  }
  writeRecord(write);
  writeListingAndDetails(write);
  writePhoto(write);
  writeReservationCopy(write);
  writeHistoryEntry(write);
  writePickupCounters(write);
}
