import type { Coordinates } from '@kapsel/domain/geo';
import { DUPLICATE_RADIUS_METERS, type Machine } from '@kapsel/domain/machines';
import {
  getBoundsAround,
  listCells,
  sortByDistance,
} from '@kapsel/domain/mapQuery';
import type { Firestore } from 'firebase-admin/firestore';
import { getMachinesRef } from './machineCollections';

const CANDIDATE_LIMIT = 200;

/** The machines that could be the one at `coordinates`, nearest first. */
export async function findNearbyMachines(
  firestore: Firestore,
  coordinates: Coordinates,
): Promise<Machine[]> {
  const bounds = getBoundsAround(coordinates, 2 * DUPLICATE_RADIUS_METERS);
  const snapshot = await getMachinesRef(firestore)
    .where('geohash6', 'in', listCells(bounds, 6))
    .limit(CANDIDATE_LIMIT)
    .get();
  const candidates = snapshot.docs.map(candidate => candidate.data());
  return sortByDistance(candidates, coordinates, machine => machine)
    .filter(({ distanceMeters }) => distanceMeters <= DUPLICATE_RADIUS_METERS)
    .map(({ pin }) => pin);
}
