import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/cellCache';
import { getSquareId } from './data/cellGrid';
import type { Address } from './gazetteer.types';
import { getPlotCost } from './plotCost';
import { getStreetCost, HOUSE_RADIUS_METERS } from './streetCost';
import { collectStreetEvidence, type StreetEvidence } from './streetEvidence';

export const LOOKUP_RADIUS_METERS = 150;
const QUICK_LOOKUP_RADIUS_METERS = 45;
/** A quick lookup stands when every other street costs this many times more. */
const DECISIVE_COST_RATIO = 2.5;
const CONTENDER_COST_RATIO = 4;
/** The standard deviation of a phone's position. */
const LOCATION_ERROR_METERS = 9;
const KNOWN_HOUSE_WEIGHT = 0.7;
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

function isStrayAddress({ addresses, samples }: StreetEvidence): boolean {
  return samples.length === 0 && addresses.length === 1;
}

function getKnownHouseScore({ nearestAddress }: StreetEvidence): number {
  const deviation =
    (nearestAddress?.distance ?? Infinity) / LOCATION_ERROR_METERS;
  return KNOWN_HOUSE_WEIGHT * Math.exp(-(deviation ** 2) / 2);
}

/** Chooses between `best` and the candidates that cost about as much. */
function resolveCorner(
  cell: Cell,
  best: Candidate,
  candidates: readonly Candidate[],
): StreetEvidence {
  const contenders = candidates
    .filter(({ cost }) => cost < CONTENDER_COST_RATIO * best.cost)
    .map(({ street }) => street)
    .filter(street => street === best.street || !isStrayAddress(street));
  if (
    contenders.length < 2 ||
    isWithin(best.street.nearestAddress, HOUSE_RADIUS_METERS)
  ) {
    return best.street;
  }
  const streets = candidates.map(({ street }) => street);
  const plotLikelihoods = contenders.map(
    street => 1 / getPlotCost(cell, street, streets, LOOKUP_RADIUS_METERS),
  );
  const total = plotLikelihoods.reduce((sum, likelihood) => sum + likelihood);
  // The point is either a plot that the data lacks or a known house, located imprecisely.
  const scores = contenders.map(
    (street, index) =>
      plotLikelihoods[index]! / total + getKnownHouseScore(street),
  );
  return contenders[scores.indexOf(Math.max(...scores))]!;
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
