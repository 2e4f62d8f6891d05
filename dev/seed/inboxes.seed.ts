import { HOUR_MS } from '@kapsel/domain/common';
import { getContextAt } from './seedContext';

/** Marks older notifications as read, so that a test login has only recent unread ones. */
export async function seedInboxes(now: number): Promise<void> {
  const { firestore } = getContextAt(now);
  const { docs } = await firestore
    .collectionGroup('notifications')
    .where('createdAt', '<', now - HOUR_MS)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ readAt: now })));
}
