import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { getHistoryRef } from '../../../functions/src/packages/store/packageRefs';
import { countDocumentReads } from '../../support/functions/countDocumentReads';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

describe('a reservation', () => {
  it('reveals the exact point and the note to the collector', async () => {
    const { collector, packageId } = await packages.createOpenPackage();

    expect(await packages.reserve(collector, packageId)).toMatchObject({
      listing: {
        status: 'reserved',
        reservedUntil: server.clock.now + 3 * HOUR_MS,
      },
      details: { lat: 52.2394, lng: 21.0259, note: 'two bags by the gate' },
    });
  });

  it('keeps the collector out of the listing', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    const listingJson = JSON.stringify(
      (await packages.readStored(packageId)).listing,
    );

    expect(listingJson).not.toContain(collector.id);
    expect(listingJson).not.toContain(collector.displayName);
  });

  it('gives the collector a copy of the listing', async () => {
    const { collector, packageId } = await packages.createReservedPackage();

    const { listing } = await packages.readStored(packageId);
    expect(await packages.readReservations(collector)).toEqual([
      { listing, returnLogId: null },
    ]);
  });

  it('notifies the giver without any address', async () => {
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

  it('succeeds when the PushGateway fails', async () => {
    const { collector, packageId } = await packages.createOpenPackage();
    spyOnErrorLog();
    server.pushGateway.send.mockRejectedValue(new Error('Gateway is down.'));

    await packages.reserve(collector, packageId);

    expect(server.pushGateway.send).toHaveBeenCalled();
    expect((await packages.readStored(packageId)).listing.status).toBe(
      'reserved',
    );
  });

  it('is neither extended nor notified again by a retry', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();
    const firstReply = await packages.reserve(collector, packageId);
    server.clock.advance(MINUTE_MS);

    expect(await packages.reserve(collector, packageId)).toEqual(firstReply);
    expect(packages.getNotifiedKinds(giver)).toEqual(['package_reserved']);
  });

  it('reads the same number of documents however many packages exist', async () => {
    const { giver, collector, stranger, packageId } =
      await packages.createOpenPackage();
    const baseline = await countDocumentReads(() =>
      packages.reserve(collector, packageId),
    );
    const [otherId] = await packages.postMany(giver, 10);

    expect(
      await countDocumentReads(() => packages.reserve(stranger, otherId)),
    ).toBe(baseline);
  });
});

describe('a reservation that is 3 h 1 min old, with the sweep stopped', () => {
  let scenario;
  beforeEach(async () => {
    scenario = await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS + MINUTE_MS);
  });

  it('passes to another collector', async () => {
    const { collector, stranger, packageId } = scenario;

    const { details } = await packages.reserve(stranger, packageId);

    expect(details.collectorId).toBe(stranger.id);
    expect(await packages.readReservations(collector)).toEqual([]);
  });

  it('does not name the earlier collector to the next one', async () => {
    const reply = await packages.reserve(scenario.stranger, scenario.packageId);

    expect(JSON.stringify(reply)).not.toContain('Bartek');
  });

  it('is notified as timed out by the next write', async () => {
    await packages.reserve(scenario.stranger, scenario.packageId);

    expect(packages.getNotifiedKinds(scenario.collector)).toEqual([
      'reservation_timed_out',
    ]);
  });

  it('cannot be picked up', async () => {
    const call = packages.markPickedUp(scenario.collector, scenario.packageId);

    expect(await getOutcome(call)).toBe('reservation_ended');
  });
});

describe('refusals', () => {
  it('refuses a second collector', async () => {
    const { stranger, packageId } = await packages.createReservedPackage();

    expect(await getOutcome(packages.reserve(stranger, packageId))).toBe(
      'already_reserved',
    );
  });

  it('refuses the giver', async () => {
    const { giver, packageId } = await packages.createOpenPackage();

    expect(await getOutcome(packages.reserve(giver, packageId))).toBe(
      'own_package',
    );
  });

  it('refuses an unknown package', async () => {
    const call = packages.reserve(await server.createUser(), 'unknown');

    expect(await getOutcome(call)).toBe('not_found');
  });

  it.each(['suspended', 'deleting'])(
    "refuses the package of a giver whose status is '%s'",
    async status => {
      const { giver, collector, packageId } =
        await packages.createOpenPackage();
      await server.firestore.doc(`users/${giver.id}`).update({ status });

      expect(await getOutcome(packages.reserve(collector, packageId))).toBe(
        'package_unavailable',
      );
    },
  );
});

describe('limits', () => {
  let collector;
  let packageIds;
  beforeEach(async () => {
    collector = await server.createUser();
    packageIds = await packages.postMany(await server.createUser(), 1);
  });

  async function reserveThreeOtherPackages() {
    const otherIds = await packages.postMany(await server.createUser(), 3);
    for (const packageId of otherIds) {
      await packages.reserve(collector, packageId);
    }
    return otherIds;
  }
  const reserveNext = () =>
    getOutcome(packages.reserve(collector, packageIds[0]));

  it('refuses a fourth active reservation', async () => {
    await reserveThreeOtherPackages();

    expect(await reserveNext()).toBe('reservation_limit');
  });

  it('frees a slot at pickup', async () => {
    const [firstId] = await reserveThreeOtherPackages();
    await packages.markPickedUp(collector, firstId);

    expect(await reserveNext()).toBe('ok');
  });

  it('does not count reservations that timed out', async () => {
    await reserveThreeOtherPackages();
    server.clock.advance(3 * HOUR_MS);

    expect(await reserveNext()).toBe('ok');
  });

  it('refuses a seventh reservation after six cancellations, until 24 h pass', async () => {
    for (let round = 0; round < 6; round += 1) {
      await packages.reserve(collector, packageIds[0]);
      await packages.cancelReservation(collector, packageIds[0]);
    }

    await expect(
      packages.reserve(collector, packageIds[0]),
    ).rejects.toMatchObject({
      failure: {
        code: 'reservation_daily_limit',
        retryAt: server.clock.now + DAY_MS,
      },
    });
    server.clock.advance(DAY_MS);
    expect(await reserveNext()).toBe('ok');
  });

  it('prunes history that no limit depends on', async () => {
    await packages.reserve(collector, packageIds[0]);
    await packages.cancelReservation(collector, packageIds[0]);
    server.clock.advance(DAY_MS);

    const { details } = await packages.reserve(collector, packageIds[0]);

    const history = await getHistoryRef(server.firestore, collector.id).get();
    expect(Object.keys(history.data().entriesById)).toEqual([
      details.reservationId,
    ]);
  });
});

describe('reliability', () => {
  it("shows each party the other's handovers and recent no-shows", async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();
    await packages.markPickedUp(collector, packageId);
    const secondId = await packages.post(giver);
    await packages.reserve(collector, secondId);
    server.clock.advance(3 * HOUR_MS);

    const { details } = await packages.reserve(collector, secondId);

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
