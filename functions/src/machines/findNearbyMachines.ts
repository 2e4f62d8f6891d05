import type { Coordinates } from '@kapsel/domain/geo';
import type { Machine } from '@kapsel/domain/machines';
import {
  getBoundsAround,
  listCells,
  sortByDistance,
} from '@kapsel/domain/mapQuery';
import type { Firestore } from 'firebase-admin/firestore';
import { getMachinesRef } from './machineCollections';

const CANDIDATE_LIMIT = 500;

/** Nearest first. `radiusMeters` may be at most 1,000: a query takes 30 cells. */
export async function findNearbyMachines(
  firestore: Firestore,
  coordinates: Coordinates,
  radiusMeters: number,
): Promise<Machine[]> {
  const bounds = getBoundsAround(coordinates, 2 * radiusMeters);
  const cells = listCells(bounds, 6);
  // An area outside Poland has no cells, and Firestore rejects an empty `in`.
  if (cells.length === 0) {
    return [];
  }
  const snapshot = await getMachinesRef(firestore)
    .where('geohash6', 'in', cells)
    .limit(CANDIDATE_LIMIT)
    .get();
  const candidates = snapshot.docs.map(candidate => candidate.data());
  return sortByDistance(candidates, coordinates, machine => machine)
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .map(({ pin }) => pin);
}
