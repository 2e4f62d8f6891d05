import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { getHistoryRef } from '../../../functions/src/packages/store/packageRefs';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

let collector;
let packageIds;
beforeEach(async () => {
  collector = await server.createUser();
  packageIds = await packages.postPackages(await server.createUser(), 1);
});

async function reserveThreeOtherPackages() {
  const otherIds = await packages.postPackages(await server.createUser(), 3);
  for (const packageId of otherIds) {
    await packages.reservePackage(collector, packageId);
  }
  return otherIds;
}
const reserveNext = () =>
  getOutcome(packages.reservePackage(collector, packageIds[0]));

test('refuses a fourth active reservation', async () => {
  await reserveThreeOtherPackages();

  expect(await reserveNext()).toBe('reservation_limit');
});

test('frees a slot at pickup', async () => {
  const [firstId] = await reserveThreeOtherPackages();
  await packages.markPickedUp(collector, firstId);

  expect(await reserveNext()).toBe('ok');
});

test('does not count reservations that timed out', async () => {
  await reserveThreeOtherPackages();
  server.clock.advance(3 * HOUR_MS);

  expect(await reserveNext()).toBe('ok');
});

test('refuses a seventh reservation after six cancellations, until 24 h pass', async () => {
  for (let round = 0; round < 6; round += 1) {
    await packages.reservePackage(collector, packageIds[0]);
    await packages.cancelReservation(collector, packageIds[0]);
  }

  await expect(
    packages.reservePackage(collector, packageIds[0]),
  ).rejects.toMatchObject({
    failure: {
      code: 'reservation_daily_limit',
      retryAt: server.clock.now + DAY_MS,
    },
  });
  server.clock.advance(DAY_MS);
  expect(await reserveNext()).toBe('ok');
});

test('prunes history that no limit depends on', async () => {
  await packages.reservePackage(collector, packageIds[0]);
  await packages.cancelReservation(collector, packageIds[0]);
  server.clock.advance(DAY_MS);

  const { details } = await packages.reservePackage(collector, packageIds[0]);

  const history = await getHistoryRef(server.firestore, collector.id).get();
  expect(Object.keys(history.data().entriesById)).toEqual([
    details.reservationId,
  ]);
});
