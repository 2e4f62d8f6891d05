import {
  EXPORT_LIST_LIMIT,
  exportAccountContract,
  type ExportLists,
} from '@kapsel/domain/account';
import { DAY_MS, DomainError } from '@kapsel/domain/common';
import { getAlertSubscriptionOfUser } from '../alerts/userAlertSubscription';
import { getProfileRef } from '../runtime/collections';
import { consumeQuota } from '../runtime/consumeQuota';
import { defineCallable } from '../runtime/defineCallable';
import { loadExportLists } from './loadExportLists';

export const DAILY_EXPORT_LIMIT = 10;

function truncateLists(lists: ExportLists) {
  const entries = Object.entries(lists);
  const boundedLists = Object.fromEntries(
    entries.map(([name, list]) => [name, list.slice(0, EXPORT_LIST_LIMIT)]),
  ) as ExportLists;
  const truncatedLists = entries
    .filter(([, list]) => list.length > EXPORT_LIST_LIMIT)
    .map(([name]) => name);
  return { ...boundedLists, truncatedLists };
}

/** Access is `signedIn` because a suspended user may export too. */
export const exportAccountCallable = defineCallable(
  exportAccountContract,
  { access: 'signedIn' },
  async (_request, context) => {
    const { firestore, caller, now } = context;
    const profileRef = getProfileRef(firestore, caller.id);
    const profile = (await profileRef.get()).data();
    if (!profile || profile.status === 'deleting') {
      throw new DomainError('profile_required', 'The caller has no profile.');
    }
    // The `dailyQuota` option would write a counter for a deleted account's token.
    await consumeQuota(
      profileRef.collection('quotas'),
      {
        key: exportAccountContract.name,
        limit: DAILY_EXPORT_LIMIT,
        windowMs: DAY_MS,
      },
      now,
    );
    const lists = await loadExportLists({
      ...context,
      userId: caller.id,
      readLimit: EXPORT_LIST_LIMIT + 1,
    });
    return {
      exportedAt: now,
      profile,
      alertSettings: await getAlertSubscriptionOfUser(firestore, caller.id),
      ...truncateLists(lists),
    };
  },
);
