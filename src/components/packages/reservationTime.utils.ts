import { MINUTE_MS } from '@kapsel/domain/common';
import {
  type PackageListing,
  RESERVATION_DURATION_MS,
} from '@kapsel/domain/packages';
import type { Tone } from '../../libs/theme';

const URGENT_TIME_LEFT_MS = 30 * MINUTE_MS;

/** Capped, because `now` can be older than a new reservation. */
export function getTimeLeftMs(listing: PackageListing, now: number): number {
  return Math.min(listing.reservedUntil - now, RESERVATION_DURATION_MS);
}

export function getTimeLeftTone(timeLeftMs: number): Tone {
  return timeLeftMs <= URGENT_TIME_LEFT_MS ? 'error' : 'accent';
}
