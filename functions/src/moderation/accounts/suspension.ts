import { DomainError } from '@kapsel/domain/common';
import {
  reinstateAccountContract,
  suspendAccountContract,
} from '@kapsel/domain/moderation';
import { getProfileRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/defineCallable';
import { logAction, type ModeratorContext } from '../actionLog';
import { assertUndeleted } from './accountQueries';
import { releasePackagesOfUser } from './releasePackagesOfUser';

function setAccountStatus(
  context: ModeratorContext,
  userId: string,
  status: 'active' | 'suspended',
  reason: string | null,
): Promise<void> {
  const profileRef = getProfileRef(context.firestore, userId);
  return context.firestore.runTransaction(async transaction => {
    const profile = (await transaction.get(profileRef)).data();
    assertUndeleted(profile, userId);
    // Otherwise one moderator could lock out the others.
    if (status === 'suspended' && profile.isModerator) {
      throw new DomainError(
        userId === context.caller.id ? 'own_content' : 'permission_denied',
        `Account ${userId} is a moderator; revoke the role first.`,
      );
    }
    if (profile.status === status) {
      return;
    }
    transaction.update(profileRef, { status });
    logAction(context, transaction, {
      kind: status === 'active' ? 'account_reinstated' : 'account_suspended',
      subjectId: userId,
      reason,
    });
  });
}

/** Repeating the call after an interruption releases the remaining packages. */
export const suspendAccountCallable = defineCallable(
  suspendAccountContract,
  { access: 'moderator' },
  async ({ userId, reason }, context) => {
    await setAccountStatus(context, userId, 'suspended', reason);
    await releasePackagesOfUser(context, userId);
    return {};
  },
);

export const reinstateAccountCallable = defineCallable(
  reinstateAccountContract,
  { access: 'moderator' },
  async ({ userId }, context) => {
    await setAccountStatus(context, userId, 'active', null);
    return {};
  },
);
