import {
  anonymizeCollector,
  anonymizeGiver,
  cancelReservation,
  holdsReservation,
} from '@kapsel/domain/packages';
import type { Query } from 'firebase-admin/firestore';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { getListingsRef, getRecordsRef } from './store/packageRefs';
import { updatePackage } from './store/packageTransaction';

const PAGE_SIZE = 50;

function forEachPackageId(
  query: Query<unknown>,
  detach: (packageId: string) => Promise<unknown>,
): Promise<void> {
  return forEachPage(query, PAGE_SIZE, page =>
    Promise.all(page.map(({ id }) => detach(id))),
  );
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
  await forEachPackageId(
    getRecordsRef(firestore).where('lastReservation.collectorId', '==', userId),
    packageId => detachCollector(context, packageId, userId),
  );
  await forEachPackageId(
    getListingsRef(firestore).where('giverId', '==', userId),
    packageId =>
      updatePackage(context, packageId, state =>
        state.listing.giverId === userId
          ? anonymizeGiver(state, userId, now)
          : state,
      ),
  );
}
