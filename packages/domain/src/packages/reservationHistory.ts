import { DomainError } from '../common';
import {
  MAX_ACTIVE_RESERVATIONS,
  MAX_RESERVATIONS_WITHOUT_PICKUP,
  MAX_UNCONFIRMED_RESERVATIONS,
  NO_SHOW_WINDOW_MS,
  RESERVATION_DURATION_MS,
  RESERVATION_LIMIT_WINDOW_MS,
} from './limits';

/** A timeout is not stored: it is a `pending` reservation past its deadline. */
export type ReservationOutcome =
  | 'pending'
  | 'cancelled_by_collector'
  | 'cancelled_by_giver'
  | 'reported_missing'
  | 'picked_up'
  | 'confirmed_by_giver';

export interface ReservationEntry {
  id: string;
  packageId: string;
  collectorId: string;
  reservedAt: number;
  outcome: ReservationOutcome;
}

/** One collector's recent reservations. */
export type ReservationHistory = readonly ReservationEntry[];

// A pending reservation counts, because it may still end without a pickup.
const OUTCOMES_WITHOUT_PICKUP: readonly ReservationOutcome[] = [
  'pending',
  'cancelled_by_collector',
  'reported_missing',
];

export function getReservationDeadline(entry: ReservationEntry): number {
  return entry.reservedAt + RESERVATION_DURATION_MS;
}

export function isActiveReservation(entry: ReservationEntry, now: number) {
  return entry.outcome === 'pending' && now < getReservationDeadline(entry);
}

function isInLimitWindow(entry: ReservationEntry, now: number): boolean {
  return now < entry.reservedAt + RESERVATION_LIMIT_WINDOW_MS;
}

function isRecentNoShow(entry: ReservationEntry, now: number): boolean {
  const deadline = getReservationDeadline(entry);
  return (
    entry.outcome === 'pending' &&
    deadline <= now &&
    now < deadline + NO_SHOW_WINDOW_MS
  );
}

export function countRecentNoShows(history: ReservationHistory, now: number) {
  return history.filter(entry => isRecentNoShow(entry, now)).length;
}

/** Drops the entries that no limit and no reliability figure depends on. */
export function pruneHistory(
  history: ReservationHistory,
  now: number,
): ReservationHistory {
  return history.filter(
    entry => isInLimitWindow(entry, now) || isRecentNoShow(entry, now),
  );
}

function assertBelowDailyLimit(entries: ReservationHistory, limit: number) {
  if (entries.length >= limit) {
    const oldestReservedAt = Math.min(
      ...entries.map(entry => entry.reservedAt),
    );
    throw new DomainError(
      'reservation_daily_limit',
      `The collector reached a limit of ${limit} reservations in 24 h.`,
      oldestReservedAt + RESERVATION_LIMIT_WINDOW_MS,
    );
  }
}

/** Each reservation reveals an address, so the daily limits bound harvesting. */
export function assertWithinReservationLimits(
  history: ReservationHistory,
  now: number,
): void {
  const activeEntries = history.filter(entry =>
    isActiveReservation(entry, now),
  );
  if (activeEntries.length >= MAX_ACTIVE_RESERVATIONS) {
    throw new DomainError(
      'reservation_limit',
      `The collector holds ${MAX_ACTIVE_RESERVATIONS} active reservations.`,
    );
  }
  const recentEntries = history.filter(entry => isInLimitWindow(entry, now));
  assertBelowDailyLimit(
    recentEntries.filter(entry =>
      OUTCOMES_WITHOUT_PICKUP.includes(entry.outcome),
    ),
    MAX_RESERVATIONS_WITHOUT_PICKUP,
  );
  assertBelowDailyLimit(
    recentEntries.filter(entry => entry.outcome !== 'confirmed_by_giver'),
    MAX_UNCONFIRMED_RESERVATIONS,
  );
}
