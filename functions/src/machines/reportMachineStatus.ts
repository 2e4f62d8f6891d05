import { DAY_MS, DomainError } from '@kapsel/domain/common';
import {
  type MachineCooldown,
  REPORT_COOLDOWN_MS,
  reportMachineStatusContract,
  resolveReports,
} from '@kapsel/domain/machines';
import { readActiveCaller } from '../profile/readActiveCaller';
import {
  createExpiry,
  type Expiring,
  getCollection,
  getProfileRef,
} from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import {
  getMachineReportsRef,
  getMachinesRef,
  getMachineVotesRef,
  loadMachine,
  loadRecentVotes,
} from './machineCollections';

const REPORT_RETENTION_MS = 30 * DAY_MS;

export const reportMachineStatusCallable = defineCallable(
  reportMachineStatusContract,
  { access: 'member', dailyQuota: 100 },
  ({ reportId, machineId, status }, context) => {
    const { firestore, caller, now } = context;
    const profileRef = getProfileRef(firestore, caller.id);
    const voteRef = getMachineVotesRef(firestore).doc(reportId);
    const cooldownRef = getCollection<MachineCooldown & Expiring>(
      profileRef,
      'machineCooldowns',
    ).doc(machineId);

    return firestore.runTransaction(async transaction => {
      await readActiveCaller(context, transaction);
      const machine = await loadMachine(transaction, firestore, machineId);
      if ((await transaction.get(voteRef)).exists) {
        return { machine };
      }
      const cooldown = (await transaction.get(cooldownRef)).data();
      if (cooldown && now < cooldown.nextReportAt) {
        throw new DomainError(
          'report_too_soon',
          `The caller reported machine ${machineId} within the cooldown.`,
          cooldown.nextReportAt,
        );
      }
      const votes = await loadRecentVotes(transaction, firestore, machineId);

      const report = {
        id: reportId,
        machineId,
        status,
        hidden: false,
        createdAt: now,
        ...createExpiry(now + REPORT_RETENTION_MS),
      };
      const vote = { ...report, userId: caller.id };
      const resolvedStatus = resolveReports([vote, ...votes]);
      const nextReportAt = now + REPORT_COOLDOWN_MS;
      transaction.set(getMachineReportsRef(firestore).doc(reportId), report);
      transaction.set(voteRef, vote);
      transaction.set(cooldownRef, {
        nextReportAt,
        ...createExpiry(nextReportAt),
      });
      transaction.update(
        getMachinesRef(firestore).doc(machineId),
        resolvedStatus,
      );
      return { machine: { ...machine, ...resolvedStatus } };
    });
  },
);
