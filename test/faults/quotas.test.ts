import { DAY_MS } from '@kapsel/domain/common';
import {
  moderateCallable,
  MODERATOR_DAILY_QUOTA,
  MODERATOR_OPERATIONS,
} from '../../functions/src/moderation/moderate';
import { getOutcome } from '../functions/packages/getOutcome';
import { START_TIME } from './support/examples';
import { CALLABLE_NAMES, setUpFixture } from './support/setUpFixture';

const fixture = setUpFixture();

/** The calls of a busy café's day, which each quota must exceed. */
const BUSY_DAY_CALL_COUNTS = {
  addMachine: 10,
  blockUser: 10,
  editPackage: 60,
  exportAccount: 3,
  exportBusinessReport: 20,
  flagContent: 10,
  getBusinessReport: 100,
  logReturn: 20,
  postPackage: 60,
  reportMachineStatus: 30,
  reservePackage: 60,
  saveAlertSubscription: 10,
  sendMessage: 80,
  suggestProduct: 30,
};

const BOUNDED_WITHOUT_QUOTA = [
  // Once an account.
  'createProfile',
  'deleteAccount',
  // Hourly limits for each e-mail address and IP address.
  'requestSignInCode',
  // Once a reservation.
  'cancelPackage',
  'cancelReservation',
  'confirmHandover',
  'markPickedUp',
  'reportPackageMissing',
  // They share the quota of `moderate`.
  ...MODERATOR_OPERATIONS.map(({ contract }) => contract.name),
];

function setUseCount(name, useCount, userId = fixture.getCallerId(name)) {
  const windowEnd = (Math.floor(START_TIME / DAY_MS) + 1) * DAY_MS;
  return fixture.server.firestore
    .doc(`users/${userId}/quotas/${name}_${windowEnd}`)
    .set({ useCount });
}

beforeEach(fixture.restoreFixture);

describe.each(Object.entries(BUSY_DAY_CALL_COUNTS))('%s', (name, callCount) => {
  test(`allows more than ${callCount} calls a day`, async () => {
    await setUseCount(name, callCount);

    expect(await getOutcome(fixture.callExample(name))).toBe('ok');
  });

  test('refuses the 1,000th call of a day and stores nothing', async () => {
    await setUseCount(name, 999);

    expect(await getOutcome(fixture.callExample(name))).toBe('rate_limited');
    expect((await fixture.readChanges()).writtenDocuments).toEqual([]);
  });
});

test("a moderator's operations are refused past their shared quota", async () => {
  const moderator = await fixture.server.createUser({ isModerator: true });
  await setUseCount('moderate', MODERATOR_DAILY_QUOTA, moderator.id);

  const call = fixture.server.call(moderateCallable, moderator, {
    operation: 'getQueueCounts',
    input: {},
  });

  expect(await getOutcome(call)).toBe('rate_limited');
});

test('a quota ends with its day', async () => {
  await setUseCount('suggestProduct', 999);
  fixture.server.clock.advance(DAY_MS);

  expect(await getOutcome(fixture.callExample('suggestProduct'))).toBe('ok');
});

test.each(
  CALLABLE_NAMES.filter(
    name =>
      !(name in BUSY_DAY_CALL_COUNTS) && !BOUNDED_WITHOUT_QUOTA.includes(name),
  ),
)('%s, which has no quota, creates no document', async name => {
  await fixture.callExample(name);

  expect((await fixture.readChanges()).createdCount).toBe(0);
});
