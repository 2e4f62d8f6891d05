import type { Coordinates } from '@kapsel/domain/geo';
import {
  getBoundsAround,
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from './data/cellGrid';
import type { Cell } from './data/gazetteerData.types';
import { visitPoints } from './data/pointRows';
import type { Vector } from './planeGeometry';

/** A cell's point, in metres east and north of the point being looked up. */
export interface NearbyPoint extends Vector {
  index: number;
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
  const bounds = getBoundsAround(center, radiusMeters);
  const metersPerDegreeLng = getMetersPerDegreeLng(center.lat);
  const metersPerDegreeLat = METERS_PER_DEGREE_LAT;
  const { lngs, lats, streetIds, houseNumberIds } = cell;
  const streets: StreetEvidence[] = [];

  visitPoints(cell, bounds, index => {
    const x = (lngs[index]! - center.lng) * metersPerDegreeLng;
    const y = (lats[index]! - center.lat) * metersPerDegreeLat;
    const distance = Math.sqrt(x * x + y * y);
    if (distance > radiusMeters) {
      return;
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
  });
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

export function isWithin(point: NearbyPoint | null, meters: number): boolean {
  return point !== null && point.distance <= meters;
}

export function getNearer(
  current: NearbyPoint | null,
  point: NearbyPoint,
): NearbyPoint {
  return current && current.distance <= point.distance ? current : point;
}
