import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { countDocumentReads } from '../../support/functions/countDocumentReads';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

describe('a reservation', () => {
  test('reveals the exact point and the note to the collector', async () => {
    const { collector, packageId } = await packages.createOpenPackage();

    expect(await packages.reservePackage(collector, packageId)).toMatchObject({
      listing: {
        status: 'reserved',
        reservedUntil: server.clock.now + 3 * HOUR_MS,
      },
      details: { lat: 52.2394, lng: 21.0259, note: 'two bags by the gate' },
    });
  });

  test('keeps the collector out of the listing', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    const listingJson = JSON.stringify(
      (await packages.readStoredPackage(packageId)).listing,
    );

    expect(listingJson).not.toContain(collector.id);
    expect(listingJson).not.toContain(collector.displayName);
  });

  test('gives the collector a copy of the listing', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    const { listing } = await packages.readStoredPackage(packageId);
    expect(await packages.readReservations(collector)).toEqual([
      { listing, returnLogId: null },
    ]);
  });

  test('notifies the giver without any address', async () => {
    const { giver, packageId } = await packages.createReservedPackage();

    expect(server.pushGateway.getPayloads(giver.id)).toEqual([
      {
        id: expect.stringMatching(/^package_reserved_[0-9a-f]+$/),
        kind: 'package_reserved',
        recipientRole: 'giver',
        packageId,
        estValue: 9,
      },
    ]);
  });

  test('succeeds when the PushGateway fails', async () => {
    const { collector, packageId } = await packages.createOpenPackage();
    spyOnErrorLog();
    server.pushGateway.send.mockRejectedValue(new Error('Gateway is down.'));

    await packages.reservePackage(collector, packageId);

    expect(server.pushGateway.send).toHaveBeenCalled();
    expect((await packages.readStoredPackage(packageId)).listing.status).toBe(
      'reserved',
    );
  });

  test('is neither extended nor notified again by a retry', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();
    const firstReply = await packages.reservePackage(collector, packageId);
    server.clock.advance(MINUTE_MS);

    expect(await packages.reservePackage(collector, packageId)).toEqual(
      firstReply,
    );
    expect(packages.getNotifiedKinds(giver)).toEqual(['package_reserved']);
  });

  test('reads the same number of documents however many packages exist', async () => {
    const { giver, collector, stranger, packageId } =
      await packages.createOpenPackage();
    const baseline = await countDocumentReads(() =>
      packages.reservePackage(collector, packageId),
    );
    const [otherId] = await packages.postPackages(giver, 10);

    expect(
      await countDocumentReads(() =>
        packages.reservePackage(stranger, otherId),
      ),
    ).toBe(baseline);
  });
});

describe('a reservation that is 3 h 1 min old, with the sweep stopped', () => {
  let scenario;
  beforeEach(async () => {
    scenario = await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS + MINUTE_MS);
  });

  test('passes to another collector', async () => {
    const { collector, stranger, packageId } = scenario;

    const { details } = await packages.reservePackage(stranger, packageId);

    expect(details.collectorId).toBe(stranger.id);
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  test('does not name the earlier collector to the next one', async () => {
    const reply = await packages.reservePackage(
      scenario.stranger,
      scenario.packageId,
    );

    expect(JSON.stringify(reply)).not.toContain('Bartek');
  });

  test('is notified as timed out by the next write', async () => {
    await packages.reservePackage(scenario.stranger, scenario.packageId);

    expect(packages.getNotifiedKinds(scenario.collector)).toEqual([
      'reservation_timed_out',
    ]);
  });

  test('cannot be picked up', async () => {
    const call = packages.markPickedUp(scenario.collector, scenario.packageId);

    expect(await getOutcome(call)).toBe('reservation_ended');
  });
});

describe('refusals', () => {
  test('refuses a second collector', async () => {
    const { stranger, packageId } = await packages.createReservedPackage();

    expect(await getOutcome(packages.reservePackage(stranger, packageId))).toBe(
      'already_reserved',
    );
  });

  test('refuses the giver', async () => {
    const { giver, packageId } = await packages.createOpenPackage();

    expect(await getOutcome(packages.reservePackage(giver, packageId))).toBe(
      'own_package',
    );
  });

  test('refuses a caller whose deletion starts during the call', async () => {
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

    const call = packages.reservePackage(collector, packageId);

    expect(await getOutcome(call)).toBe('profile_required');
  });

  test('refuses an unknown package', async () => {
    const call = packages.reservePackage(await server.createUser(), 'unknown');

    expect(await getOutcome(call)).toBe('not_found');
  });

  test.each(['suspended', 'deleting'])(
    "refuses the package of a giver whose status is '%s'",
    async status => {
      const { giver, collector, packageId } =
        await packages.createOpenPackage();
      await server.firestore.doc(`users/${giver.id}`).update({ status });

      expect(
        await getOutcome(packages.reservePackage(collector, packageId)),
      ).toBe('package_unavailable');
    },
  );
});

describe('reliability', () => {
  test("shows each party the other's handovers and recent no-shows", async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();
    await packages.markPickedUp(collector, packageId);
    const secondId = await packages.postPackage(giver);
    await packages.reservePackage(collector, secondId);
    server.clock.advance(3 * HOUR_MS);

    const { details } = await packages.reservePackage(collector, secondId);

    expect(details.giver).toEqual({
      displayName: 'Ola',
      reliability: { givenCount: 1, collectedCount: 0, recentNoShowCount: 0 },
    });
    expect(details.collector).toEqual({
      displayName: 'Bartek',
      reliability: { givenCount: 0, collectedCount: 1, recentNoShowCount: 1 },
    });
  });
});
