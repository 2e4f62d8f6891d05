import { createHash } from 'node:crypto';
import type { NotificationKind } from '@kapsel/domain/notifications';

/** A digest, because `eventKey` alone may be as long as a notification id. */
export function createNotificationId(
  kind: NotificationKind,
  eventKey: string,
): string {
  const digest = createHash('sha256').update(eventKey).digest('hex');
  return `${kind}_${digest.slice(0, 32)}`;
}
