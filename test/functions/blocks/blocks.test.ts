import { HOUR_MS } from '@kapsel/domain/common';
import { getBlocksRef } from '../../../functions/src/blocks/blockRefs';
import { deleteBlocksOfUser } from '../../../functions/src/blocks/deleteBlocksOfUser';
import { unblockUserCallable } from '../../../functions/src/blocks/unblockUser';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

let users;
let packageId;
beforeEach(async () => {
  ({ packageId, ...users } = await packages.createReservedPackage());
});

const blockOtherParty = (caller, id = packageId) =>
  packages.blockUser(caller, id);
const unblockUser = (caller, blocked) =>
  server.call(unblockUserCallable, caller, { blockId: blocked.id });
const readBlockedNames = async user =>
  (await getBlocksRef(server.firestore, user.id).get()).docs.map(
    snapshot => snapshot.data().displayName,
  );
const reserveAgain = () =>
  getOutcome(packages.reservePackage(users.collector, packageId));

describe.each([
  ['giver', 'collector', 'package_cancelled'],
  ['collector', 'giver', 'reservation_cancelled'],
])('a block by the %s', (role, otherRole, notificationKind) => {
  test('is listed once, for the blocker only', async () => {
    await blockOtherParty(users[role]);
    await blockOtherParty(users[role]);

    expect(await readBlockedNames(users[role])).toEqual([
      users[otherRole].displayName,
    ]);
    expect(await readBlockedNames(users[otherRole])).toEqual([]);
  });

  test('reopens the package and notifies the other party', async () => {
    await blockOtherParty(users[role]);

    expect((await packages.readStoredPackage(packageId)).listing.status).toBe(
      'open',
    );
    expect(packages.getNotifiedKinds(users[otherRole])).toContain(
      notificationKind,
    );
  });

  test('is not a no-show for the collector', async () => {
    await blockOtherParty(users[role]);
    server.clock.advance(4 * HOUR_MS);

    const otherId = await packages.postPackage(users.stranger);
    const { details } = await packages.reservePackage(users.collector, otherId);

    expect(details.collector.reliability.recentNoShowCount).toBe(0);
  });

  test('is possible after a timeout', async () => {
    server.clock.advance(4 * HOUR_MS);

    expect((await blockOtherParty(users[role])).id).toBe(users[otherRole].id);
  });

  test('refuses reservations until the blocker lifts it', async () => {
    await blockOtherParty(users[role]);

    await unblockUser(users[otherRole], users[role]);
    expect(await reserveAgain()).toBe('package_unavailable');

    await unblockUser(users[role], users[otherRole]);
    expect(await reserveAgain()).toBe('ok');
  });
});

test('ends reservations in both directions and no others', async () => {
  const { giver, collector, stranger } = users;
  await packages.reservePackage(giver, await packages.postPackage(collector));
  const unrelatedId = await packages.postPackage(stranger);
  await packages.reservePackage(collector, unrelatedId);

  await blockOtherParty(giver);

  expect(await packages.readReservations(giver)).toEqual([]);
  expect(await packages.readReservations(collector)).toMatchObject([
    { listing: { id: unrelatedId } },
  ]);
});

test('lets an earlier collector block the giver after a new reservation', async () => {
  await packages.cancelReservation(users.collector, packageId);
  await packages.reservePackage(users.stranger, packageId);

  expect((await blockOtherParty(users.collector)).id).toBe(users.giver.id);
});

test("does not apply a giver's retry to the next collector", async () => {
  const { details } = await packages.readStoredPackage(packageId);
  await packages.blockUser(users.giver, packageId, details.reservationId);
  await packages.reservePackage(users.stranger, packageId);

  const retry = packages.blockUser(
    users.giver,
    packageId,
    details.reservationId,
  );

  expect(await getOutcome(retry)).toBe('not_found');
  expect(await packages.readReservations(users.stranger)).toHaveLength(1);
});

test('refuses a user who is not a party', async () => {
  expect(await getOutcome(blockOtherParty(users.stranger))).toBe(
    'permission_denied',
  );
});

test('refuses a giver whose package nobody has reserved', async () => {
  const openId = await packages.postPackage(users.giver);

  expect(await getOutcome(blockOtherParty(users.giver, openId))).toBe(
    'not_found',
  );
});

test("removes a deleted user from other users' lists", async () => {
  await blockOtherParty(users.giver);

  await deleteBlocksOfUser(server.firestore, users.collector.id);

  expect(await readBlockedNames(users.giver)).toEqual([]);
});
