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

/**
 * The record is read first. Outside a transaction, a change that commits between
 * the two reads then makes `version` stale, and so fails the reader's own write.
 */
export async function readPackage(
  firestore: Firestore,
  reader: DocumentReader,
  packageId: string,
): Promise<StoredPackage | null> {
  const refs = getPackageRefs(firestore, packageId);
  const [record] = await reader.getAll(refs.record);
  const [listing, details] = await reader.getAll(refs.listing, refs.details);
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
