import { COMPLETION_DELAY_MS } from './limits';
import type { PackageListing, PackageStatus } from './packageListing';

type PackageTimes = Pick<
  PackageListing,
  'status' | 'availableUntil' | 'reservedUntil' | 'pickedUpAt'
>;

/** The status at `now`, whether or not the sweep has persisted it yet. */
export function getPackageStatus(
  listing: PackageTimes,
  now: number,
): PackageStatus {
  const { status, availableUntil, reservedUntil, pickedUpAt } = listing;
  if (status === 'open' || (status === 'reserved' && now >= reservedUntil)) {
    return now < availableUntil ? 'open' : 'expired';
  }
  if (status === 'picked_up' && pickedUpAt !== null) {
    return now < pickedUpAt + COMPLETION_DELAY_MS ? 'picked_up' : 'completed';
  }
  return status;
}

export function isReservable(listing: PackageListing, now: number): boolean {
  return !listing.hidden && getPackageStatus(listing, now) === 'open';
}
