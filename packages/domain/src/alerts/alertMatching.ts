import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { SERVICE_TIME_ZONE } from '../common';
import { getDistanceMeters } from '../geo';
import { getBoundsAround, listCells, padBounds } from '../mapQuery';
import {
  getFuzzedCoordinates,
  isWithinHours,
  type PackageListing,
} from '../packages';
import type { AlertSettings } from './alertSubscription';

// The bounds and the distance use slightly different models of the Earth.
const BOUNDS_PADDING_RATIO = 0.01;

/** The precision-6 geohash cells in which a matching package can lie. */
export function listAlertCells({
  center,
  radiusMeters,
}: AlertSettings): string[] {
  const bounds = getBoundsAround(center, 2 * radiusMeters);
  return listCells(padBounds(bounds, BOUNDS_PADDING_RATIO), 6);
}

export function isInQuietHours(
  quietHours: AlertSettings['quietHours'],
  now: number,
): boolean {
  return quietHours !== null && isWithinHours(quietHours, now);
}

/** The Polish calendar day to which the daily cap applies. */
export function getAlertDay(now: number): string {
  return format(new TZDate(now, SERVICE_TIME_ZONE), 'yyyy-MM-dd');
}

/** Uses the public point, so that alerts reveal nothing about the exact one. */
export function matchesAlert(
  { center, radiusMeters, minValue, quietHours }: AlertSettings,
  listing: PackageListing,
  now: number,
): boolean {
  return (
    listing.estValue >= minValue &&
    getDistanceMeters(center, getFuzzedCoordinates(listing)) <= radiusMeters &&
    !isInQuietHours(quietHours, now)
  );
}
