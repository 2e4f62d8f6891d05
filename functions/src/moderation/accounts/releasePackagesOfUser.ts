import {
  cancelPackage,
  cancelReservation,
  hasStatus,
  holdsReservation,
} from '@kapsel/domain/packages';
import {
  getListingsRef,
  getReservationsRef,
} from '../../packages/store/packageRefs';
import { updatePackage } from '../../packages/store/packageTransaction';
import type { ServerContext } from '../../runtime/serverContext';

/**
 * Releases the user's reservations and cancels their packages on offer, which
 * notifies the other parties. The user must be unable to add more.
 */
export async function releasePackagesOfUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { firestore, now } = context;
  const reservations = await getReservationsRef(firestore, userId)
    .where('listing.status', '==', 'reserved')
    .get();
  const offers = await getListingsRef(firestore)
    .where('giverId', '==', userId)
    .where('status', 'in', ['open', 'reserved'])
    .get();
  await Promise.all([
    ...reservations.docs.map(({ id }) =>
      updatePackage(context, id, state =>
        holdsReservation(state, userId)
          ? cancelReservation(state, userId, now)
          : state,
      ),
    ),
    ...offers.docs.map(({ id }) =>
      updatePackage(context, id, state =>
        hasStatus(state, 'open', 'reserved')
          ? cancelPackage(state, userId, 'reserved', now)
          : state,
      ),
    ),
  ]);
}
