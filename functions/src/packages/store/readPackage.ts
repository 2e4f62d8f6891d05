import type { PackageState } from '@kapsel/domain/packages';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getPackageRefs } from './packageRefs';

/** The package as stored, without the changes that time has since made due. */
export async function readPackage(
  firestore: Firestore,
  transaction: Transaction,
  packageId: string,
): Promise<PackageState | null> {
  const refs = getPackageRefs(firestore, packageId);
  const [listingSnapshot, detailsSnapshot, recordSnapshot] = await Promise.all([
    transaction.get(refs.listing),
    transaction.get(refs.details),
    transaction.get(refs.record),
  ]);
  const listing = listingSnapshot.data();
  const record = recordSnapshot.data();
  if (!listing || !record) {
    return null;
  }
  return { listing, details: detailsSnapshot.data() ?? null, record };
}
