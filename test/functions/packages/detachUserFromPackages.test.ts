import { HOUR_MS } from '@kapsel/domain/common';
import { completeByReturn } from '@kapsel/domain/packages';
import { detachUserFromPackages } from '../../../functions/src/packages/detachUserFromPackages';
import {
  runPackageTransaction,
  updatePackage,
} from '../../../functions/src/packages/store/packageTransaction';
import { buildPackageState } from '../../factories/buildPackage';
import { buildPhotoBase64 } from '../../factories/buildPhoto';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const logReturn = (collector, packageId) =>
  updatePackage(server.getContext(), packageId, state =>
    completeByReturn(state, collector.id, 'return-1', server.clock.now),
  );
const detachUser = user => detachUserFromPackages(server.getContext(), user.id);

describe('detaching a giver', () => {
  test('cancels a reserved package and notifies the collector', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();

    await detachUser(giver);

    expect((await packages.readStoredPackage(packageId)).listing.status).toBe(
      'cancelled',
    );
    expect(packages.getNotifiedKinds(collector)).toEqual(['package_cancelled']);
  });

  test('reaches every package of a giver with more than one page', async () => {
    await runPackageTransaction(
      server.getContext(),
      async ({ savePackage }) => {
        for (let index = 0; index < 55; index += 1) {
          savePackage(buildPackageState({}, server.clock.now));
        }
      },
    );

    await detachUser({ id: 'giver' });

    const listings = server.firestore.collection('packages');
    expect((await listings.where('giverId', '==', null).get()).size).toBe(55);
  });

  test('removes the id, the details and the photo', async () => {
    const { giver, packageId } = await packages.createOpenPackage(
      await buildPhotoBase64(),
    );

    await detachUser(giver);

    expect(await packages.readStoredPackage(packageId)).toMatchObject({
      listing: { giverId: null, hasPhoto: false },
      details: undefined,
      photo: undefined,
    });
  });

  test('lets the collector log the return of a picked-up package', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();
    await packages.markPickedUp(collector, packageId);
    await detachUser(giver);

    await logReturn(collector, packageId);

    expect(await packages.readReservations(collector)).toMatchObject([
      { listing: { giverId: null, status: 'completed' } },
    ]);
  });
});

describe('detaching a collector', () => {
  test('reopens a reserved package and notifies the giver', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();

    await detachUser(collector);

    expect((await packages.readStoredPackage(packageId)).listing.status).toBe(
      'open',
    );
    expect(packages.getNotifiedKinds(giver)).toContain('reservation_cancelled');
  });

  test.each([
    ['an active reservation', async () => {}],
    ['a timeout', async () => server.clock.advance(4 * HOUR_MS)],
    ['a cancellation', packages.cancelReservation],
    ['a pickup', packages.markPickedUp],
  ])('leaves no id and no name after %s', async (_name, endReservation) => {
    const { collector, packageId } = await packages.createReservedPackage();
    await endReservation(collector, packageId);

    await detachUser(collector);

    const storedJson = JSON.stringify(
      await packages.readStoredPackage(packageId),
    );
    expect(storedJson).not.toContain(collector.id);
    expect(storedJson).not.toContain(collector.displayName);
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  test("keeps the pickup that the giver's report counts", async () => {
    const { collector, packageId } = await packages.createReservedPackage();
    const { listing } = await packages.markPickedUp(collector, packageId);

    await detachUser(collector);

    expect((await packages.readStoredPackage(packageId)).listing).toEqual({
      ...listing,
      updatedAt: expect.any(Number),
    });
  });
});
