import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/cellCache';
import {
  getBoundsAround,
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from './data/cellGrid';

/** A cell's point, in metres east and north of the point being looked up. */
export interface NearbyPoint {
  index: number;
  x: number;
  y: number;
  distance: number;
}

/** What the data holds about one street around the point being looked up. */
export interface StreetEvidence {
  streetId: number;
  addresses: NearbyPoint[];
  nearestAddress: NearbyPoint | null;
  samples: NearbyPoint[];
  nearestSample: NearbyPoint | null;
}

export function collectStreetEvidence(
  cell: Cell,
  center: Coordinates,
  radiusMeters: number,
): StreetEvidence[] {
  const { west, south, east, north } = getBoundsAround(center, radiusMeters);
  const metersPerDegreeLng = getMetersPerDegreeLng(center.lat);
  const { lngs, lats, streetIds, houseNumberIds } = cell;
  const streets: StreetEvidence[] = [];

  for (const index of cell.index.range(west, south, east, north)) {
    const x = (lngs[index]! - center.lng) * metersPerDegreeLng;
    const y = (lats[index]! - center.lat) * METERS_PER_DEGREE_LAT;
    const distance = Math.sqrt(x * x + y * y);
    if (distance > radiusMeters) {
      continue;
    }
    const street = getOrAddStreet(streets, streetIds[index]!);
    const point = { index, x, y, distance };
    if (houseNumberIds[index] === 0) {
      street.nearestSample = getNearer(street.nearestSample, point);
      street.samples.push(point);
    } else {
      street.nearestAddress = getNearer(street.nearestAddress, point);
      street.addresses.push(point);
    }
  }
  return streets;
}

function getOrAddStreet(
  streets: StreetEvidence[],
  streetId: number,
): StreetEvidence {
  for (const street of streets) {
    if (street.streetId === streetId) {
      return street;
    }
  }
  const street = {
    streetId,
    addresses: [],
    nearestAddress: null,
    samples: [],
    nearestSample: null,
  };
  streets.push(street);
  return street;
}

export function getDistanceBetween(
  first: NearbyPoint,
  second: NearbyPoint,
): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function getNearer(
  current: NearbyPoint | null,
  point: NearbyPoint,
): NearbyPoint {
  return current && current.distance <= point.distance ? current : point;
}
