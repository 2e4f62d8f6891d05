import { cancelPackage } from './giverTransitions';
import { applyChanges, hasStatus, type PackageState } from './packageState';

/** Hiding keeps the status, so an existing reservation may finish. */
export function setPackageHidden(
  state: PackageState,
  hidden: boolean,
  now: number,
): PackageState {
  return state.listing.hidden === hidden
    ? state
    : applyChanges(state, { listing: { hidden } }, now);
}

/** Cancels the package if it is still on offer, and drops its private part. */
export function anonymizeGiver(
  state: PackageState,
  giverId: string,
  now: number,
): PackageState {
  const endedState = hasStatus(state, 'open', 'reserved')
    ? cancelPackage(state, giverId, 'reserved', now)
    : state;
  return applyChanges(
    { ...endedState, details: null },
    {
      listing: { giverId: null, hasPhoto: false },
      record: { lastPostAttempt: null },
    },
    now,
  );
}

/** Removes the latest collector, whose reservation must have ended. */
export function anonymizeCollector(
  state: PackageState,
  now: number,
): PackageState {
  return applyChanges(
    state,
    {
      details: {
        collectorId: null,
        collector: null,
        formerCollectorName: null,
        reservationId: null,
        lastReservationId: null,
        reservedUntil: 0,
      },
      record: { lastReservation: null, returnLogId: null },
    },
    now,
  );
}
