import { deleteAccountContract } from '@kapsel/domain/account';
import { DomainError, MINUTE_MS } from '@kapsel/domain/common';
import { redeemSignInCode } from '../auth/signInChallenge';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { getDeletionJobsRef } from './deletionJobsRef';

/**
 * Longer than any function may run, so the final pass follows the last write
 * of every call that was authorised before the deletion.
 */
export const FINAL_PASS_DELAY_MS = 6 * MINUTE_MS;

/**
 * Locks the account and queues the job, so its duration does not depend on the
 * account's size. Access is `signedIn` because a suspended user may delete too.
 */
export const deleteAccountCallable = defineCallable(
  deleteAccountContract,
  { access: 'signedIn' },
  async (proof, context) => {
    const { firestore, caller, now } = context;
    const profileRef = getProfileRef(firestore, caller.id);
    const jobRef = getDeletionJobsRef(firestore).doc(caller.id);
    if ((await jobRef.get()).exists) {
      return {};
    }
    const profile = (await profileRef.get()).data();
    if (!profile) {
      throw new DomainError('profile_required', 'The caller has no profile.');
    }
    const email = await redeemSignInCode(context, proof, jobRef.path);
    if (email !== profile.email) {
      throw new DomainError(
        'code_invalid',
        "The challenge's email is not the caller's.",
      );
    }
    await firestore
      .batch()
      .update(profileRef, { status: 'deleting' })
      .set(jobRef, { finalPassAt: now + FINAL_PASS_DELAY_MS })
      .commit();
    return {};
  },
);
