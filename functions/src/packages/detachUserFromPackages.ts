import {
  anonymizeCollector,
  anonymizeGiver,
  cancelReservation,
  holdsReservation,
} from '@kapsel/domain/packages';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/serverContext';
import { getListingsRef, getRecordsRef } from './store/packageRefs';
import { updatePackage } from './store/packageTransaction';

const PAGE_SIZE = 50;

/** `detach` must take the package out of the results of `query`. */
async function drainQuery(
  query: Query<unknown>,
  detach: (packageId: string) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) {
      return;
    }
    await Promise.all(page.docs.map(({ id }) => detach(id)));
  }
}

async function detachCollector(
  context: ServerContext,
  packageId: string,
  userId: string,
): Promise<void> {
  // Two commits, because the giver's notification derives from the reservation.
  await updatePackage(context, packageId, state =>
    holdsReservation(state, userId)
      ? cancelReservation(state, userId, context.now)
      : state,
  );
  await updatePackage(context, packageId, state =>
    state.record.lastReservation?.collectorId === userId
      ? anonymizeCollector(state, context.now)
      : state,
  );
}

/**
 * Cancels the user's packages, releases their reservations, notifies the other
 * parties and anonymises the rest. The profile's status must be `deleting`
 * already. After an interruption, a second call finishes the work.
 */
export async function detachUserFromPackages(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { firestore, now } = context;
  await drainQuery(
    getRecordsRef(firestore).where('lastReservation.collectorId', '==', userId),
    packageId => detachCollector(context, packageId, userId),
  );
  await drainQuery(
    getListingsRef(firestore).where('giverId', '==', userId),
    packageId =>
      updatePackage(context, packageId, state =>
        state.listing.giverId === userId
          ? anonymizeGiver(state, userId, now)
          : state,
      ),
  );
}
