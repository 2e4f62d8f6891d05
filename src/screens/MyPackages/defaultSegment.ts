import { getPackageStatus } from '@kapsel/domain/packages';
import type { MyPackage } from '../../store/myPackages.types';

/** Reservations come first until they are returned, and for a user who only collects. */
export function getDefaultSegment(
  posted: readonly MyPackage[],
  reserved: readonly MyPackage[],
  now: number,
): 'posted' | 'reserved' {
  const hasUnfinishedPickup = reserved.some(({ listing }) =>
    ['reserved', 'picked_up'].includes(getPackageStatus(listing, now)),
  );
  const isOnlyCollector = reserved.length > 0 && posted.length === 0;
  return hasUnfinishedPickup || isOnlyCollector ? 'reserved' : 'posted';
}
