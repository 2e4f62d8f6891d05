import { createHash } from 'node:crypto';
import type { PackageEvent, PackageListing } from '@kapsel/domain/packages';
import { sendNotification } from '../../notifications/sendNotification';
import type { ServerContext } from '../../runtime/serverContext';

export interface PackageNotice {
  listing: PackageListing;
  event: PackageEvent;
}

// A digest, because a package id alone may be as long as a notification id.
function createNotificationId({ listing, event }: PackageNotice): string {
  const digest = createHash('sha256')
    .update(`${listing.id}/${event.occurrenceKey}`)
    .digest('hex');
  return `${event.kind}_${digest.slice(0, 32)}`;
}

export async function notifyParties(
  context: ServerContext,
  notices: readonly PackageNotice[],
): Promise<void> {
  for (const notice of notices) {
    const { listing, event } = notice;
    await sendNotification(context, event.recipientId, {
      id: createNotificationId(notice),
      kind: event.kind,
      recipientRole: event.recipientRole,
      packageId: listing.id,
      estValue: listing.estValue,
    });
  }
}
