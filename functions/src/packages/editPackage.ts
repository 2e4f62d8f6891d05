import {
  createPackageReply,
  editPackage,
  editPackageContract,
} from '@kapsel/domain/packages';
import { readActiveCaller } from '../profile/readActiveCaller';
import { defineCallable } from '../runtime/defineCallable';
import { PACKAGE_DAILY_QUOTA } from './dailyQuotas';
import { prepareSubmission, resolveContent } from './packageSubmission';
import { getPackageRefs } from './store/packageRefs';
import { runPackageTransaction } from './store/packageTransaction';

export const editPackageCallable = defineCallable(
  editPackageContract,
  { access: 'member', dailyQuota: PACKAGE_DAILY_QUOTA },
  async ({ packageId, form, photoBase64 }, context) => {
    const { firestore, caller, now } = context;
    const submission = await prepareSubmission(context, form, photoBase64);

    return runPackageTransaction(context, async packages => {
      await readActiveCaller(context, packages.transaction);
      const state = await packages.loadPackage(packageId);
      const hasPhoto =
        photoBase64 === undefined
          ? state.listing.hasPhoto
          : photoBase64 !== null;
      const content = await resolveContent(
        context,
        packages.transaction,
        submission,
        hasPhoto ? getPackageRefs(firestore, packageId).photo.path : null,
      );
      const next = editPackage(state, caller.id, content, now);
      packages.savePackage(next, submission.jpeg);
      return createPackageReply(next, caller.id, now);
    });
  },
);
