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

const getOutcomes = (...calls) => Promise.all(calls.map(getOutcome));
const countOutcome = (outcomes, expected) =>
  outcomes.filter(outcome => outcome === expected).length;

async function deleteAccount(user) {
  await server.firestore.doc(`users/${user.id}`).update({ status: 'deleting' });
  await detachUserFromPackages(server.getContext(), user.id);
}

test('gives a package to one of 50 collectors, in each of 20 rounds', async () => {
  const giver = await server.createUser();
  const collectors = await Promise.all(
    Array.from({ length: 50 }, () => server.createUser()),
  );

  for (let round = 0; round < 20; round += 1) {
    const packageId = await packages.postPackage(giver);

    const outcomes = await getOutcomes(
      ...collectors.map(collector =>
        packages.reservePackage(collector, packageId),
      ),
    );

    expect(countOutcome(outcomes, 'ok')).toBe(1);
    expect(countOutcome(outcomes, 'already_reserved')).toBe(49);
    // Frees the winner's slot, so that no round depends on the cap.
    await packages.confirmHandover(giver, packageId);
  }
}, 240_000);

test('gives one collector exactly 3 of 10 packages requested at once', async () => {
  const collector = await server.createUser();
  const packageIds = await packages.postPackages(await server.createUser(), 10);

  const outcomes = await getOutcomes(
    ...packageIds.map(packageId =>
      packages.reservePackage(collector, packageId),
    ),
  );

  expect(countOutcome(outcomes, 'ok')).toBe(3);
  expect(countOutcome(outcomes, 'reservation_limit')).toBe(7);
  expect(await packages.readReservations(collector)).toHaveLength(3);
});

test('counts one pickup when both parties confirm at once', async () => {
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
  test('an edit gives the collector the stored note', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();

    const [reply, editOutcome] = await Promise.all([
      packages.reservePackage(collector, packageId),
      getOutcome(
        packages.editPackage(giver, packageId, { note: 'behind the shed' }),
      ),
    ]);

    expect([
      ['ok', 'behind the shed'],
      ['package_not_editable', 'two bags by the gate'],
    ]).toContainEqual([editOutcome, reply.details.note]);
    expect((await packages.readStoredPackage(packageId)).details).toEqual(
      reply.details,
    );
  });

  test('a delete lets exactly one succeed', async () => {
    const { giver, collector, packageId } = await packages.createOpenPackage();

    const outcomes = await getOutcomes(
      packages.reservePackage(collector, packageId),
      packages.cancelPackage(giver, packageId, 'open'),
    );

    expect([
      ['ok', 'package_not_editable'],
      ['package_unavailable', 'ok'],
    ]).toContainEqual(outcomes);
  });

  test('the sweep keeps the new reservation and notifies the timeout once', async () => {
    const { collector, stranger, packageId } =
      await packages.createReservedPackage();
    server.clock.advance(3 * HOUR_MS);

    await Promise.all([
      packages.reservePackage(stranger, packageId),
      runSweep(server.getContext()),
    ]);

    const { details } = await packages.readStoredPackage(packageId);
    expect(details.collectorId).toBe(stranger.id);
    expect(packages.getNotifiedKinds(collector)).toEqual([
      'reservation_timed_out',
    ]);
  });

  test('hiding leaves the package hidden', async () => {
    const { collector, packageId } = await packages.createOpenPackage();

    const [outcome] = await getOutcomes(
      packages.reservePackage(collector, packageId),
      updatePackage(server.getContext(), packageId, state =>
        setPackageHidden(state, true, server.clock.now),
      ),
    );

    expect((await packages.readStoredPackage(packageId)).listing).toMatchObject(
      {
        hidden: true,
        listed: false,
        status: outcome === 'ok' ? 'reserved' : 'open',
      },
    );
  });

  test('a block leaves no reservation between the two', async () => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage();
    const secondId = await packages.postPackage(giver);
    const { details } = await packages.readStoredPackage(packageId);

    await getOutcomes(
      packages.reservePackage(collector, secondId),
      packages.blockUser(giver, packageId, details.reservationId),
    );

    expect(await packages.readReservations(collector)).toEqual([]);
  });

  test.each(['giver', 'collector'])(
    "the deletion of the %s's account leaves no reservation",
    async role => {
      const scenario = await packages.createOpenPackage();
      const { collector, packageId } = scenario;

      await getOutcomes(
        packages.reservePackage(collector, packageId),
        deleteAccount(scenario[role]),
      );

      expect(await packages.readReservations(collector)).toEqual([]);
    },
  );
});
