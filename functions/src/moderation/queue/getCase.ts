import { DomainError } from '@kapsel/domain/common';
import { getCaseId } from '@kapsel/domain/flags';
import { getCaseContract } from '@kapsel/domain/moderation';
import { getPackageStatus } from '@kapsel/domain/packages';
import type { Firestore } from 'firebase-admin/firestore';
import { getFlagCasesRef, getFlagsRef } from '../../flags/flagCollections';
import { getListingsRef } from '../../packages/store/packageRefs';
import { defineCallable } from '../../runtime/defineCallable';
import { loadAccounts } from '../loadAccounts';
import { isOwnCase } from './isOwnCase';

const DISPLAYED_FLAG_LIMIT = 50;

async function loadLatestFlags(firestore: Firestore, caseId: string) {
  const snapshot = await getFlagsRef(firestore)
    .where('caseId', '==', caseId)
    .orderBy('createdAt', 'desc')
    .limit(DISPLAYED_FLAG_LIMIT)
    .get();
  return snapshot.docs.map(flag => flag.data());
}

export const getCaseCallable = defineCallable(
  getCaseContract,
  { access: 'moderator' },
  async ({ target }, { firestore, caller, now }) => {
    const caseId = getCaseId(target);
    const flagCase = (
      await getFlagCasesRef(firestore).doc(caseId).get()
    ).data();
    if (!flagCase) {
      throw new DomainError('not_found', `Case ${caseId} does not exist.`);
    }
    const listing =
      target.type === 'machine_report'
        ? undefined
        : (await getListingsRef(firestore).doc(target.id).get()).data();
    const isOwnContent = isOwnCase(flagCase, listing, caller.id);
    const flags = isOwnContent ? [] : await loadLatestFlags(firestore, caseId);
    const getAccount = await loadAccounts(firestore, [
      flagCase.authorId,
      ...flags.map(flag => flag.userId),
    ]);
    return {
      flagCase,
      author: getAccount(flagCase.authorId),
      packageStatus: listing ? getPackageStatus(listing, now) : null,
      isOwnContent,
      flags: flags.map(flag => ({ ...flag, flagger: getAccount(flag.userId) })),
      notes: [...new Set(flags.flatMap(flag => flag.note || []))],
    };
  },
);
