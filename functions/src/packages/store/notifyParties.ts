import type { PackageEvent, PackageListing } from '@kapsel/domain/packages';
import { createNotificationId } from '../../notifications/createNotificationId';
import { sendNotification } from '../../notifications/sendNotification';
import type { ServerContext } from '../../runtime/serverContext';

export interface PackageNotice {
  listing: PackageListing;
  event: PackageEvent;
}

export async function notifyParties(
  context: ServerContext,
  notices: readonly PackageNotice[],
): Promise<void> {
  for (const { listing, event } of notices) {
    await sendNotification(context, event.recipientId, {
      id: createNotificationId(
        event.kind,
        `${listing.id}/${event.occurrenceKey}`,
      ),
      kind: event.kind,
      recipientRole: event.recipientRole,
      packageId: listing.id,
      estValue: listing.estValue,
    });
  }
}
