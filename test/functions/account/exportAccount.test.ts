import { EXPORT_LIST_LIMIT } from '@kapsel/domain/account';
import {
  DAILY_EXPORT_LIMIT,
  exportAccountCallable,
} from '../../../functions/src/account/exportAccount';
import { setUpServer } from '../../support/functions/setUpServer';
import { createUsedAccount, NEIGHBOR_DATA } from './createUsedAccount';

const server = setUpServer();

function exportAccount(user) {
  return server.call(exportAccountCallable, user, {});
}

test("the export holds the user's own texts", async () => {
  const { user, personalTexts } = await createUsedAccount(server);

  const json = JSON.stringify(await exportAccount(user));

  expect(personalTexts.filter(text => !json.includes(text))).toEqual([]);
});

test('the export covers every feature', async () => {
  const { user } = await createUsedAccount(server);

  const emptyEntries = Object.entries(await exportAccount(user)).filter(
    ([, value]) => value === null || value.length === 0,
  );

  expect(emptyEntries).toEqual([['truncatedLists', []]]);
});

test('the export holds nothing personal about others', async () => {
  const { user, neighbor, blockedUser } = await createUsedAccount(server);
  const foreignTexts = [
    neighbor.id,
    blockedUser.id,
    ...Object.values(NEIGHBOR_DATA),
  ];

  const json = JSON.stringify(await exportAccount(user));

  expect(foreignTexts.filter(text => json.includes(text))).toEqual([]);
});

test('a suspended user can export', async () => {
  const user = await server.createUser({ status: 'suspended' });

  expect((await exportAccount(user)).profile).toEqual(user);
});

test('a list past the limit is cut and named', async () => {
  const user = await server.createUser();
  const batch = server.firestore.batch();
  for (let index = 0; index <= EXPORT_LIST_LIMIT; index += 1) {
    batch.set(server.firestore.doc(`machineAuthors/${index}`), {
      addedBy: user.id,
    });
  }
  await batch.commit();

  const { addedMachineIds, truncatedLists } = await exportAccount(user);

  expect(addedMachineIds).toHaveLength(EXPORT_LIST_LIMIT);
  expect(truncatedLists).toEqual(['addedMachineIds']);
});

test('an export past the daily limit is refused', async () => {
  const user = await server.createUser();
  for (let count = 0; count < DAILY_EXPORT_LIMIT; count += 1) {
    await exportAccount(user);
  }

  await expect(exportAccount(user)).rejects.toMatchObject({
    failure: { code: 'rate_limited' },
  });
});
