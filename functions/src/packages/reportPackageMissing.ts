import {
  reportMissing,
  reportPackageMissingContract,
} from '@kapsel/domain/packages';
import { flagPackage } from '../flags/flagPackage';
import { defineCallable } from '../runtime/defineCallable';
import { hasJustEndedReservation } from './hasJustEndedReservation';
import { runPackageCall } from './runPackageCall';

export const reportPackageMissingCallable = defineCallable(
  reportPackageMissingContract,
  { access: 'member' },
  ({ packageId }, context) =>
    runPackageCall(context, packageId, async (state, transaction) => {
      const isRetry = await hasJustEndedReservation(
        context,
        transaction,
        state,
        'reported_missing',
      );
      if (isRetry) {
        return state;
      }
      const flagged = await flagPackage(
        context,
        transaction,
        reportMissing(state, context.caller.id, context.now),
        { reason: 'missing', comment: '' },
      );
      return flagged.state;
    }),
);
