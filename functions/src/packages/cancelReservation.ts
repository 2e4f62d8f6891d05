import {
  cancelReservation,
  cancelReservationContract,
} from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { hasJustEndedReservation } from './hasJustEndedReservation';
import { runPackageCall } from './runPackageCall';

export const cancelReservationCallable = defineCallable(
  cancelReservationContract,
  { access: 'member' },
  ({ packageId }, context) =>
    runPackageCall(context, packageId, async (state, transaction) => {
      const isRetry = await hasJustEndedReservation(
        context,
        transaction,
        state,
        'cancelled_by_collector',
      );
      return isRetry
        ? state
        : cancelReservation(state, context.caller.id, context.now);
    }),
);
