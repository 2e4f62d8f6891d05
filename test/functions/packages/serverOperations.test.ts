import { HOUR_MS } from '@kapsel/domain/common';
import { completeByReturn, setPackageHidden } from '@kapsel/domain/packages';
import { detachUserFromPackages } from '../../../functions/src/packages/detachUserFromPackages';
import { reservePackageCallable } from '../../../functions/src/packages/reservePackage';
import {
  runPackageTransaction,
  updatePackage,
} from '../../../functions/src/packages/store/packageTransaction';
import { buildPackageState } from '../../factories/buildPackage';
import { buildPhotoBase64 } from '../../factories/buildPhoto';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const hidePackage = packageId =>
  updatePackage(server.getContext(), packageId, state =>
    setPackageHidden(state, true, server.clock.now),
  );
const logReturn = (collector, packageId) =>
  updatePackage(server.getContext(), packageId, state =>
    completeByReturn(state, collector.id, 'return-1', server.clock.now),
  );
const detachUser = user => detachUserFromPackages(server.getContext(), user.id);

describe('a hidden package', () => {
  it('is notified to its giver once', async () => {
    const { giver, packageId } = await packages.createOpenPackage();

    await hidePackage(packageId);
    await hidePackage(packageId);

    expect(packages.getNotifiedKinds(giver)).toEqual(['package_hidden']);
  });

  it('is not revived by an edit', async () => {
    const { giver, packageId } = await packages.createOpenPackage();
    await hidePackage(packageId);

    const { listing } = await packages.edit(giver, packageId);

    expect(listing).toMatchObject({ hidden: true, listed: false });
  });

  it('lets an existing reservation finish', async () => {
    const { collector, packageId } = await packages.createReservedPackage();
    await hidePackage(packageId);

    const { listing } = await packages.markPickedUp(collector, packageId);

    expect(listing.status).toBe('picked_up');
  });
});

it("completes a returned package and marks the collector's copy", async () => {
  const { collector, packageId } = await packages.createReservedPackage();
  await packages.markPickedUp(collector, packageId);

  await logReturn(collector, packageId);

  expect(await packages.readReservations(collector)).toMatchObject([
    { listing: { status: 'completed' }, returnLogId: 'return-1' },
  ]);
});

it('refuses a caller whose deletion starts during the call', async () => {
  const { collector, packageId } = await packages.createOpenPackage();
  const { firestore } = server;
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(async update => {
      await firestore
        .doc(`users/${collector.id}`)
        .update({ status: 'deleting' });
      return runTransaction(update);
    });

  const call = server.call(reservePackageCallable, collector, { packageId });

  expect(await getOutcome(call)).toBe('profile_required');
});

describe('detaching a giver', () => {
  it('cancels a reserved package and notifies the collector', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();

    await detachUser(giver);

    expect((await packages.readStored(packageId)).listing.status).toBe(
      'cancelled',
    );
    expect(packages.getNotifiedKinds(collector)).toEqual(['package_cancelled']);
  });

  it('reaches every package of a giver with more than one page', async () => {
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

  it('removes the id, the details and the photo', async () => {
    const { giver, packageId } = await packages.createOpenPackage(
      await buildPhotoBase64(),
    );

    await detachUser(giver);

    expect(await packages.readStored(packageId)).toMatchObject({
      listing: { giverId: null, hasPhoto: false },
      details: undefined,
      photo: undefined,
    });
  });

  it('lets the collector log the return of a picked-up package', async () => {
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
  it('reopens a reserved package and notifies the giver', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();

    await detachUser(collector);

    expect((await packages.readStored(packageId)).listing.status).toBe('open');
    expect(packages.getNotifiedKinds(giver)).toContain('reservation_cancelled');
  });

  it.each([
    ['an active reservation', async () => {}],
    ['a timeout', async () => server.clock.advance(4 * HOUR_MS)],
    ['a cancellation', packages.cancelReservation],
    ['a pickup', packages.markPickedUp],
  ])('leaves no id and no name after %s', async (_name, endReservation) => {
    const { collector, packageId } = await packages.createReservedPackage();
    await endReservation(collector, packageId);

    await detachUser(collector);

    const storedJson = JSON.stringify(await packages.readStored(packageId));
    expect(storedJson).not.toContain(collector.id);
    expect(storedJson).not.toContain(collector.displayName);
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  it("keeps the pickup that the giver's report counts", async () => {
    const { collector, packageId } = await packages.createReservedPackage();
    const { listing } = await packages.markPickedUp(collector, packageId);

    await detachUser(collector);

    expect((await packages.readStored(packageId)).listing).toEqual({
      ...listing,
      updatedAt: expect.any(Number),
    });
  });
});
