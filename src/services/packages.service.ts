import {
  type PackageDetails,
  packageDetailsSchema,
  type PackageListing,
  packageListingSchema,
  type Reservation,
  reservationSchema,
} from '@kapsel/domain/packages';
import {
  Bytes,
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

const photoSchema = z.object({
  jpeg: z.custom<Bytes>(value => value instanceof Bytes),
});

export function subscribeToListing(
  { firestore }: Backend,
  packageId: string,
  observer: Observer<PackageListing | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'packages', packageId),
    packageListingSchema,
    observer,
  );
}

export function subscribeToPostedListings(
  { firestore }: Backend,
  userId: string,
  maxCount: number,
  observer: Observer<PackageListing[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'packages'),
      where('giverId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    packageListingSchema,
    observer,
  );
}

export function subscribeToReservations(
  { firestore }: Backend,
  userId: string,
  maxCount: number,
  observer: Observer<Reservation[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'users', userId, 'reservations'),
      orderBy('listing.reservedAt', 'desc'),
      limit(maxCount),
    ),
    reservationSchema,
    observer,
  );
}

/** A single read, because the rules do not recheck an open listener as time passes. */
export async function getPackageDetails(
  { firestore }: Backend,
  packageId: string,
): Promise<PackageDetails> {
  const snapshot = await getDocFromServer(
    doc(firestore, 'packages', packageId, 'private', 'details'),
  );
  return packageDetailsSchema.parse(snapshot.data());
}

export async function getPhotoBase64(
  { firestore }: Backend,
  photoPath: string,
): Promise<string> {
  const snapshot = await getDocFromServer(doc(firestore, photoPath));
  return photoSchema.parse(snapshot.data()).jpeg.toBase64();
}
