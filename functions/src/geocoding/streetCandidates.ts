import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/gazetteerData.types';
import { getStreetCost } from './streetCost';
import { collectStreetEvidence, type StreetEvidence } from './streetEvidence';

export const LOOKUP_RADIUS_METERS = 200;
const BUILT_UP_RADIUS_METERS = 80;
const ADJACENT_RADIUS_METERS = 45;
/** An area is built up when it has this many addresses within `ADJACENT_RADIUS_METERS`. */
const MIN_BUILT_UP_ADDRESS_COUNT = 5;

export interface Candidate {
  street: StreetEvidence;
  cost: number;
}

/** The streets within `radiusMeters` of `center`, lowest cost first. */
function listCandidates(
  cell: Cell,
  center: Coordinates,
  radiusMeters: number,
): Candidate[] {
  return collectStreetEvidence(cell, center, radiusMeters)
    .map(street => ({ street, cost: getStreetCost(street, radiusMeters) }))
    .sort((first, second) => first.cost - second.cost);
}

export function listAdjacentCandidates(
  cell: Cell,
  center: Coordinates,
): Candidate[] {
  return listCandidates(cell, center, ADJACENT_RADIUS_METERS);
}

/** Searches less far in a built-up area, where distant points are many and add little. */
export function listAllCandidates(
  cell: Cell,
  center: Coordinates,
  adjacentCandidates: readonly Candidate[],
): Candidate[] {
  const addressCount = adjacentCandidates.reduce(
    (count, { street }) => count + street.addresses.length,
    0,
  );
  const isBuiltUp = addressCount >= MIN_BUILT_UP_ADDRESS_COUNT;
  const radius = isBuiltUp ? BUILT_UP_RADIUS_METERS : LOOKUP_RADIUS_METERS;
  return listCandidates(cell, center, radius);
}
