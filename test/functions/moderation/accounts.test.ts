import { MINUTE_MS } from '@kapsel/domain/common';
import {
  getAccountContract,
  listAccountsContract,
  listActionsContract,
  reinstateAccountContract,
  suspendAccountContract,
} from '@kapsel/domain/moderation';
import { anonymizeUserInModeration } from '../../../functions/src/moderation/anonymizeUserInModeration';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

const suspendUser = user =>
  actions.callOperation(moderator, suspendAccountContract, {
    userId: user.id,
    reason: 'Fake packages',
  });
const reinstateUser = user =>
  actions.callOperation(moderator, reinstateAccountContract, {
    userId: user.id,
  });

describe('suspension', () => {
  test('stops the user from posting until they are reinstated', async () => {
    const user = await server.createUser();

    await suspendUser(user);
    expect(await getOutcome(actions.postPackage(user))).toBe(
      'account_suspended',
    );

    await reinstateUser(user);
    expect(await getOutcome(actions.postPackage(user))).toBe('ok');
  });

  test("cancels a giver's reserved package and tells the collector", async () => {
    const { giver, collector, packageId } =
      await actions.createReservedPackage();

    await suspendUser(giver);

    expect((await actions.readStoredPackage(packageId)).listing.status).toBe(
      'cancelled',
    );
    expect(actions.getNotifiedKinds(collector)).toEqual(['package_cancelled']);
  });

  test("reopens a collector's reservation and tells the giver", async () => {
    const { giver, collector, packageId } =
      await actions.createReservedPackage();

    await suspendUser(collector);

    const { listing, details } = await actions.readStoredPackage(packageId);
    expect([listing.status, details.collectorId]).toEqual(['open', null]);
    expect(actions.getNotifiedKinds(giver)).toContain('reservation_cancelled');
  });

  test('is logged once when retried', async () => {
    const user = await server.createUser();

    await suspendUser(user);
    await suspendUser(user);

    const details = await actions.callOperation(moderator, getAccountContract, {
      userId: user.id,
    });
    expect(details.actions).toMatchObject([
      { kind: 'account_suspended', reason: 'Fake packages' },
    ]);
  });

  test('of oneself is refused', async () => {
    expect(await getOutcome(suspendUser(moderator))).toBe('own_content');
  });

  test('of another moderator is refused', async () => {
    const colleague = await actions.createModerator('Igor');

    expect(await getOutcome(suspendUser(colleague))).toBe('permission_denied');
  });
});

test('reinstating cannot revive an account that is being deleted', async () => {
  const user = await server.createUser({ status: 'deleting' });

  expect(await getOutcome(reinstateUser(user))).toBe('not_found');
});

describe('the account list', () => {
  async function listAccountIds(email) {
    const page = await actions.callOperation(moderator, listAccountsContract, {
      email,
      cursor: null,
    });
    return page.items.map(account => account.id);
  }

  test('finds an e-mail address in any letter case', async () => {
    const user = await server.createUser();

    expect(await listAccountIds(user.email.toUpperCase())).toEqual([user.id]);
  });

  test('has only suspended accounts without an address', async () => {
    const user = await server.createUser({ status: 'suspended' });

    expect(await listAccountIds(null)).toEqual([user.id]);
  });
});

test('the log names who did what, newest first', async () => {
  const { giver, target } = await actions.createFlaggedPackage(1);
  await actions.decideCase(moderator, target, 'hide');
  server.clock.advance(MINUTE_MS);
  await suspendUser(giver);

  const { items } = await actions.callOperation(
    moderator,
    listActionsContract,
    {
      cursor: null,
    },
  );

  expect(items).toMatchObject([
    { kind: 'account_suspended', subject: { displayName: 'Ola' } },
    { kind: 'package_hidden', moderator: { displayName: 'Marta' } },
  ]);
});

test.each(['giver', 'flagger', 'moderator'])(
  'anonymisation leaves no id or words of a %s',
  async role => {
    const { giver, packageId, target, flaggers } =
      await actions.createFlaggedPackage(1);
    const { note } = (await actions.readStoredPackage(packageId)).details;
    await actions.decideCase(moderator, target, 'hide');
    await suspendUser(giver);
    const [userId, ...texts] = {
      giver: [giver.id, note, 'Fake packages'],
      flagger: [flaggers[0].id, 'Looks wrong'],
      moderator: [moderator.id],
    }[role];

    await anonymizeUserInModeration(server.firestore, userId);

    const storedText = JSON.stringify(
      await Promise.all(
        ['flags', 'flagCases', 'moderationLog'].map(actions.readCollection),
      ),
    );
    expect(storedText).toContain(packageId);
    for (const trace of [userId, ...texts]) {
      expect(storedText).not.toContain(trace);
    }
  },
);
