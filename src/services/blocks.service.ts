import { type Block, blockSchema } from '@kapsel/domain/blocks';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

const MAX_BLOCK_COUNT = 1000;

export function subscribeToBlocks(
  { firestore }: Backend,
  userId: string,
  observer: Observer<Block[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'users', userId, 'blocks'),
      orderBy('createdAt', 'desc'),
      limit(MAX_BLOCK_COUNT),
    ),
    blockSchema,
    observer,
  );
}
