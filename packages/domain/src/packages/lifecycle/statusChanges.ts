import { COMPLETION_DELAY_MS } from '../limits';
import type { ReservationOutcome } from '../reservationHistory';
import { applyChanges, type PackageState } from './packageState';

// The steps that transitions are composed of. They check no precondition.

const NO_COLLECTOR_ACCESS = { collectorId: null, reservedUntil: 0 };

export function setOutcome(
  state: PackageState,
  outcome: ReservationOutcome,
): PackageState {
  const { lastReservation } = state.record;
  return {
    ...state,
    record: {
      ...state.record,
      lastReservation: lastReservation && { ...lastReservation, outcome },
    },
  };
}

export function closePackage(
  state: PackageState,
  status: 'cancelled' | 'expired' | 'completed',
  closedAt: number,
): PackageState {
  const completedAt = status === 'completed' ? closedAt : null;
  return applyChanges(
    state,
    {
      listing: { status, completedAt },
      details: NO_COLLECTOR_ACCESS,
      record: { closedAt },
    },
    closedAt,
  );
}

/** Reopens the package, or expires it when `availableUntil` has passed. */
export function releaseReservation(
  state: PackageState,
  releasedAt: number,
): PackageState {
  const openState = applyChanges(
    state,
    {
      listing: { status: 'open', reservedAt: null, reservedUntil: 0 },
      details: {
        ...NO_COLLECTOR_ACCESS,
        collector: null,
        formerCollectorName: state.details?.collector?.displayName ?? null,
        reservationId: null,
      },
    },
    releasedAt,
  );
  return releasedAt < state.listing.availableUntil
    ? openState
    : closePackage(openState, 'expired', releasedAt);
}

export function recordPickup(state: PackageState, now: number): PackageState {
  return applyChanges(
    state,
    {
      listing: {
        status: 'picked_up',
        pickedUpAt: now,
        reservedUntil: 0,
        missingReportedAt: null,
      },
      details: { reservedUntil: now + COMPLETION_DELAY_MS },
    },
    now,
  );
}
