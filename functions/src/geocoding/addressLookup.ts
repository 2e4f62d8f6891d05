import type { Coordinates } from '@kapsel/domain/geo';
import { chooseContender, listContenders } from './cornerLookup';
import { getSquareId } from './data/cellGrid';
import type { Cell } from './data/gazetteerData.types';
import type { Address } from './gazetteer.types';
import {
  listAdjacentCandidates,
  listAllCandidates,
  type Candidate,
} from './streetCandidates';
import {
  isWithin,
  type NearbyPoint,
  type StreetEvidence,
} from './streetEvidence';

/** A street is unambiguous when every other street costs this many times more. */
const DECISIVE_COST_RATIO = 3;
const MAX_HOUSE_NUMBER_DISTANCE_METERS = 30;
const MAX_SPARSE_ADDRESS_DISTANCE_METERS = 40;
const MAX_SPARSE_LINE_DISTANCE_METERS = 25;

function findDecisiveStreet([
  best,
  secondBest,
]: readonly Candidate[]): StreetEvidence | null {
  return best &&
    (secondBest?.cost ?? Infinity) > DECISIVE_COST_RATIO * best.cost
    ? best.street
    : null;
}

/** The true street may be missing from sparse data, so a guess is not enough. */
function chooseInSparseSquare(
  candidates: readonly Candidate[],
): StreetEvidence | null {
  const street = findDecisiveStreet(candidates);
  const isClose =
    street !== null &&
    (isWithin(street.nearestAddress, MAX_SPARSE_ADDRESS_DISTANCE_METERS) ||
      isWithin(street.nearestSample, MAX_SPARSE_LINE_DISTANCE_METERS));
  return isClose ? street : null;
}

function findStreet(
  cell: Cell,
  center: Coordinates,
  adjacentCandidates: readonly Candidate[],
): StreetEvidence | null {
  // Most points are next to the houses of one street, and need no wider search.
  const street = findDecisiveStreet(adjacentCandidates);
  if (
    street &&
    isWithin(street.nearestAddress, MAX_HOUSE_NUMBER_DISTANCE_METERS)
  ) {
    return street;
  }
  const candidates = listAllCandidates(cell, center, adjacentCandidates);
  if (!cell.denseSquareIds.has(getSquareId(center))) {
    return chooseInSparseSquare(candidates);
  }
  const contenders = listContenders(cell, center, candidates);
  return chooseContender(contenders) ?? candidates[0]?.street ?? null;
}

function getLocality(cell: Cell, point: NearbyPoint): string {
  return cell.texts[cell.localityIds[point.index]!]!;
}

function createAddress(cell: Cell, street: StreetEvidence): Address {
  const point = street.nearestAddress ?? street.nearestSample!;
  const houseNumber = cell.texts[cell.houseNumberIds[point.index]!] || null;
  return {
    street: cell.texts[street.streetId] || null,
    houseNumber: isWithin(point, MAX_HOUSE_NUMBER_DISTANCE_METERS)
      ? houseNumber
      : null,
    locality: getLocality(cell, point),
  };
}

/** Returns null where the data supports no street and has no address nearby. */
export function findAddress(cell: Cell, center: Coordinates): Address | null {
  const adjacentCandidates = listAdjacentCandidates(cell, center);
  const street = findStreet(cell, center, adjacentCandidates);
  if (street) {
    return createAddress(cell, street);
  }
  // An adjacent address still gives the locality, without a search of the borders.
  const [adjacentAddress] = adjacentCandidates.flatMap(
    candidate => candidate.street.nearestAddress ?? [],
  );
  return adjacentAddress
    ? {
        street: null,
        houseNumber: null,
        locality: getLocality(cell, adjacentAddress),
      }
    : null;
}
