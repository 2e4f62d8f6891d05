import {
  type AlertSubscription,
  getAlertDay,
  matchesAlert,
} from '@kapsel/domain/alerts';
import { HOUR_MS } from '@kapsel/domain/common';
import { isReservable, type PackageListing } from '@kapsel/domain/packages';
import { isBlockedBetween } from '../blocks/isBlockedBetween';
import { createNotificationId } from '../notifications/createNotificationId';
import { getListingsRef } from '../packages/store/packageRefs';
import { getProfileRef } from '../runtime/collections';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { getAlertUsageRef, getSubscriptionsRef } from './alertRefs';

export const ALERT_PAGE_SIZE = 50;

/** It also ends the retries of an event that keeps failing. */
const MAX_PACKAGE_AGE_MS = HOUR_MS;

/** Counts the package once against the daily cap. Returns whether the alert may be sent. */
function claimAlert(
  { firestore, now }: ServerContext,
  { userId, dailyCap }: AlertSubscription,
  packageId: string,
): Promise<boolean> {
  const usageRef = getAlertUsageRef(firestore, userId);
  const day = getAlertDay(now);

  return firestore.runTransaction(async transaction => {
    const profileRef = getProfileRef(firestore, userId);
    if ((await transaction.get(profileRef)).data()?.status !== 'active') {
      return false;
    }
    const usage = (await transaction.get(usageRef)).data();
    const packageIds = usage?.day === day ? usage.packageIds : [];
    if (packageIds.includes(packageId)) {
      return true;
    }
    if (packageIds.length >= dailyCap) {
      return false;
    }
    transaction.set(usageRef, { day, packageIds: [...packageIds, packageId] });
    return true;
  });
}

async function alertSubscriber(
  context: ServerContext,
  subscription: AlertSubscription,
  listing: PackageListing,
): Promise<void> {
  const { userId } = subscription;
  const { id: packageId, giverId, estValue } = listing;
  const isEligible =
    giverId !== null &&
    giverId !== userId &&
    matchesAlert(subscription, listing, context.now) &&
    !(await isBlockedBetween(context.firestore, userId, giverId));

  if (isEligible && (await claimAlert(context, subscription, packageId))) {
    // A failure rejects the event, which the trigger then delivers again.
    await context.pushGateway.send(userId, {
      id: createNotificationId('nearby_package', packageId),
      kind: 'nearby_package',
      recipientRole: 'collector',
      packageId,
      estValue,
    });
  }
}

/** Reads only the subscriptions that cover the package's cell. It is idempotent. */
export async function sendNearbyAlerts(
  context: ServerContext,
  packageId: string,
): Promise<void> {
  const { firestore, now } = context;
  const listing = (await getListingsRef(firestore).doc(packageId).get()).data();
  if (
    !listing ||
    !isReservable(listing, now) ||
    now - listing.createdAt > MAX_PACKAGE_AGE_MS
  ) {
    return;
  }
  const candidates = getSubscriptionsRef(firestore)
    .where('cells', 'array-contains', listing.geohash6)
    .where('minValue', '<=', listing.estValue)
    .orderBy('minValue');
  await forEachPage(candidates, ALERT_PAGE_SIZE, page =>
    Promise.all(
      page.map(snapshot => alertSubscriber(context, snapshot.data(), listing)),
    ),
  );
}
