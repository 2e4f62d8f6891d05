import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/cellCache';
import { getSquareId } from './data/cellGrid';
import type { Address } from './gazetteer.types';
import { getStreetCost } from './streetCost';
import { collectStreetEvidence, type StreetEvidence } from './streetEvidence';

export const LOOKUP_RADIUS_METERS = 150;
const QUICK_LOOKUP_RADIUS_METERS = 45;
/** A quick lookup stands when every other street costs this many times more. */
const DECISIVE_COST_RATIO = 2.5;
const MAX_HOUSE_NUMBER_DISTANCE_METERS = 30;
const MAX_SPARSE_ADDRESS_DISTANCE_METERS = 40;
const MAX_SPARSE_LINE_DISTANCE_METERS = 25;

function findLikeliestStreet(
  cell: Cell,
  center: Coordinates,
  radiusMeters: number,
) {
  let street: StreetEvidence | null = null;
  let lowestCost = Infinity;
  let nextLowestCost = Infinity;
  for (const candidate of collectStreetEvidence(cell, center, radiusMeters)) {
    const cost = getStreetCost(candidate, radiusMeters);
    nextLowestCost = Math.min(nextLowestCost, Math.max(cost, lowestCost));
    if (cost < lowestCost) {
      street = candidate;
      lowestCost = cost;
    }
  }
  return {
    street,
    isDecisive: nextLowestCost > DECISIVE_COST_RATIO * lowestCost,
  };
}

function isWithin(point: { distance: number } | null, meters: number): boolean {
  return point !== null && point.distance <= meters;
}

function findStreet(cell: Cell, center: Coordinates): StreetEvidence | null {
  const quick = findLikeliestStreet(cell, center, QUICK_LOOKUP_RADIUS_METERS);
  if (
    quick.street &&
    quick.isDecisive &&
    isWithin(quick.street.nearestAddress, MAX_HOUSE_NUMBER_DISTANCE_METERS)
  ) {
    return quick.street;
  }
  const { street, isDecisive } = findLikeliestStreet(
    cell,
    center,
    LOOKUP_RADIUS_METERS,
  );
  if (!street || cell.denseSquareIds.has(getSquareId(center))) {
    return street;
  }
  // The true street may be missing from sparse data, so a guess is not enough.
  const isClose =
    isWithin(street.nearestAddress, MAX_SPARSE_ADDRESS_DISTANCE_METERS) ||
    isWithin(street.nearestSample, MAX_SPARSE_LINE_DISTANCE_METERS);
  return isClose && isDecisive ? street : null;
}

/** Returns null where the data supports no street and no house number. */
export function findAddress(cell: Cell, center: Coordinates): Address | null {
  const street = findStreet(cell, center);
  const point = street?.nearestAddress ?? street?.nearestSample;
  if (!street || !point) {
    return null;
  }
  const houseNumber = cell.texts[cell.houseNumberIds[point.index]!] || null;
  return {
    street: cell.texts[street.streetId] || null,
    houseNumber: isWithin(point, MAX_HOUSE_NUMBER_DISTANCE_METERS)
      ? houseNumber
      : null,
    locality: cell.texts[cell.localityIds[point.index]!]!,
  };
}
