import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { correctPackageCountsCallable } from '../../../functions/src/packages/correctPackageCounts';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

let giver;
let collector;
let stranger;
let packageId;
beforeEach(async () => {
  ({ giver, collector, stranger, packageId } =
    await packages.createReservedPackage());
  server.pushGateway.sends.length = 0;
  server.clock.advance(MINUTE_MS);
});

describe('pickup', () => {
  test('by the collector notifies the giver', async () => {
    const { listing } = await packages.markPickedUp(collector, packageId);

    expect(listing).toMatchObject({ status: 'picked_up', listed: false });
    expect(packages.getNotifiedKinds(giver)).toEqual(['package_picked_up']);
  });

  test('by the giver notifies the collector', async () => {
    const { listing } = await packages.confirmHandover(giver, packageId);

    expect(listing.status).toBe('picked_up');
    expect(packages.getNotifiedKinds(collector)).toEqual(['package_picked_up']);
  });

  test("extends the collector's access to the completion deadline", async () => {
    const { details } = await packages.markPickedUp(collector, packageId);

    expect(details.reservedUntil).toBe(server.clock.now + 72 * HOUR_MS);
  });

  test('moves each counter once when both parties confirm it twice', async () => {
    for (let round = 0; round < 2; round += 1) {
      await packages.markPickedUp(collector, packageId);
      await packages.confirmHandover(giver, packageId);
    }

    expect((await packages.readProfile(giver)).givenCount).toBe(1);
    expect((await packages.readProfile(collector)).collectedCount).toBe(1);
  });

  test('gives no details to a retry after completion', async () => {
    await packages.markPickedUp(collector, packageId);
    server.clock.advance(72 * HOUR_MS);

    expect(await packages.markPickedUp(collector, packageId)).toMatchObject({
      listing: { status: 'completed' },
      details: null,
    });
  });
});

describe('cancelling the reservation', () => {
  test("reopens the package and ends the collector's access", async () => {
    expect(
      await packages.cancelReservation(collector, packageId),
    ).toMatchObject({
      listing: { status: 'open', reservedUntil: 0 },
      details: null,
    });
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  test('notifies the giver once, also after a retry', async () => {
    await packages.cancelReservation(collector, packageId);
    await packages.cancelReservation(collector, packageId);

    expect(packages.getNotifiedKinds(giver)).toEqual(['reservation_cancelled']);
  });

  test("leaves the next collector's reservation intact on a late retry", async () => {
    await packages.cancelReservation(collector, packageId);
    await packages.reservePackage(stranger, packageId);

    expect(
      await packages.cancelReservation(collector, packageId),
    ).toMatchObject({
      listing: { status: 'reserved' },
      details: null,
    });
  });
});

describe('cancelling the package', () => {
  test('notifies the collector once and ends their access', async () => {
    await packages.cancelPackage(giver, packageId);
    await packages.cancelPackage(giver, packageId);

    expect(packages.getNotifiedKinds(collector)).toEqual(['package_cancelled']);
    expect(await packages.readStoredPackage(packageId)).toMatchObject({
      listing: { status: 'cancelled', listed: false },
      details: { collectorId: null },
    });
  });

  test('succeeds when the PushGateway fails', async () => {
    spyOnErrorLog();
    server.pushGateway.send.mockRejectedValue(new Error('Gateway is down.'));

    const { listing } = await packages.cancelPackage(giver, packageId);

    expect(listing.status).toBe('cancelled');
  });

  test('is refused when the giver saw an open package', async () => {
    expect(
      await getOutcome(packages.cancelPackage(giver, packageId, 'open')),
    ).toBe('package_not_editable');
  });
});

describe('a missing package', () => {
  test('reopens with a warning for the next collector', async () => {
    expect(await packages.reportMissing(collector, packageId)).toMatchObject({
      listing: { status: 'open', missingReportedAt: server.clock.now },
      details: null,
    });
  });

  test('notifies the giver once, also after a retry', async () => {
    await packages.reportMissing(collector, packageId);
    await packages.reportMissing(collector, packageId);

    expect(packages.getNotifiedKinds(giver)).toEqual(['package_missing']);
  });

  test('is not a no-show', async () => {
    await packages.reportMissing(collector, packageId);
    server.clock.advance(4 * HOUR_MS);

    const { details } = await packages.reservePackage(collector, packageId);

    expect(details.collector.reliability.recentNoShowCount).toBe(0);
  });

  test('loses its warning when the giver confirms it', async () => {
    await packages.reportMissing(collector, packageId);

    const { listing } = await packages.confirmPresent(giver, packageId);

    expect(listing.missingReportedAt).toBeNull();
  });
});

const correctCounts = (caller, id) =>
  server.call(correctPackageCountsCallable, caller, {
    packageId: id,
    counts: { plastic050: 0, can050: 3, glass100: 1 },
  });

describe('corrected counts', () => {
  test("reach the listing and the collector's copy", async () => {
    await packages.markPickedUp(collector, packageId);

    const { listing } = await correctCounts(giver, packageId);

    expect(listing.estValue).toBe(2.5);
    expect(await packages.readReservations(collector)).toMatchObject([
      { listing },
    ]);
  });
});

test.each([
  ['edit', packages.editPackage, 'permission_denied'],
  ['cancel', packages.cancelPackage, 'permission_denied'],
  ['confirmHandover', packages.confirmHandover, 'permission_denied'],
  ['confirmPresent', packages.confirmPresent, 'permission_denied'],
  ['correctCounts', correctCounts, 'permission_denied'],
  ['cancelReservation', packages.cancelReservation, 'reservation_ended'],
  ['markPickedUp', packages.markPickedUp, 'reservation_ended'],
  ['reportMissing', packages.reportMissing, 'reservation_ended'],
])('refuses %s to a user who is not a party', async (_name, call, code) => {
  expect(await getOutcome(call(stranger, packageId))).toBe(code);
});
