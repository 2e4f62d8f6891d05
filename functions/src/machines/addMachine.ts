import {
  addMachineContract,
  DUPLICATE_RADIUS_METERS,
  type Machine,
  UNVERIFIED_STATUS,
} from '@kapsel/domain/machines';
import { assertActiveProfile } from '../runtime/authorizeCaller';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { findNearbyMachines } from './findNearbyMachines';
import { getMachineFields } from './getMachineFields';
import { getMachineAuthorsRef, getMachinesRef } from './machineCollections';

export const addMachineCallable = defineCallable(
  addMachineContract,
  { access: 'member', dailyQuota: 30 },
  async ({ machineId, form, isDistinct }, context) => {
    const { firestore, caller, now } = context;
    const newMachine: Machine = {
      ...getMachineFields(form, await context.loadGazetteer()),
      ...UNVERIFIED_STATUS,
      id: machineId,
      createdAt: now,
    };

    if (!isDistinct) {
      const nearbyMachines = await findNearbyMachines(
        firestore,
        form.coordinates,
        DUPLICATE_RADIUS_METERS,
      );
      const isRetry = nearbyMachines.some(({ id }) => id === machineId);
      if (nearbyMachines.length > 0 && !isRetry) {
        return { outcome: 'possible_duplicate' as const, nearbyMachines };
      }
    }

    const machineRef = getMachinesRef(firestore).doc(machineId);
    const machine = await firestore.runTransaction(async transaction => {
      const profileRef = getProfileRef(firestore, caller.id);
      assertActiveProfile((await transaction.get(profileRef)).data());
      const existingMachine = (await transaction.get(machineRef)).data();
      if (existingMachine) {
        return existingMachine;
      }
      transaction.create(machineRef, newMachine);
      transaction.set(getMachineAuthorsRef(firestore).doc(machineId), {
        addedBy: caller.id,
      });
      return newMachine;
    });
    return { outcome: 'created' as const, machine };
  },
);
