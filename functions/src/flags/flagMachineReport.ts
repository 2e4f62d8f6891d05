import { DomainError } from '@kapsel/domain/common';
import type { FlagForm } from '@kapsel/domain/flags';
import type { Transaction } from 'firebase-admin/firestore';
import {
  getMachineReportsRef,
  getMachineVotesRef,
  loadMachine,
} from '../machines/machineCollections';
import type { CallContext } from '../runtime/defineCallable';
import { addFlag } from './addFlag';

/** Returns false when the caller has flagged the report before. */
export async function flagMachineReport(
  context: CallContext,
  transaction: Transaction,
  reportId: string,
  form: FlagForm,
): Promise<boolean> {
  const { firestore, caller } = context;
  const reportRef = getMachineReportsRef(firestore).doc(reportId);
  const report = (await transaction.get(reportRef)).data();
  if (!report || report.hidden) {
    throw new DomainError('not_found', `Report ${reportId} is not visible.`);
  }
  const voteRef = getMachineVotesRef(firestore).doc(reportId);
  const authorId = (await transaction.get(voteRef)).data()?.userId ?? null;
  if (authorId === caller.id) {
    throw new DomainError('own_content', 'The caller is the reporter.');
  }
  const machine = await loadMachine(transaction, firestore, report.machineId);

  const flagCase = await addFlag(context, transaction, {
    ...form,
    content: {
      type: 'machine_report',
      id: reportId,
      machineId: machine.id,
      machineName: machine.name,
      machineAddress: machine.address,
      status: report.status,
      createdAt: report.createdAt,
    },
    authorId,
    note: null,
    noteAuthorId: null,
  });
  return flagCase !== null;
}
