import { HOUR_MS } from '@kapsel/domain/common';
import { setPackageHidden } from '@kapsel/domain/packages';
import { detachUserFromPackages } from '../../../functions/src/packages/detachUserFromPackages';
import { updatePackage } from '../../../functions/src/packages/store/packageTransaction';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const race = (...calls) => Promise.all(calls.map(getOutcome));
const countOutcome = (outcomes, expected) =>
  outcomes.filter(outcome => outcome === expected).length;

async function deleteAccount(user) {
  await server.firestore.doc(`users/${user.id}`).update({ status: 'deleting' });
  await detachUserFromPackages(server.getContext(), user.id);
}

it('gives a package to one of 50 collectors, in each of 20 rounds', async () => {
  const giver = await server.createUser();
  const collectors = await Promise.all(
    Array.from({ length: 50 }, () => server.createUser()),
  );

  for (let round = 0; round < 20; round += 1) {
    const packageId = await packages.post(giver);

    const outcomes = await race(
      ...collectors.map(collector => packages.reserve(collector, packageId)),
    );

    expect(countOutcome(outcomes, 'ok')).toBe(1);
    expect(countOutcome(outcomes, 'already_reserved')).toBe(49);
    // Frees the winner's slot, so that no round depends on the cap.
    await packages.confirmHandover(giver, packageId);
  }
}, 240_000);

it('gives one collector exactly 3 of 10 packages requested at once', async () => {
  const collector = await server.createUser();
  const packageIds = await packages.postMany(await server.createUser(), 10);

  const outcomes = await race(
    ...packageIds.map(packageId => packages.reserve(collector, packageId)),
  );

  expect(countOutcome(outcomes, 'ok')).toBe(3);
  expect(countOutcome(outcomes, 'reservation_limit')).toBe(7);
  expect(await packages.readReservations(collector)).toHaveLength(3);
});

it('counts one pickup when both parties confirm at once', async () => {
  const { giver, collector, packageId } =
    await packages.createReservedPackage();

  await Promise.all([
    packages.markPickedUp(collector, packageId),
    packages.confirmHandover(giver, packageId),
  ]);

  expect((await packages.readProfile(giver)).givenCount).toBe(1);
  expect((await packages.readProfile(collector)).collectedCount).toBe(1);
});

describe('reserve racing', () => {
  it('an edit gives the collector the stored note', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();

    const [reply, editOutcome] = await Promise.all([
      packages.reserve(collector, packageId),
      getOutcome(packages.edit(giver, packageId, { note: 'behind the shed' })),
    ]);

    expect([
      ['ok', 'behind the shed'],
      ['package_not_editable', 'two bags by the gate'],
    ]).toContainEqual([editOutcome, reply.details.note]);
    expect((await packages.readStored(packageId)).details).toEqual(
      reply.details,
    );
  });

  it('a delete lets exactly one succeed', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();

    const outcomes = await race(
      packages.reserve(collector, packageId),
      packages.cancel(giver, packageId, 'open'),
    );

    expect([
      ['ok', 'package_not_editable'],
      ['package_unavailable', 'ok'],
    ]).toContainEqual(outcomes);
  });

  it('the sweep keeps the new reservation and notifies the timeout once', async () => {
    const { collector, stranger, packageId } =
      await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS);

    await Promise.all([
      packages.reserve(stranger, packageId),
      runSweep(server.getContext()),
    ]);

    const { details } = await packages.readStored(packageId);
    expect(details.collectorId).toBe(stranger.id);
    expect(packages.getNotifiedKinds(collector)).toEqual([
      'reservation_timed_out',
    ]);
  });

  it('hiding leaves the package hidden', async () => {
    const { collector, packageId } = await packages.createOpenPackage();

    const [outcome] = await race(
      packages.reserve(collector, packageId),
      updatePackage(server.getContext(), packageId, state =>
        setPackageHidden(state, true, server.clock.now),
      ),
    );

    expect((await packages.readStored(packageId)).listing).toMatchObject({
      hidden: true,
      listed: false,
      status: outcome === 'ok' ? 'reserved' : 'open',
    });
  });

  it('a block leaves no reservation between the two', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();
    const secondId = await packages.post(giver);
    const { details } = await packages.readStored(packageId);

    await race(
      packages.reserve(collector, secondId),
      packages.block(giver, packageId, details.reservationId),
    );

    expect(await packages.readReservations(collector)).toEqual([]);
  });

  it.each(['giver', 'collector'])(
    "the deletion of the %s's account leaves no reservation",
    async role => {
      const scenario = await packages.createOpenPackage();
      const { collector, packageId } = scenario;

      await race(
        packages.reserve(collector, packageId),
        deleteAccount(scenario[role]),
      );

      expect(await packages.readReservations(collector)).toEqual([]);
    },
  );
});
