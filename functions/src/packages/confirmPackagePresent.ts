import {
  confirmPackagePresentContract,
  confirmPresent,
} from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { runPackageCall } from './runPackageCall';

export const confirmPackagePresentCallable = defineCallable(
  confirmPackagePresentContract,
  { access: 'member' },
  ({ packageId }, context) =>
    runPackageCall(context, packageId, state =>
      confirmPresent(state, context.caller.id, context.now),
    ),
);
