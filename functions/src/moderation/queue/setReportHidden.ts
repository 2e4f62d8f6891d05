import { resolveReports } from '@kapsel/domain/machines';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  getMachineReportsRef,
  getMachinesRef,
  getMachineVotesRef,
  loadRecentVotes,
} from '../../machines/machineCollections';

/**
 * Hides or restores a report and recomputes its machine's status. The report
 * may have expired, and the machine may have been removed. Call it after the
 * transaction's other reads.
 */
export async function setReportHidden(
  transaction: Transaction,
  firestore: Firestore,
  { id, machineId }: { id: string; machineId: string },
  hidden: boolean,
): Promise<void> {
  const report = await transaction.get(getMachineReportsRef(firestore).doc(id));
  const vote = await transaction.get(getMachineVotesRef(firestore).doc(id));
  const machine = await transaction.get(
    getMachinesRef(firestore).doc(machineId),
  );
  const recentVotes = await loadRecentVotes(transaction, firestore, machineId);

  if (report.exists) {
    transaction.update(report.ref, { hidden });
  }
  const changedVote = vote.data();
  if (!changedVote || changedVote.hidden === hidden) {
    return;
  }
  transaction.update(vote.ref, { hidden });
  if (machine.exists) {
    const visibleVotes = hidden
      ? recentVotes.filter(recentVote => recentVote.id !== id)
      : [...recentVotes, changedVote];
    transaction.update(machine.ref, resolveReports(visibleVotes));
  }
}
