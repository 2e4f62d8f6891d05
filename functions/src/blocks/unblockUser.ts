import { unblockUserContract } from '@kapsel/domain/blocks';
import { defineCallable } from '../runtime/defineCallable';
import { getBlocksRef } from './blockRefs';

export const unblockUserCallable = defineCallable(
  unblockUserContract,
  { access: 'member' },
  async ({ blockId }, { firestore, caller }) => {
    await getBlocksRef(firestore, caller.id).doc(blockId).delete();
    return {};
  },
);
