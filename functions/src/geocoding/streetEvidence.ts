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
  nearestSample: NearbyPoint | null;
  /** With `nearestSample`, it gives the direction of the street. */
  secondSample: NearbyPoint | null;
}

export function collectStreetEvidence(
  cell: Cell,
  center: Coordinates,
  radiusMeters: number,
): StreetEvidence[] {
  const { west, south, east, north } = getBoundsAround(center, radiusMeters);
  const metersPerDegreeLng = getMetersPerDegreeLng(center.lat);
  const streets: StreetEvidence[] = [];

  for (const index of cell.index.range(west, south, east, north)) {
    const x = (cell.lngs[index]! - center.lng) * metersPerDegreeLng;
    const y = (cell.lats[index]! - center.lat) * METERS_PER_DEGREE_LAT;
    const distance = Math.sqrt(x * x + y * y);
    if (distance > radiusMeters) {
      continue;
    }
    const street = getOrAddStreet(streets, cell.streetIds[index]!);
    const point = { index, x, y, distance };
    if (cell.houseNumberIds[index] === 0) {
      addSample(street, point);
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
    nearestSample: null,
    secondSample: null,
  };
  streets.push(street);
  return street;
}

function addSample(street: StreetEvidence, sample: NearbyPoint): void {
  const { nearestSample, secondSample } = street;
  if (nearestSample && nearestSample.distance <= sample.distance) {
    street.secondSample = getNearer(secondSample, sample);
  } else {
    street.secondSample = nearestSample;
    street.nearestSample = sample;
  }
}

function getNearer(
  current: NearbyPoint | null,
  point: NearbyPoint,
): NearbyPoint {
  return current && current.distance <= point.distance ? current : point;
}
