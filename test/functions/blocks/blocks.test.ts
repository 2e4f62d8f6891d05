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

const block = (caller, id = packageId) => packages.block(caller, id);
const unblock = (caller, blocked) =>
  server.call(unblockUserCallable, caller, { blockId: blocked.id });
const readBlockedNames = async user =>
  (await getBlocksRef(server.firestore, user.id).get()).docs.map(
    snapshot => snapshot.data().displayName,
  );
const reserveAgain = () =>
  getOutcome(packages.reserve(users.collector, packageId));

describe.each([
  ['giver', 'collector', 'package_cancelled'],
  ['collector', 'giver', 'reservation_cancelled'],
])('a block by the %s', (role, otherRole, notificationKind) => {
  it('is listed once, for the blocker only', async () => {
    await block(users[role]);
    await block(users[role]);

    expect(await readBlockedNames(users[role])).toEqual([
      users[otherRole].displayName,
    ]);
    expect(await readBlockedNames(users[otherRole])).toEqual([]);
  });

  it('reopens the package and notifies the other party', async () => {
    await block(users[role]);

    expect((await packages.readStored(packageId)).listing.status).toBe('open');
    expect(packages.getNotifiedKinds(users[otherRole])).toContain(
      notificationKind,
    );
  });

  it('is not a no-show for the collector', async () => {
    await block(users[role]);
    server.clock.advance(4 * HOUR_MS);

    const otherId = await packages.post(users.stranger);
    const { details } = await packages.reserve(users.collector, otherId);

    expect(details.collector.reliability.recentNoShowCount).toBe(0);
  });

  it('is possible after a timeout', async () => {
    server.clock.advance(4 * HOUR_MS);

    expect((await block(users[role])).id).toBe(users[otherRole].id);
  });

  it('refuses reservations until the blocker lifts it', async () => {
    await block(users[role]);

    await unblock(users[otherRole], users[role]);
    expect(await reserveAgain()).toBe('package_unavailable');

    await unblock(users[role], users[otherRole]);
    expect(await reserveAgain()).toBe('ok');
  });
});

it('ends reservations in both directions and no others', async () => {
  const { giver, collector, stranger } = users;
  await packages.reserve(giver, await packages.post(collector));
  const unrelatedId = await packages.post(stranger);
  await packages.reserve(collector, unrelatedId);

  await block(giver);

  expect(await packages.readReservations(giver)).toEqual([]);
  expect(await packages.readReservations(collector)).toMatchObject([
    { listing: { id: unrelatedId } },
  ]);
});

it('lets an earlier collector block the giver after a new reservation', async () => {
  await packages.cancelReservation(users.collector, packageId);
  await packages.reserve(users.stranger, packageId);

  expect((await block(users.collector)).id).toBe(users.giver.id);
});

it("does not apply a giver's retry to the next collector", async () => {
  const { details } = await packages.readStored(packageId);
  await packages.block(users.giver, packageId, details.reservationId);
  await packages.reserve(users.stranger, packageId);

  const retry = packages.block(users.giver, packageId, details.reservationId);

  expect(await getOutcome(retry)).toBe('not_found');
  expect(await packages.readReservations(users.stranger)).toHaveLength(1);
});

it('refuses a user who is not a party', async () => {
  expect(await getOutcome(block(users.stranger))).toBe('permission_denied');
});

it('refuses a giver whose package nobody has reserved', async () => {
  const openId = await packages.post(users.giver);

  expect(await getOutcome(block(users.giver, openId))).toBe('not_found');
});

it("removes a deleted user from other users' lists", async () => {
  await block(users.giver);

  await deleteBlocksOfUser(server.firestore, users.collector.id);

  expect(await readBlockedNames(users.giver)).toEqual([]);
});
