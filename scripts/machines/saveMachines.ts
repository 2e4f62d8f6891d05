import { getDistanceMeters } from '@kapsel/domain/geo';
import { DUPLICATE_RADIUS_METERS } from '@kapsel/domain/machines';
import { splitIntoWords } from '@kapsel/domain/geocoding';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { around } from 'geokdbush';
import { getMachinesRef } from '../../functions/src/machines/machineCollections';
import { getMachineRemovalsRef } from '../../functions/src/moderation/moderationCollections';
import { createPointIndex } from '../geodata/indexing/createPointIndex';
import { groupBy } from '../shared/groupBy';
import { type ReportProgress, writeInBatches } from '../shared/writeInBatches';
import { isImportId, type MachinePoint } from './getImportId';
import type { ImportedMachine } from './parseMachine';

const BATCH_SIZE = 500;
/** Store locators and OpenStreetMap often place one supermarket over 100 m apart. */
const SAME_CHAIN_RADIUS_METERS = 150;

type KnownPoint = MachinePoint & { id: string };

async function loadPoints(query: Query<MachinePoint>): Promise<KnownPoint[]> {
  const { docs } = await query.select('name', 'lat', 'lng').get();
  return docs.map(document => ({
    ...(document.data() as MachinePoint),
    id: document.id,
  }));
}

/**
 * Users name a machine freely ("Automat przy Lidlu"), so their pins match on
 * distance alone. Lists name the chain, which tells neighbouring shops apart.
 */
function isSameHost(point: KnownPoint, machine: ImportedMachine): boolean {
  const [pointChain] = splitIntoWords(point.name);
  const [machineChain] = splitIntoWords(machine.name);
  return (
    pointChain === machineChain ||
    (!isImportId(point.id) &&
      getDistanceMeters(point, machine) <= DUPLICATE_RADIUS_METERS)
  );
}

/** Tells whether `points` has a machine under another id, and close to it. */
function createNearbyMatcher(points: KnownPoint[]) {
  const index = createPointIndex(points);
  const radiusKm = SAME_CHAIN_RADIUS_METERS / 1000;
  return (machine: ImportedMachine) =>
    points.length > 0 &&
    around(index, machine.lng, machine.lat, Infinity, radiusKm).some(
      pointIndex => isSameHost(points[pointIndex]!, machine),
    );
}

/** Only creates, so statuses and moderators' corrections are never overwritten. */
export async function saveMachines(
  firestore: Firestore,
  machines: readonly ImportedMachine[],
  reportProgress: ReportProgress,
) {
  const machinesRef = getMachinesRef(firestore);
  const storedPoints = await loadPoints(machinesRef);
  const removedPoints = await loadPoints(getMachineRemovalsRef(firestore));
  const storedIds = new Set(storedPoints.map(point => point.id));
  const removedIds = new Set(removedPoints.map(point => point.id));

  // The file's own rows are distinct points. Leaving them out of the comparison
  // makes a resumed import end like one that was not interrupted.
  const fileIds = new Set(machines.map(machine => machine.id));
  const isFromElsewhere = (point: KnownPoint) => !fileIds.has(point.id);
  const isNearStored = createNearbyMatcher(
    storedPoints.filter(isFromElsewhere),
  );
  const isNearRemoved = createNearbyMatcher(
    removedPoints.filter(isFromElsewhere),
  );

  function getOutcome(machine: ImportedMachine) {
    if (storedIds.has(machine.id)) {
      return 'unchanged';
    }
    if (removedIds.has(machine.id) || isNearRemoved(machine)) {
      return 'removed';
    }
    return isNearStored(machine) ? 'duplicate' : 'created';
  }

  async function createBatch(batch: ImportedMachine[]): Promise<void> {
    const writeBatch = firestore.batch();
    const createdAt = Date.now();
    for (const machine of batch) {
      writeBatch.create(machinesRef.doc(machine.id), { ...machine, createdAt });
    }
    await writeBatch.commit();
  }

  const machinesByOutcome = groupBy(machines, getOutcome);
  const newMachines = machinesByOutcome.get('created') ?? [];
  await writeInBatches(newMachines, BATCH_SIZE, createBatch, reportProgress);
  return {
    created: newMachines.length,
    unchanged: machinesByOutcome.get('unchanged')?.length ?? 0,
    duplicate: machinesByOutcome.get('duplicate')?.length ?? 0,
    removed: machinesByOutcome.get('removed')?.length ?? 0,
  };
}
