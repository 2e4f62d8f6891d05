import { DomainError } from '@kapsel/domain/common';
import type { Machine, MachineReport, Vote } from '@kapsel/domain/machines';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';

/** A report with its author. Users cannot read it: it traces a person's movements. */
export type MachineVote = MachineReport & Vote & Expiring;

export function getMachinesRef(firestore: Firestore) {
  return getCollection<Machine>(firestore, 'machines');
}

export function getMachineAuthorsRef(firestore: Firestore) {
  return getCollection<{ addedBy: string }>(firestore, 'machineAuthors');
}

export function getMachineReportsRef(firestore: Firestore) {
  return getCollection<MachineReport & Expiring>(firestore, 'machineReports');
}

export function getMachineVotesRef(firestore: Firestore) {
  return getCollection<MachineVote>(firestore, 'machineVotes');
}

export async function loadMachine(
  transaction: Transaction,
  firestore: Firestore,
  machineId: string,
): Promise<Machine> {
  const machineRef = getMachinesRef(firestore).doc(machineId);
  const machine = (await transaction.get(machineRef)).data();
  if (!machine) {
    throw new DomainError('not_found', `Machine ${machineId} does not exist.`);
  }
  return machine;
}

const RESOLVED_VOTE_LIMIT = 30;

export async function loadRecentVotes(
  transaction: Transaction,
  firestore: Firestore,
  machineId: string,
): Promise<MachineVote[]> {
  const snapshot = await transaction.get(
    getMachineVotesRef(firestore)
      .where('machineId', '==', machineId)
      .where('hidden', '==', false)
      .orderBy('createdAt', 'desc')
      .limit(RESOLVED_VOTE_LIMIT),
  );
  return snapshot.docs.map(vote => vote.data());
}
