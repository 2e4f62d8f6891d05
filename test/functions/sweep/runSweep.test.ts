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

const sweep = () => runSweep(server.getContext());

function sweepAfter(durationMs) {
  server.clock.advance(durationMs);
  return sweep();
}

function storeOpenPackages(packageCount) {
  return runPackageTransaction(server.getContext(), async ({ savePackage }) => {
    for (let index = 0; index < packageCount; index += 1) {
      savePackage(buildPackageState({}, server.clock.now));
    }
  });
}

describe('a reservation', () => {
  it('is kept until its deadline', async () => {
    await packages.createReservedPackage();

    expect((await sweepAfter(3 * HOUR_MS - 1)).sweptCount).toBe(0);
  });

  it('is released after 3 h', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    await sweepAfter(3 * HOUR_MS);

    expect(await packages.readStored(packageId)).toMatchObject({
      listing: { status: 'open', reservedUntil: 0 },
      details: { collectorId: null },
    });
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  it('is notified to each party once when the sweep is delivered twice', async () => {
    const { giver, collector } = await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS);

    await Promise.all([sweep(), sweep()]);

    expect(packages.getNotifiedKinds(collector)).toEqual([
      'reservation_timed_out',
    ]);
    expect(packages.getNotifiedKinds(giver)).toEqual([
      'package_reserved',
      'reservation_timed_out',
    ]);
  });
});

it('expires an open package and notifies the giver', async () => {
  const { giver, packageId } = await packages.createOpenPackage();

  await sweepAfter(48 * HOUR_MS);

  const { listing } = await packages.readStored(packageId);
  expect(listing).toMatchObject({ status: 'expired', listed: false });
  expect(packages.getNotifiedKinds(giver)).toEqual(['package_expired']);
});

it('completes a package 72 h after pickup, with no returned value', async () => {
  const { collector, packageId } = await packages.createReservedPackage();
  await packages.markPickedUp(collector, packageId);
  const completedAt = server.clock.now + 72 * HOUR_MS;

  await sweepAfter(5 * DAY_MS);

  expect(await packages.readStored(packageId)).toMatchObject({
    listing: { status: 'completed', completedAt },
    details: { collectorId: null },
  });
  expect((await packages.readProfile(collector)).returnedValue).toBe(0);
});

it('deletes the photo 30 days after the package closes', async () => {
  const { giver, packageId } = await packages.createOpenPackage(
    await buildPhotoBase64(),
  );
  await packages.cancel(giver, packageId);

  await sweepAfter(30 * DAY_MS - 1);
  expect((await packages.readStored(packageId)).photo).toBeDefined();

  await sweepAfter(1);
  expect(await packages.readStored(packageId)).toMatchObject({
    listing: { hasPhoto: false },
    photo: undefined,
    record: { dueAt: null },
  });
});

it('sweeps more than one page', async () => {
  await storeOpenPackages(SWEEP_PAGE_SIZE + 5);

  expect(await sweepAfter(48 * HOUR_MS)).toEqual({
    sweptCount: SWEEP_PAGE_SIZE + 5,
    failedCount: 0,
  });
});

it('reads no package that is not due', async () => {
  await storeOpenPackages(20);

  expect(await countDocumentReads(sweep)).toBe(1);
});

it('continues past a full page of failing packages', async () => {
  const logError = spyOnErrorLog();
  const batch = server.firestore.batch();
  for (let index = 0; index < SWEEP_PAGE_SIZE; index += 1) {
    batch.set(server.firestore.doc(`packageRecords/orphan-${index}`), {
      dueAt: 1,
    });
  }
  await batch.commit();
  await storeOpenPackages(1);

  expect(await sweepAfter(48 * HOUR_MS)).toEqual({
    sweptCount: 1,
    failedCount: SWEEP_PAGE_SIZE,
  });
  expect(logError).toHaveBeenCalledTimes(SWEEP_PAGE_SIZE);
});

it('persists changes when the PushGateway fails', async () => {
  const { packageId } = await packages.createOpenPackage();
  spyOnErrorLog();
  server.pushGateway.send.mockRejectedValue(new Error('Gateway is down.'));

  await sweepAfter(48 * HOUR_MS);

  expect((await packages.readStored(packageId)).listing.status).toBe('expired');
});
