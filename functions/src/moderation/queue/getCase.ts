import { DomainError } from '@kapsel/domain/common';
import { type Flag, getCaseId } from '@kapsel/domain/flags';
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

/** A `missing` flag is the collector's, and no third party learns who reserved. */
function getDisclosedFlaggerId({ reason, userId }: Flag): string | null {
  return reason === 'missing' ? null : userId;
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
    const flags = await loadLatestFlags(firestore, caseId);
    const summary = {
      flagCase,
      packageStatus: listing ? getPackageStatus(listing, now) : null,
      isOwnContent: isOwnCase({ flagCase, listing, flags }, caller.id),
    };
    if (summary.isOwnContent) {
      return { ...summary, author: null, flags: [], notes: [] };
    }
    const getAccount = await loadAccounts(firestore, [
      flagCase.authorId,
      ...flags.map(getDisclosedFlaggerId),
    ]);
    const notes = flags
      .filter(flag => flag.userId !== caller.id)
      .flatMap(flag => flag.note || []);
    return {
      ...summary,
      author: getAccount(flagCase.authorId),
      flags: flags.map(flag => ({
        ...flag,
        flagger: getAccount(getDisclosedFlaggerId(flag)),
      })),
      notes: [...new Set(notes)],
    };
  },
);
