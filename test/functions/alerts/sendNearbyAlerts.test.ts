import { listAlertCells } from '@kapsel/domain/alerts';
import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { getSubscriptionsRef } from '../../../functions/src/alerts/alertRefs';
import {
  ALERT_PAGE_SIZE,
  sendNearbyAlerts,
} from '../../../functions/src/alerts/sendNearbyAlerts';
import { getBlocksRef } from '../../../functions/src/blocks/blockRefs';
import { createInboxPushGateway } from '../../../functions/src/notifications/inboxPushGateway';
import { getInboxRef } from '../../../functions/src/notifications/inboxRefs';
import { getProfileRef } from '../../../functions/src/runtime/collections';
import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { buildProfile } from '../../factories/buildProfile';
import { countDocumentReads } from '../../support/functions/countDocumentReads';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const actions = createPackageActions(server);

const { center } = buildAlertSettings();
const CENTER_1200_M_NORTH = { ...center, lat: center.lat + 0.0108 };
const KRAKOW = { lat: 50.0614, lng: 19.9366 };

let giver;
let subscriberCount = 0;

beforeEach(async () => {
  server.clock.set(Date.parse('2027-01-12T12:00:00+01:00'));
  giver = await server.createUser();
});

function storeSubscription({ id: userId }, overrides = {}) {
  const settings = buildAlertSettings(overrides);
  return getSubscriptionsRef(server.firestore)
    .doc(userId)
    .set({
      ...settings,
      userId,
      updatedAt: 0,
      cells: listAlertCells(settings),
    });
}

async function createSubscriber(settings = {}, profileOverrides = {}) {
  const user = buildProfile({
    id: `subscriber-${subscriberCount++}`,
    ...profileOverrides,
  });
  await getProfileRef(server.firestore, user.id).set(user);
  await storeSubscription(user, settings);
  return user;
}

function createSubscribers(count, settings = {}) {
  return Promise.all(
    Array.from({ length: count }, () => createSubscriber(settings)),
  );
}

async function postAndAlert() {
  const packageId = await actions.postPackage(giver);
  await sendNearbyAlerts(server.getContext(), packageId);
  return packageId;
}

test('a matching subscriber is alerted with the value and no location', async () => {
  const subscriber = await createSubscriber({ minValue: 5 });

  const packageId = await postAndAlert();

  expect(server.pushGateway.getPayloads(subscriber.id)).toEqual([
    {
      id: expect.any(String),
      kind: 'nearby_package',
      recipientRole: 'collector',
      packageId,
      estValue: 9,
    },
  ]);
});

test.each([
  ['the package is beyond the radius', { center: CENTER_1200_M_NORTH }, {}],
  ['the value is below the minimum', { minValue: 10 }, {}],
  [
    'it is quiet hours',
    { quietHours: { fromMinute: 11 * 60, toMinute: 13 * 60 } },
    {},
  ],
  ['the subscriber is suspended', {}, { status: 'suspended' }],
  ['the subscriber is being deleted', {}, { status: 'deleting' }],
])('nobody is alerted when %s', async (_description, settings, profile) => {
  await createSubscriber(settings, profile);

  await postAndAlert();

  expect(server.pushGateway.sends).toEqual([]);
});

test('the giver is not alerted', async () => {
  await storeSubscription(giver);

  await postAndAlert();

  expect(server.pushGateway.sends).toEqual([]);
});

test('a block in either direction prevents the alert', async () => {
  const [blocked, blocker] = await createSubscribers(2);
  await getBlocksRef(server.firestore, giver.id)
    .doc(blocked.id)
    .set({ id: blocked.id });
  await getBlocksRef(server.firestore, blocker.id)
    .doc(giver.id)
    .set({ id: giver.id });

  await postAndAlert();

  expect(server.pushGateway.sends).toEqual([]);
});

test.each([
  [
    'is already reserved',
    async packageId =>
      actions.reservePackage(await server.createUser(), packageId),
  ],
  ['is over an hour old', async () => server.clock.advance(HOUR_MS + 1)],
])('a package that %s alerts nobody', async (_description, changePackage) => {
  const subscriber = await createSubscriber();
  const packageId = await actions.postPackage(giver);
  await changePackage(packageId);

  await sendNearbyAlerts(server.getContext(), packageId);

  expect(server.pushGateway.getPayloads(subscriber.id)).toEqual([]);
});

test('the daily cap holds until the next day', async () => {
  const subscriber = await createSubscriber({ dailyCap: 1 });
  const firstId = await postAndAlert();
  await postAndAlert();

  server.clock.advance(DAY_MS);
  const nextDayId = await postAndAlert();

  expect(server.pushGateway.getPayloads(subscriber.id)).toMatchObject([
    { packageId: firstId },
    { packageId: nextDayId },
  ]);
});

test('an event delivered three times notifies once and counts once', async () => {
  const subscriber = await createSubscriber({ dailyCap: 3 });
  const [repeatedId, nextId] = await actions.postPackages(giver, 2);
  const pushGateway = createInboxPushGateway(
    server.firestore,
    server.clock.now,
  );

  for (const packageId of [repeatedId, repeatedId, repeatedId, nextId]) {
    await sendNearbyAlerts({ ...server.getContext(), pushGateway }, packageId);
  }

  const { docs } = await getInboxRef(server.firestore, subscriber.id).get();
  expect(docs.map(snapshot => snapshot.get('packageId')).sort()).toEqual(
    [repeatedId, nextId].sort(),
  );
});

test('more subscribers than one page holds are all alerted', async () => {
  await createSubscribers(ALERT_PAGE_SIZE + 1);

  await postAndAlert();

  expect(
    new Set(server.pushGateway.sends.map(({ userId }) => userId)).size,
  ).toBe(ALERT_PAGE_SIZE + 1);
});

test('reads do not grow with subscribers who do not match', async () => {
  await createSubscribers(2);
  const [firstId, secondId] = await actions.postPackages(giver, 2);
  const countReads = packageId =>
    countDocumentReads(() => sendNearbyAlerts(server.getContext(), packageId));
  const readCount = await countReads(firstId);

  await createSubscribers(15, { center: KRAKOW });
  await createSubscribers(15, { minValue: 20 });

  expect(await countReads(secondId)).toBe(readCount);
});
