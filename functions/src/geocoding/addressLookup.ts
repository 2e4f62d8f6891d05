import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/cellCache';
import { getSquareId } from './data/cellGrid';
import type { Address } from './gazetteer.types';
import { getPlotCost } from './plotCost';
import { getStreetCost } from './streetCost';
import { collectStreetEvidence, type StreetEvidence } from './streetEvidence';

export const LOOKUP_RADIUS_METERS = 150;
const QUICK_LOOKUP_RADIUS_METERS = 45;
/** A quick lookup stands when every other street costs this many times more. */
const DECISIVE_COST_RATIO = 2.5;
const CONTENDER_COST_RATIO = 4;
/** Nearer than this to a known house, the point is on its plot, not on a missing one. */
const PLOT_RADIUS_METERS = 8;
const MAX_HOUSE_NUMBER_DISTANCE_METERS = 30;
const MAX_SPARSE_ADDRESS_DISTANCE_METERS = 40;
const MAX_SPARSE_LINE_DISTANCE_METERS = 25;

interface Candidate {
  street: StreetEvidence;
  cost: number;
}

function listCandidates(
  cell: Cell,
  center: Coordinates,
  radiusMeters: number,
): Candidate[] {
  return collectStreetEvidence(cell, center, radiusMeters).map(street => ({
    street,
    cost: getStreetCost(street, radiusMeters),
  }));
}

function findCheapest(candidates: readonly Candidate[]): Candidate | null {
  let cheapest: Candidate | null = null;
  for (const candidate of candidates) {
    if (!cheapest || candidate.cost < cheapest.cost) {
      cheapest = candidate;
    }
  }
  return cheapest;
}

function isDecisive(
  best: Candidate,
  candidates: readonly Candidate[],
): boolean {
  return candidates.every(
    other => other === best || other.cost > DECISIVE_COST_RATIO * best.cost,
  );
}

function isWithin(point: { distance: number } | null, meters: number): boolean {
  return point !== null && point.distance <= meters;
}

/** Lets the house numbering decide between `best` and the candidates that cost about as much. */
function resolveCorner(
  cell: Cell,
  best: Candidate,
  candidates: readonly Candidate[],
): StreetEvidence {
  // A stray address without a centre line makes no corner.
  const contenders = candidates.filter(
    ({ street, cost }) =>
      street === best.street ||
      (street.nearestSample && cost < CONTENDER_COST_RATIO * best.cost),
  );
  if (
    contenders.length < 2 ||
    isWithin(best.street.nearestAddress, PLOT_RADIUS_METERS)
  ) {
    return best.street;
  }
  const costs = contenders.map(({ street }) =>
    getPlotCost(cell, street, LOOKUP_RADIUS_METERS),
  );
  return contenders[costs.indexOf(Math.min(...costs))]!.street;
}

function findStreet(cell: Cell, center: Coordinates): StreetEvidence | null {
  const nearby = listCandidates(cell, center, QUICK_LOOKUP_RADIUS_METERS);
  const quick = findCheapest(nearby);
  if (
    quick &&
    isDecisive(quick, nearby) &&
    isWithin(quick.street.nearestAddress, MAX_HOUSE_NUMBER_DISTANCE_METERS)
  ) {
    return quick.street;
  }
  const candidates = listCandidates(cell, center, LOOKUP_RADIUS_METERS);
  const best = findCheapest(candidates);
  if (!best) {
    return null;
  }
  if (cell.denseSquareIds.has(getSquareId(center))) {
    return resolveCorner(cell, best, candidates);
  }
  // The true street may be missing from sparse data, so a guess is not enough.
  const isClose =
    isWithin(best.street.nearestAddress, MAX_SPARSE_ADDRESS_DISTANCE_METERS) ||
    isWithin(best.street.nearestSample, MAX_SPARSE_LINE_DISTANCE_METERS);
  return isClose && isDecisive(best, candidates) ? best.street : null;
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
