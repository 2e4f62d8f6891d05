import {
  flagContentContract,
  type FlagForm,
  type FlagTarget,
} from '@kapsel/domain/flags';
import {
  type PackageTransaction,
  runPackageTransaction,
} from '../packages/store/packageTransaction';
import { readActiveCaller } from '../profile/readActiveCaller';
import { type CallContext, defineCallable } from '../runtime/defineCallable';
import { flagMachineReport } from './flagMachineReport';
import { flagPackage, flagPickup } from './flagPackage';

/** Returns false when the caller has flagged `target` before. */
async function flagTarget(
  context: CallContext,
  { transaction, loadPackage, savePackage }: PackageTransaction,
  target: FlagTarget,
  form: FlagForm,
): Promise<boolean> {
  if (target.type === 'machine_report') {
    return flagMachineReport(context, transaction, target.id, form);
  }
  const state = await loadPackage(target.id);
  const addTargetFlag = target.type === 'pickup' ? flagPickup : flagPackage;
  const result = await addTargetFlag(context, transaction, state, form);
  savePackage(result.state);
  return result.isCreated;
}

export const flagContentCallable = defineCallable(
  flagContentContract,
  { access: 'member', dailyQuota: 20 },
  ({ target, form }, context) =>
    runPackageTransaction(context, async packages => {
      await readActiveCaller(context, packages.transaction);
      const isCreated = await flagTarget(context, packages, target, form);
      return { outcome: isCreated ? 'created' : 'already_flagged' } as const;
    }),
);
