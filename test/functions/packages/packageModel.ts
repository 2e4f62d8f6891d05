import { HOUR_MS } from '@kapsel/domain/common';

// The specification's rules, written without the domain package, so that the
// model-based test compares two independent implementations.

export interface ModelPackage {
  id: string;
  giverId: string;
  status: string;
  hidden: boolean;
  availableUntil: number;
  collectorId: string | null;
  /** The end of the reservation, or the automatic completion. */
  deadline: number;
}

export type ModelAction =
  | 'reservePackage'
  | 'cancelReservation'
  | 'reportMissing'
  | 'markPickedUp'
  | 'confirmHandover'
  | 'cancelPackage'
  | 'editPackage';

export function advanceModel(item: ModelPackage, now: number): void {
  if (item.status === 'reserved' && now >= item.deadline) {
    Object.assign(item, { status: 'open', collectorId: null });
  }
  if (item.status === 'open' && now >= item.availableUntil) {
    item.status = 'expired';
  }
  if (item.status === 'picked_up' && now >= item.deadline) {
    item.status = 'completed';
  }
}

export function countReservations(items: ModelPackage[], userId: string) {
  return items.filter(
    item => item.status === 'reserved' && item.collectorId === userId,
  ).length;
}

export function canReadDetails(item: ModelPackage, userId: string): boolean {
  return (
    item.giverId === userId ||
    (item.collectorId === userId && item.status !== 'completed')
  );
}

/** The changes that `action` makes, or null when it must change nothing. */
export function getExpectedChanges(
  items: ModelPackage[],
  item: ModelPackage,
  action: ModelAction,
  userId: string,
  now: number,
): Partial<ModelPackage> | null {
  const isGiver = item.giverId === userId;
  const isOpen = item.status === 'open';
  const isReserved = item.status === 'reserved';
  const isHolder = isReserved && item.collectorId === userId;
  const pickup = { status: 'picked_up', deadline: now + 72 * HOUR_MS };
  switch (action) {
    case 'reservePackage':
      return isOpen &&
        !isGiver &&
        !item.hidden &&
        countReservations(items, userId) < 3
        ? {
            status: 'reserved',
            collectorId: userId,
            deadline: now + 3 * HOUR_MS,
          }
        : null;
    case 'cancelReservation':
    case 'reportMissing':
      return isHolder ? { status: 'open', collectorId: null } : null;
    case 'markPickedUp':
      return isHolder ? pickup : null;
    case 'confirmHandover':
      return isGiver && isReserved ? pickup : null;
    case 'cancelPackage':
      return isGiver && (isOpen || isReserved)
        ? { status: 'cancelled', collectorId: null }
        : null;
    case 'editPackage':
      return isGiver && isOpen ? { availableUntil: now + 48 * HOUR_MS } : null;
  }
}
