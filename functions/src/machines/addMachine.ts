import { HOUR_MS } from '@kapsel/domain/common';
import {
  addMachineContract,
  DUPLICATE_RADIUS_METERS,
  type Machine,
  UNVERIFIED_STATUS,
} from '@kapsel/domain/machines';
import { readActiveCaller } from '../profile/readActiveCaller';
import { defineCallable } from '../runtime/defineCallable';
import { findNearbyMachines } from './findNearbyMachines';
import { getMachineFields } from './getMachineFields';
import { getMachineAuthorsRef, getMachinesRef } from './machineCollections';

const CORRECTION_WINDOW_MS = HOUR_MS;

/** A retry after a timeout may carry a corrected form. */
function isCorrectable({ status, createdAt }: Machine, now: number): boolean {
  return status === 'unverified' && now - createdAt < CORRECTION_WINDOW_MS;
}

export const addMachineCallable = defineCallable(
  addMachineContract,
  { access: 'member', dailyQuota: 30 },
  async ({ machineId, form, isDistinct }, context) => {
    const { firestore, caller, now } = context;
    const fields = getMachineFields(form, await context.loadGazetteer());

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
    const authorRef = getMachineAuthorsRef(firestore).doc(machineId);
    const machine = await firestore.runTransaction(async transaction => {
      await readActiveCaller(context, transaction);
      const existingMachine = (await transaction.get(machineRef)).data();
      if (existingMachine) {
        const authorId = (await transaction.get(authorRef)).data()?.addedBy;
        if (authorId !== caller.id || !isCorrectable(existingMachine, now)) {
          return existingMachine;
        }
      }
      const savedMachine: Machine = {
        ...fields,
        ...UNVERIFIED_STATUS,
        id: machineId,
        createdAt: existingMachine?.createdAt ?? now,
      };
      transaction.set(machineRef, savedMachine);
      transaction.set(authorRef, { addedBy: caller.id });
      return savedMachine;
    });
    return { outcome: 'created' as const, machine };
  },
);
