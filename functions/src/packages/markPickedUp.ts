import { markPickedUp, markPickedUpContract } from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { runPackageCall } from './runPackageCall';

export const markPickedUpCallable = defineCallable(
  markPickedUpContract,
  { access: 'member' },
  ({ packageId }, context) =>
    runPackageCall(context, packageId, state =>
      markPickedUp(state, context.caller.id, context.now),
    ),
);
