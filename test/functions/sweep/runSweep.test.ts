import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { runPackageTransaction } from '../../../functions/src/packages/store/packageTransaction';
import {
  runSweep,
  SWEEP_PAGE_SIZE,
} from '../../../functions/src/sweep/runSweep';
import { buildPackageState } from '../../factories/buildPackage';
import { buildPhotoBase64 } from '../../factories/buildPhoto';
import { countDocumentReads } from '../../support/functions/countDocumentReads';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const sweepPackages = () => runSweep(server.getContext());

function sweepPackagesAfter(durationMs) {
  server.clock.advance(durationMs);
  return sweepPackages();
}

function storeOpenPackages(packageCount) {
  return runPackageTransaction(server.getContext(), async ({ savePackage }) => {
    for (let index = 0; index < packageCount; index += 1) {
      savePackage(buildPackageState({}, server.clock.now));
    }
  });
}

describe('a reservation', () => {
  test('is kept until its deadline', async () => {
    await packages.createReservedPackage();

    expect((await sweepPackagesAfter(3 * HOUR_MS - 1)).sweptCount).toBe(0);
  });

  test('is released after 3 h', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    await sweepPackagesAfter(3 * HOUR_MS);

    expect(await packages.readStoredPackage(packageId)).toMatchObject({
      listing: { status: 'open', reservedUntil: 0 },
      details: { collectorId: null },
    });
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  test('is notified to each party once when the sweep is delivered twice', async () => {
    const { giver, collector } = await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS);

    await Promise.all([sweepPackages(), sweepPackages()]);

    expect(packages.getNotifiedKinds(collector)).toEqual([
      'reservation_timed_out',
    ]);
    expect(packages.getNotifiedKinds(giver)).toEqual([
      'package_reserved',
      'reservation_timed_out',
    ]);
  });
});

test('expires an open package and notifies the giver', async () => {
  const { giver, packageId } = await packages.createOpenPackage();

  await sweepPackagesAfter(48 * HOUR_MS);

  const { listing } = await packages.readStoredPackage(packageId);
  expect(listing).toMatchObject({ status: 'expired', listed: false });
  expect(packages.getNotifiedKinds(giver)).toEqual(['package_expired']);
});

test('completes a package 72 h after pickup, with no returned value', async () => {
  const { collector, packageId } = await packages.createReservedPackage();
  await packages.markPickedUp(collector, packageId);
  const completedAt = server.clock.now + 72 * HOUR_MS;

  await sweepPackagesAfter(5 * DAY_MS);

  expect(await packages.readStoredPackage(packageId)).toMatchObject({
    listing: { status: 'completed', completedAt },
    details: { collectorId: null },
  });
  expect((await packages.readProfile(collector)).returnedValue).toBe(0);
});

test('deletes the photo 30 days after the package closes', async () => {
  const { giver, packageId } = await packages.createOpenPackage(
    await buildPhotoBase64(),
  );
  await packages.cancelPackage(giver, packageId);

  await sweepPackagesAfter(30 * DAY_MS - 1);
  expect((await packages.readStoredPackage(packageId)).photo).toBeDefined();

  await sweepPackagesAfter(1);
  expect(await packages.readStoredPackage(packageId)).toMatchObject({
    listing: { hasPhoto: false },
    photo: undefined,
    record: { dueAt: null },
  });
});

test('sweeps more than one page', async () => {
  await storeOpenPackages(SWEEP_PAGE_SIZE + 5);

  expect(await sweepPackagesAfter(48 * HOUR_MS)).toEqual({
    sweptCount: SWEEP_PAGE_SIZE + 5,
    failedCount: 0,
  });
});

test('reads no package that is not due', async () => {
  await storeOpenPackages(20);

  expect(await countDocumentReads(sweepPackages)).toBe(1);
});

test('continues past a full page of failing packages', async () => {
  const logError = spyOnErrorLog();
  const batch = server.firestore.batch();
  for (let index = 0; index < SWEEP_PAGE_SIZE; index += 1) {
    batch.set(server.firestore.doc(`packageRecords/orphan-${index}`), {
      dueAt: 1,
    });
  }
  await batch.commit();
  await storeOpenPackages(1);

  expect(await sweepPackagesAfter(48 * HOUR_MS)).toEqual({
    sweptCount: 1,
    failedCount: SWEEP_PAGE_SIZE,
  });
  expect(logError).toHaveBeenCalledTimes(SWEEP_PAGE_SIZE);
});

test('persists changes when the PushGateway fails', async () => {
  const { packageId } = await packages.createOpenPackage();
  spyOnErrorLog();
  server.pushGateway.send.mockRejectedValue(new Error('Gateway is down.'));

  await sweepPackagesAfter(48 * HOUR_MS);

  expect((await packages.readStoredPackage(packageId)).listing.status).toBe(
    'expired',
  );
});
