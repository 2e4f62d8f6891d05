import type { Coordinates } from '@kapsel/domain/geo';
import type {
  PackageAccess,
  PackageDetails,
  PackageListing,
  PackageRecord,
  Reservation,
  ReservationEntry,
} from '@kapsel/domain/packages';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getProfileRef } from '../../runtime/collections';

export interface PhotoDocument extends PackageAccess {
  jpeg: Buffer;
}

export interface RecordDocument extends PackageRecord {
  /** The sweep reads only the packages whose `dueAt` has passed. */
  dueAt: number | null;
  /** Firestore keeps the update time of a document that is rewritten unchanged. */
  updatedAt: number;
}

export interface HistoryDocument {
  entriesById: Record<string, ReservationEntry>;
}

export interface PublicPointsDocument {
  /** Most recently used first. */
  points: Coordinates[];
}

export function getListingsRef(firestore: Firestore) {
  return getCollection<PackageListing>(firestore, 'packages');
}

export function getRecordsRef(firestore: Firestore) {
  return getCollection<RecordDocument>(firestore, 'packageRecords');
}

export function getPackageRefs(firestore: Firestore, packageId: string) {
  const listing = getListingsRef(firestore).doc(packageId);
  return {
    listing,
    details: getCollection<PackageDetails>(listing, 'private').doc('details'),
    photo: getCollection<PhotoDocument>(listing, 'private').doc('photo'),
    record: getRecordsRef(firestore).doc(packageId),
  };
}

export function getReservationsRef(firestore: Firestore, collectorId: string) {
  const profileRef = getProfileRef(firestore, collectorId);
  return getCollection<Reservation>(profileRef, 'reservations');
}

export function getHistoryRef(firestore: Firestore, collectorId: string) {
  const profileRef = getProfileRef(firestore, collectorId);
  return getCollection<HistoryDocument>(profileRef, 'serverState').doc(
    'reservationHistory',
  );
}

export function getPublicPointsRef(firestore: Firestore, giverId: string) {
  const profileRef = getProfileRef(firestore, giverId);
  return getCollection<PublicPointsDocument>(profileRef, 'serverState').doc(
    'publicPoints',
  );
}
