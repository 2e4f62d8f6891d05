import {
  applyElapsedTime,
  getPackageEvents,
  type PackageState,
} from '@kapsel/domain/packages';
import { createNotificationId } from '../../notifications/createNotificationId';
import type { OutgoingNotification } from '../../notifications/outbox';

/** The notifications of the time that has elapsed since `stored`, and of the change to `next`. */
export function listNotifications(
  stored: PackageState,
  next: PackageState,
  now: number,
): OutgoingNotification[] {
  const { id: packageId, estValue } = next.listing;
  const current = applyElapsedTime(stored, now);
  return [
    ...getPackageEvents(stored, current),
    ...getPackageEvents(current, next),
  ].map(({ kind, recipientId, recipientRole, occurrenceKey }) => ({
    userId: recipientId,
    payload: {
      id: createNotificationId(kind, `${packageId}/${occurrenceKey}`),
      kind,
      recipientRole,
      packageId,
      estValue,
    },
  }));
}
