import { DomainError } from '@kapsel/domain/common';
import {
  type ActionKind,
  listActionsContract,
  type LoggedAction,
  MODERATION_RETENTION_MS,
} from '@kapsel/domain/moderation';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createExpiry } from '../runtime/collections';
import { type CallContext, defineCallable } from '../runtime/defineCallable';
import { loadAccounts } from './loadAccounts';
import { getModerationLogRef, type LogEntry } from './moderationCollections';
import { readPage } from './readPage';

export type ModeratorContext = CallContext<'moderator'>;

type NewLogEntry = Pick<LogEntry, 'kind'> &
  Partial<Pick<LogEntry, 'id' | 'targetId' | 'subjectId' | 'label' | 'reason'>>;

/** Records an action in the transaction that performs it. */
export function logAction(
  { firestore, caller, now }: ModeratorContext,
  transaction: Transaction,
  entry: NewLogEntry,
): void {
  const logRef = getModerationLogRef(firestore);
  const entryRef = entry.id ? logRef.doc(entry.id) : logRef.doc();
  transaction.set(entryRef, {
    targetId: null,
    subjectId: null,
    label: null,
    reason: null,
    ...entry,
    id: entryRef.id,
    moderatorId: caller.id,
    createdAt: now,
    ...createExpiry(now + MODERATION_RETENTION_MS),
  });
}

/**
 * For an item that is already decided: passes when the caller is retrying the
 * decision logged as `entryId`, and rejects with `already_resolved` otherwise.
 */
export async function assertOwnDecision(
  { firestore, caller }: ModeratorContext,
  transaction: Transaction,
  entryId: string,
  kind: ActionKind,
): Promise<void> {
  const entryRef = getModerationLogRef(firestore).doc(entryId);
  const entry = (await transaction.get(entryRef)).data();
  if (entry?.moderatorId !== caller.id || entry.kind !== kind) {
    throw new DomainError('already_resolved', `${entryId} is already decided.`);
  }
}

export async function toLoggedActions(
  firestore: Firestore,
  entries: readonly LogEntry[],
): Promise<LoggedAction[]> {
  const getAccount = await loadAccounts(
    firestore,
    entries.flatMap(entry => [entry.moderatorId, entry.subjectId]),
  );
  return entries.map(entry => ({
    ...entry,
    moderator: getAccount(entry.moderatorId),
    subject: getAccount(entry.subjectId),
  }));
}

export const listActionsCallable = defineCallable(
  listActionsContract,
  { access: 'moderator' },
  async ({ cursor }, { firestore }) => {
    const logRef = getModerationLogRef(firestore);
    const page = await readPage(logRef, 'createdAt', 'desc', cursor);
    return { ...page, items: await toLoggedActions(firestore, page.items) };
  },
);
