import { DomainError } from '@kapsel/domain/common';
import { getDepositValue, sumCounts } from '@kapsel/domain/containers';
import { completeByReturn } from '@kapsel/domain/packages';
import { logReturnContract, type ReturnLog } from '@kapsel/domain/returns';
import { loadMachine } from '../machines/machineCollections';
import { runPackageTransaction } from '../packages/store/packageTransaction';
import { readActiveCaller } from '../profile/readActiveCaller';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { getReturnLogsRef } from './returnLogsRef';

export const logReturnCallable = defineCallable(
  logReturnContract,
  { access: 'member', dailyQuota: 50 },
  ({ returnLogId, machineId, packageIds, counts }, context) => {
    const { firestore, caller, now } = context;
    const profileRef = getProfileRef(firestore, caller.id);
    const returnLogRef = getReturnLogsRef(firestore).doc(returnLogId);

    return runPackageTransaction(context, async packages => {
      const { transaction } = packages;
      const profile = await readActiveCaller(context, transaction);
      const existingLog = (await transaction.get(returnLogRef)).data();
      if (existingLog?.userId === caller.id) {
        return existingLog;
      }
      if (existingLog) {
        throw new DomainError(
          'permission_denied',
          `returnLogId ${returnLogId} belongs to another user.`,
        );
      }
      const machine =
        machineId === null
          ? null
          : await loadMachine(transaction, firestore, machineId);
      const states = await Promise.all(packageIds.map(packages.loadPackage));
      for (const state of states) {
        packages.savePackage(
          completeByReturn(state, caller.id, returnLogId, now),
        );
      }

      const returnLog: ReturnLog = {
        id: returnLogId,
        userId: caller.id,
        machineId,
        machineName: machine?.name ?? null,
        packageIds,
        counts,
        value: getDepositValue(counts),
        createdAt: now,
      };
      transaction.create(returnLogRef, returnLog);
      transaction.update(profileRef, {
        returnedValue: profile.returnedValue + returnLog.value,
        returnedCounts: sumCounts([profile.returnedCounts, counts]),
      });
      return returnLog;
    });
  },
);
