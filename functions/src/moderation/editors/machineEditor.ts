import { isDeepStrictEqual } from 'node:util';
import { getDistanceMeters } from '@kapsel/domain/geo';
import { DUPLICATE_RADIUS_METERS, type Machine } from '@kapsel/domain/machines';
import {
  findMachinesContract,
  MACHINE_SEARCH_RADIUS_METERS,
  removeMachineContract,
  saveMachineContract,
} from '@kapsel/domain/moderation';
import { findNearbyMachines } from '../../machines/findNearbyMachines';
import { getMachineFields } from '../../machines/getMachineFields';
import {
  getMachineAuthorsRef,
  getMachinesRef,
  loadMachine,
} from '../../machines/machineCollections';
import { defineCallable } from '../../runtime/defineCallable';
import { logAction } from '../actionLog';
import { getMachineRemovalsRef } from '../moderationCollections';

function getMachineLabel({ name, address }: Machine): string {
  return `${name} (${address})`;
}

export const findMachinesCallable = defineCallable(
  findMachinesContract,
  { access: 'moderator' },
  async ({ coordinates }, { firestore }) => {
    const machines = await findNearbyMachines(
      firestore,
      coordinates,
      MACHINE_SEARCH_RADIUS_METERS,
    );
    return {
      machines: machines.map(machine => ({
        machine,
        distanceMeters: getDistanceMeters(coordinates, machine),
        isPossibleDuplicate: machines.some(
          other =>
            other !== machine &&
            getDistanceMeters(other, machine) <= DUPLICATE_RADIUS_METERS,
        ),
      })),
    };
  },
);

export const saveMachineCallable = defineCallable(
  saveMachineContract,
  { access: 'moderator' },
  async ({ machineId, form }, context) => {
    const { firestore } = context;
    const fields = getMachineFields(form, await context.loadGazetteer());
    await firestore.runTransaction(async transaction => {
      const machine = await loadMachine(transaction, firestore, machineId);
      const correctedMachine = { ...machine, ...fields };
      if (isDeepStrictEqual(machine, correctedMachine)) {
        return;
      }
      transaction.update(getMachinesRef(firestore).doc(machineId), fields);
      logAction(context, transaction, {
        kind: 'machine_edited',
        targetId: machineId,
        label: getMachineLabel(correctedMachine),
      });
    });
    return {};
  },
);

export const removeMachineCallable = defineCallable(
  removeMachineContract,
  { access: 'moderator' },
  async ({ machineId }, context) => {
    const { firestore, now } = context;
    const machineRef = getMachinesRef(firestore).doc(machineId);
    const authorRef = getMachineAuthorsRef(firestore).doc(machineId);
    await firestore.runTransaction(async transaction => {
      const machine = (await transaction.get(machineRef)).data();
      if (!machine) {
        return;
      }
      const author = (await transaction.get(authorRef)).data();
      transaction.delete(machineRef);
      transaction.delete(authorRef);
      transaction.set(getMachineRemovalsRef(firestore).doc(machineId), {
        name: machine.name,
        lat: machine.lat,
        lng: machine.lng,
        removedAt: now,
      });
      logAction(context, transaction, {
        kind: 'machine_removed',
        targetId: machineId,
        subjectId: author?.addedBy ?? null,
        label: getMachineLabel(machine),
      });
    });
    return {};
  },
);
