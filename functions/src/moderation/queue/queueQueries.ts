import {
  getQueueCountsContract,
  listCasesContract,
} from '@kapsel/domain/moderation';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getFlagCasesRef } from '../../flags/flagCollections';
import { getProductSuggestionsRef } from '../../products/productCollections';
import { defineCallable } from '../../runtime/defineCallable';
import { getSuspendedProfilesQuery } from '../accounts/accountQueries';
import { readPage } from '../readPage';

/** A range condition excludes null. */
function getCasesQuery(firestore: Firestore, field: 'queuedAt' | 'hiddenAt') {
  return getFlagCasesRef(firestore).where(field, '>=', 0);
}

async function countDocuments(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

export const getQueueCountsCallable = defineCallable(
  getQueueCountsContract,
  { access: 'moderator' },
  async (_request, { firestore }) => {
    const [
      queuedCaseCount,
      hiddenCaseCount,
      suggestionCount,
      suspendedAccountCount,
    ] = await Promise.all([
      countDocuments(getCasesQuery(firestore, 'queuedAt')),
      countDocuments(getCasesQuery(firestore, 'hiddenAt')),
      countDocuments(getProductSuggestionsRef(firestore)),
      countDocuments(getSuspendedProfilesQuery(firestore)),
    ]);
    return {
      queuedCaseCount,
      hiddenCaseCount,
      suggestionCount,
      suspendedAccountCount,
    };
  },
);

export const listCasesCallable = defineCallable(
  listCasesContract,
  { access: 'moderator' },
  ({ filter, cursor }, { firestore }) => {
    const field = filter === 'queued' ? 'queuedAt' : 'hiddenAt';
    const direction = filter === 'queued' ? 'asc' : 'desc';
    return readPage(getCasesQuery(firestore, field), field, direction, cursor);
  },
);
