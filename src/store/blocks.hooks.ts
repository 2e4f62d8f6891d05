import type { PackageListing } from '@kapsel/domain/packages';
import { useProfile } from '../libs/hooks/useProfile';
import { useSubscription } from '../libs/hooks/useSubscription';
import { subscribeToBlocks } from '../services/blocks.service';

/** Returns a predicate: whether the user has blocked the giver of a listing. */
export function useIsGiverBlocked(): (listing: PackageListing) => boolean {
  const { id: userId } = useProfile();
  const { data: blocks = [] } = useSubscription(subscribeToBlocks, [userId]);
  return ({ giverId }) => blocks.some(({ id }) => id === giverId);
}
