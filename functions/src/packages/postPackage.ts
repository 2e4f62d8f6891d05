import { createHash } from 'node:crypto';
import {
  assertGiver,
  createPackageReply,
  createPackageState,
  editPackage,
  type PackageState,
  type PostAttempt,
  postPackageContract,
} from '@kapsel/domain/packages';
import { readActiveCaller } from '../profile/readActiveCaller';
import { defineCallable } from '../runtime/defineCallable';
import { PACKAGE_DAILY_QUOTA } from './dailyQuotas';
import { prepareSubmission, resolveContent } from './packageSubmission';
import { createParty, readHistory } from './parties';
import { getPackageRefs } from './store/packageRefs';
import { runPackageTransaction } from './store/packageTransaction';

function computeDigest(input: object): string {
  return createHash('sha256').update(JSON.stringify(input)).digest('hex');
}

function hasNewInput(state: PackageState, attempt: PostAttempt): boolean {
  const { lastPostAttempt } = state.record;
  return (
    lastPostAttempt === null ||
    (attempt.submittedAt >= lastPostAttempt.submittedAt &&
      attempt.inputDigest !== lastPostAttempt.inputDigest)
  );
}

function recordAttempt(
  state: PackageState,
  attempt: PostAttempt,
): PackageState {
  const lastSubmittedAt = state.record.lastPostAttempt?.submittedAt ?? 0;
  return attempt.submittedAt < lastSubmittedAt
    ? state
    : { ...state, record: { ...state.record, lastPostAttempt: attempt } };
}

/**
 * Attempts with one `packageId` make one package. Whatever their order of
 * arrival, it holds the input with the latest `submittedAt`.
 */
export const postPackageCallable = defineCallable(
  postPackageContract,
  { access: 'member', dailyQuota: PACKAGE_DAILY_QUOTA },
  async ({ packageId, form, photoBase64, submittedAt }, context) => {
    const { firestore, now } = context;
    const submission = await prepareSubmission(context, form, photoBase64);
    const photoPath = submission.jpeg
      ? getPackageRefs(firestore, packageId).photo.path
      : null;
    const inputDigest = computeDigest({ form, photoBase64 });
    const attempt = { submittedAt, inputDigest };

    return runPackageTransaction(context, async packages => {
      const { transaction } = packages;
      const [profile, history, existing] = await Promise.all([
        readActiveCaller(context, transaction),
        readHistory(firestore, transaction, context.caller.id),
        packages.findPackage(packageId),
      ]);
      const giverId = profile.id;
      if (existing) {
        assertGiver(existing, giverId);
      }
      if (existing && !hasNewInput(existing, attempt)) {
        packages.savePackage(recordAttempt(existing, attempt));
        return createPackageReply(existing, giverId, now);
      }

      const content = await resolveContent(
        context,
        transaction,
        submission,
        photoPath,
      );
      const giver = createParty(profile, history, now);
      const next = existing
        ? editPackage(existing, giverId, content, now)
        : createPackageState({ packageId, giverId, giver, content }, now);
      packages.savePackage(recordAttempt(next, attempt), submission.jpeg);
      return createPackageReply(next, giverId, now);
    });
  },
);
