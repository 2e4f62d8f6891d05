import type { Block } from '@kapsel/domain/blocks';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getProfileRef } from '../runtime/collections';

export const BLOCKS_COLLECTION = 'blocks';

export function getBlocksRef(firestore: Firestore, userId: string) {
  const profileRef = getProfileRef(firestore, userId);
  return getCollection<Block>(profileRef, BLOCKS_COLLECTION);
}
