import {
  addFlagToCase,
  type Flag,
  type FlagCase,
  type FlagForm,
  type FlaggedContent,
  getCaseId,
} from '@kapsel/domain/flags';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../runtime/defineCallable';
import { getFlagCasesRef, getFlagsRef } from './flagCollections';

interface NewFlag extends FlagForm, Pick<Flag, 'note' | 'noteAuthorId'> {
  content: FlaggedContent;
  authorId: string | null;
}

/**
 * Adds the caller's flag and returns the updated case, or null when the caller
 * has flagged the target before. Every flag of a target writes its case, which
 * serialises concurrent flags. Call it after the transaction's other reads.
 */
export async function addFlag(
  { firestore, caller, now }: CallContext,
  transaction: Transaction,
  { content, authorId, ...fields }: NewFlag,
): Promise<FlagCase | null> {
  const caseId = getCaseId(content);
  const caseRef = getFlagCasesRef(firestore).doc(caseId);
  const storedCase = (await transaction.get(caseRef)).data();
  const earlierFlags = await transaction.get(
    getFlagsRef(firestore)
      .where('caseId', '==', caseId)
      .where('userId', '==', caller.id)
      .limit(1),
  );
  if (!earlierFlags.empty) {
    return null;
  }

  const flagRef = getFlagsRef(firestore).doc();
  transaction.create(flagRef, {
    ...fields,
    id: flagRef.id,
    caseId,
    targetType: content.type === 'pickup' ? 'package' : content.type,
    targetId: content.id,
    userId: caller.id,
    resolved: false,
    createdAt: now,
  });
  const { reason } = fields;
  const flagCase = addFlagToCase(
    storedCase,
    { content, authorId, reason },
    now,
  );
  transaction.set(caseRef, flagCase);
  return flagCase;
}
