import { COMPLETION_DELAY_MS, PHOTO_RETENTION_MS } from '../limits';
import { applyChanges, type PackageState } from './packageState';
import { closePackage, releaseReservation } from './statusChanges';

/** When time alone next changes the package, or null if it never will. */
export function getDueTime({ listing, record }: PackageState): number | null {
  if (listing.status === 'open') {
    return listing.availableUntil;
  }
  if (listing.status === 'reserved') {
    return listing.reservedUntil;
  }
  if (listing.status === 'picked_up' && listing.pickedUpAt !== null) {
    return listing.pickedUpAt + COMPLETION_DELAY_MS;
  }
  if (listing.hasPhoto && record.closedAt !== null) {
    return record.closedAt + PHOTO_RETENTION_MS;
  }
  return null;
}

function applyDueChange(state: PackageState, dueAt: number): PackageState {
  switch (state.listing.status) {
    case 'open':
      return closePackage(state, 'expired', dueAt);
    case 'reserved':
      return releaseReservation(state, dueAt);
    case 'picked_up':
      return closePackage(state, 'completed', dueAt);
    default:
      return applyChanges(
        state,
        { listing: { hasPhoto: false }, details: { photoPath: null } },
        dueAt,
      );
  }
}

/**
 * Applies every change that is due at `now`, each dated by its own deadline, so
 * the result does not depend on when or how often the sweep ran.
 */
export function applyElapsedTime(
  state: PackageState,
  now: number,
): PackageState {
  const dueAt = getDueTime(state);
  return dueAt === null || now < dueAt
    ? state
    : applyElapsedTime(applyDueChange(state, dueAt), now);
}
