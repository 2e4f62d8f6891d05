import {
  createPackageReply,
  type PackageReply,
  type PackageState,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import { readActiveCaller } from '../profile/readActiveCaller';
import type { CallContext } from '../runtime/defineCallable';
import { runPackageTransaction } from './store/packageTransaction';

/** Applies a caller's transition and replies with what that caller may read. */
export function runPackageCall(
  context: CallContext,
  packageId: string,
  transition: (
    state: PackageState,
    transaction: Transaction,
  ) => PackageState | Promise<PackageState>,
): Promise<PackageReply> {
  return runPackageTransaction(context, async packages => {
    const { transaction } = packages;
    const caller = await readActiveCaller(context, transaction);
    const state = await packages.loadPackage(packageId);
    const next = await transition(state, transaction);
    packages.savePackage(next);
    return createPackageReply(next, caller.id, context.now);
  });
}
