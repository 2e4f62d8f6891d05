import {
  confirmHandover,
  confirmHandoverContract,
} from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { runPackageCall } from './runPackageCall';

export const confirmHandoverCallable = defineCallable(
  confirmHandoverContract,
  { access: 'member' },
  ({ packageId }, context) =>
    runPackageCall(context, packageId, state =>
      confirmHandover(state, context.caller.id, context.now),
    ),
);
