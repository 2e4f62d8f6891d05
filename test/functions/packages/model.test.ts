import { DomainError, HOUR_MS } from '@kapsel/domain/common';
import {
  canReadPrivateData,
  getPackageStatus,
  setPackageHidden,
} from '@kapsel/domain/packages';
import fc from 'fast-check';
import { updatePackage } from '../../../functions/src/packages/store/packageTransaction';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { buildPhotoBase64 } from '../../factories/buildPhoto';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from './packageActions';
import {
  advanceModel,
  canReadDetails,
  countReservations,
  getExpectedChanges,
} from './packageModel';

const server = setUpServer();
const packages = createPackageActions(server);

const STEP_COUNT = 100;
const USER_COUNT = 3;
// Steps choose among the newest packages, most of which are still on offer.
const CANDIDATE_COUNT = 8;
const ACTION_WEIGHTS = {
  postPackage: 4,
  reservePackage: 15,
  cancelReservation: 1,
  reportMissing: 1,
  markPickedUp: 2,
  confirmHandover: 1,
  cancelPackage: 1,
  editPackage: 1,
  toggleHidden: 1,
  advanceClock: 2,
  sweep: 1,
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
      Array(weight).fill(action),
    ),
  ),
  // One user makes most of the calls, so that they reach the cap.
  userIndex: fc.constantFrom(0, 1, 1, 1, 1, 2),
  isByParty: fc.boolean(),
  packageIndex: fc.nat(CANDIDATE_COUNT - 1),
  hours: fc.constantFrom(1, 2, 3, 3, 24, 72),
});

let users;
let items;
let refusalCodes;

async function postPackage(giver) {
  items.unshift({
    id: await packages.postPackage(giver, {}, await buildPhotoBase64()),
    giverId: giver.id,
    status: 'open',
    hidden: false,
    availableUntil: server.clock.now + 48 * HOUR_MS,
    collectorId: null,
    deadline: 0,
  });
}

function chooseCaller({ action, userIndex, isByParty }, item) {
  const isGiverAction = [
    'confirmHandover',
    'cancelPackage',
    'editPackage',
  ].includes(action);
  const partyId = isGiverAction ? item.giverId : item.collectorId;
  return isByParty && partyId ? { id: partyId } : users[userIndex];
}

async function callTransition(action, caller, item) {
  const { now } = server.clock;
  const changes = getExpectedChanges(items, item, action, caller.id, now);
  const result = await packages[action](caller, item.id).catch(error => error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(DomainError);
    refusalCodes.add(result.failure.code);
    // The model leaves the daily limits to their own tests.
    const isLimited = result.failure.code === 'reservation_daily_limit';
    expect(isLimited ? null : changes).toBeNull();
    return;
  }
  Object.assign(item, changes);
  advanceModel(item, now);
  expect(result.details !== null).toBe(canReadDetails(item, caller.id));
  // A duplicate delivery must succeed, and the model expects no second effect.
  await packages[action](caller, item.id);
}

async function runStep(step) {
  const item = items[step.packageIndex];
  switch (step.action) {
    case 'postPackage':
      return postPackage(users[step.isByParty ? 0 : step.userIndex]);
    case 'sweep':
      return runSweep(server.getContext());
    case 'advanceClock':
      server.clock.advance(step.hours * HOUR_MS);
      return items.forEach(each => advanceModel(each, server.clock.now));
    case 'toggleHidden':
      item.hidden = !item.hidden;
      return updatePackage(server.getContext(), item.id, state =>
        setPackageHidden(state, item.hidden, server.clock.now),
      );
    default:
      return callTransition(step.action, chooseCaller(step, item), item);
  }
}

async function readDatabase() {
  const snapshots = await Promise.all(
    ['users', 'packages', 'private', 'reservations'].map(collectionId =>
      server.firestore.collectionGroup(collectionId).get(),
    ),
  );
  const documents = snapshots.flatMap(snapshot => snapshot.docs);
  return new Map(documents.map(each => [each.ref.path, each.data()]));
}

function checkPackage(database, item) {
  const { now } = server.clock;
  const path = `packages/${item.id}`;
  const listing = database.get(path);
  const details = database.get(`${path}/private/details`);
  const photo = database.get(`${path}/private/photo`);

  expect(getPackageStatus(listing, now)).toBe(item.status);
  expect(listing.listed).toBe(
    !item.hidden && ['open', 'reserved'].includes(listing.status),
  );
  for (const { id } of users) {
    const expected = canReadDetails(item, id);
    expect(canReadPrivateData(details, id, now)).toBe(expected);
    expect(canReadPrivateData(photo ?? details, id, now)).toBe(expected);
    expect(JSON.stringify(listing).includes(id)).toBe(id === item.giverId);
    const hasCopy = id === item.collectorId || id === details.collectorId;
    expect(
      database.get(`users/${id}/reservations/${item.id}`)?.listing,
    ).toEqual(hasCopy ? listing : undefined);
  }
}

function checkUser(database, { id }) {
  const pickups = items.filter(({ status }) =>
    ['picked_up', 'completed'].includes(status),
  );
  expect(database.get(`users/${id}`)).toMatchObject({
    givenCount: pickups.filter(item => item.giverId === id).length,
    collectedCount: pickups.filter(item => item.collectorId === id).length,
  });
  expect(countReservations(items, id)).toBeLessThanOrEqual(3);
  const sentIds = server.pushGateway.getPayloads(id).map(payload => payload.id);
  expect(new Set(sentIds).size).toBe(sentIds.length);
}

test.each([1, 2])(
  'matches the model after every random step, with seed %i',
  async seed => {
    users = await Promise.all(
      Array.from({ length: USER_COUNT }, () => server.createUser()),
    );
    items = [];
    refusalCodes = new Set();
    while (items.length < CANDIDATE_COUNT) {
      await postPackage(users[0]);
    }

    const parameters = { seed, numRuns: STEP_COUNT, unbiased: true };
    for (const step of fc.sample(stepArbitrary, parameters)) {
      await runStep(step);

      const database = await readDatabase();
      items.forEach(item => checkPackage(database, item));
      users.forEach(user => checkUser(database, user));
    }
    // A seed that never reaches the cap would not test it.
    expect(refusalCodes).toContain('reservation_limit');
  },
  120_000,
);
