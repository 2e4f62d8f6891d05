import type { PackageState } from '@kapsel/domain/packages';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { getPackageRefs } from './packageRefs';

/** Firestore itself, or a transaction, which also locks what it reads. */
export type DocumentReader = Pick<Firestore, 'getAll'>;

export interface StoredPackage {
  /** Without the changes that time has since made due. */
  state: PackageState;
  /** The update time of the record, which every change of a package writes. */
  version: Timestamp;
}

/** One `getAll` gives a consistent snapshot, even outside a transaction. */
export async function readPackage(
  firestore: Firestore,
  reader: DocumentReader,
  packageId: string,
): Promise<StoredPackage | null> {
  const refs = getPackageRefs(firestore, packageId);
  const [listing, details, record] = await reader.getAll(
    refs.listing,
    refs.details,
    refs.record,
  );
  if (!listing?.exists || !record?.updateTime) {
    return null;
  }
  const state = {
    listing: listing.data(),
    details: details?.data() ?? null,
    record: record.data(),
  } as PackageState;
  return { state, version: record.updateTime };
}
