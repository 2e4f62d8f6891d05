import type { NotificationKind, PushPayload } from '../../notifications';
import type { ReservationOutcome } from '../reservationHistory';
import { hasStatus, type PackageState } from './packageState';

type Role = PushPayload['recipientRole'];

/** Something that one party of a package is notified of. */
export interface PackageEvent {
  kind: NotificationKind;
  recipientId: string;
  recipientRole: Role;
  /** Distinguishes the events of one kind and one package. */
  occurrenceKey: string;
}

const EVENT_BY_OUTCOME: Record<
  ReservationOutcome,
  { kind: NotificationKind; roles: Role[] }
> = {
  pending: { kind: 'reservation_timed_out', roles: ['giver', 'collector'] },
  cancelled_by_collector: { kind: 'reservation_cancelled', roles: ['giver'] },
  cancelled_by_giver: { kind: 'package_cancelled', roles: ['collector'] },
  reported_missing: { kind: 'package_missing', roles: ['giver'] },
  picked_up: { kind: 'package_picked_up', roles: ['giver'] },
  confirmed_by_giver: { kind: 'package_picked_up', roles: ['collector'] },
};

/** The events of one transition, or of one `applyElapsedTime`. */
export function getPackageEvents(
  before: PackageState,
  after: PackageState,
): PackageEvent[] {
  const { listing } = after;
  const reservation = after.record.lastReservation;
  const events: PackageEvent[] = [];

  function addEvent(kind: NotificationKind, role: Role, occurrenceKey = '') {
    const recipientId =
      role === 'giver' ? listing.giverId : reservation?.collectorId;
    if (recipientId) {
      events.push({ kind, recipientId, recipientRole: role, occurrenceKey });
    }
  }

  const wasReserved = hasStatus(before, 'reserved');
  const isReserved = hasStatus(after, 'reserved');
  if (reservation && !wasReserved && isReserved) {
    addEvent('package_reserved', 'giver', reservation.id);
  }
  if (reservation && wasReserved && !isReserved) {
    const { kind, roles } = EVENT_BY_OUTCOME[reservation.outcome];
    roles.forEach(role => addEvent(kind, role, reservation.id));
  }
  if (!hasStatus(before, 'expired') && hasStatus(after, 'expired')) {
    addEvent('package_expired', 'giver');
  }
  if (!before.listing.hidden && listing.hidden) {
    addEvent('package_hidden', 'giver', String(listing.updatedAt));
  }
  return events;
}
