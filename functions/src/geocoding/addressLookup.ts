import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/cellCache';
import {
  getBoundsAround,
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from './data/cellGrid';
import type { Address } from './gazetteer.types';

export const LOOKUP_RADIUS_METERS = 80;
const MAX_HOUSE_NUMBER_DISTANCE_METERS = 30;
const MAX_UNCONFIRMED_DISTANCE_METERS = 40;

/** What lies around a point for one street. Distances are in metres. */
interface StreetEvidence {
  streetId: number;
  addressIndex: number;
  addressDistance: number;
  lineIndex: number;
  lineDistance: number;
}

function collectEvidence(cell: Cell, center: Coordinates): StreetEvidence[] {
  const { west, south, east, north } = getBoundsAround(
    center,
    LOOKUP_RADIUS_METERS,
  );
  const metersPerDegreeLng = getMetersPerDegreeLng(center.lat);
  const streets: StreetEvidence[] = [];

  for (const index of cell.index.range(west, south, east, north)) {
    const x = (cell.lngs[index]! - center.lng) * metersPerDegreeLng;
    const y = (cell.lats[index]! - center.lat) * METERS_PER_DEGREE_LAT;
    const distance = Math.sqrt(x * x + y * y);
    const streetId = cell.streetIds[index]!;
    let street = streets.find(evidence => evidence.streetId === streetId);
    if (!street) {
      street = {
        streetId,
        addressIndex: -1,
        addressDistance: LOOKUP_RADIUS_METERS,
        lineIndex: -1,
        lineDistance: LOOKUP_RADIUS_METERS,
      };
      streets.push(street);
    }
    const isAddress = cell.houseNumberIds[index] !== 0;
    if (isAddress && distance < street.addressDistance) {
      street.addressIndex = index;
      street.addressDistance = distance;
    } else if (!isAddress && distance < street.lineDistance) {
      street.lineIndex = index;
      street.lineDistance = distance;
    }
  }
  return streets;
}

function getCost(street: StreetEvidence): number {
  return street.addressDistance * (street.lineDistance + 10);
}

function isSupported(street: StreetEvidence): boolean {
  return (
    (street.addressIndex !== -1 && street.lineIndex !== -1) ||
    Math.min(street.addressDistance, street.lineDistance) <=
      MAX_UNCONFIRMED_DISTANCE_METERS
  );
}

/** Returns null where the data supports no street and no house number. */
export function findAddress(cell: Cell, center: Coordinates): Address | null {
  let best: StreetEvidence | undefined;
  for (const street of collectEvidence(cell, center)) {
    if (!best || getCost(street) < getCost(best)) {
      best = street;
    }
  }
  if (!best || !isSupported(best)) {
    return null;
  }
  const index = best.addressIndex === -1 ? best.lineIndex : best.addressIndex;
  const hasHouseNumber =
    best.addressDistance <= MAX_HOUSE_NUMBER_DISTANCE_METERS;
  return {
    street: cell.texts[best.streetId] || null,
    houseNumber: hasHouseNumber
      ? cell.texts[cell.houseNumberIds[index]!]!
      : null,
    locality: cell.texts[cell.localityIds[index]!]!,
  };
}
