import { cancelPackage, cancelPackageContract } from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { runPackageCall } from './runPackageCall';

export const cancelPackageCallable = defineCallable(
  cancelPackageContract,
  { access: 'member' },
  ({ packageId, expectedStatus }, context) =>
    runPackageCall(context, packageId, state =>
      cancelPackage(state, context.caller.id, expectedStatus, context.now),
    ),
);
