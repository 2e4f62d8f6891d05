import {
  correctCounts,
  correctPackageCountsContract,
} from '@kapsel/domain/packages';
import { defineCallable } from '../runtime/defineCallable';
import { runPackageCall } from './runPackageCall';

export const correctPackageCountsCallable = defineCallable(
  correctPackageCountsContract,
  { access: 'member' },
  ({ packageId, counts }, context) =>
    runPackageCall(context, packageId, state =>
      correctCounts(state, context.caller.id, counts, context.now),
    ),
);
