import { countDocumentReads } from './countDocumentReads';
import { setUpServer } from './setUpServer';

const server = setUpServer();

test('counts each document of a query result', async () => {
  await Promise.all([server.createUser(), server.createUser()]);

  const readCount = await countDocumentReads(() =>
    server.firestore.collection('users').get(),
  );

  expect(readCount).toBe(2);
});

test('counts a single document once', async () => {
  const readCount = await countDocumentReads(() =>
    server.firestore.doc('users/absent').get(),
  );

  expect(readCount).toBe(1);
});

test('counts each read of a transaction once', async () => {
  const users = server.firestore.collection('users');

  const readCount = await countDocumentReads(() =>
    server.firestore.runTransaction(async transaction => {
      await transaction.get(users.doc('first'));
      await transaction.getAll(users.doc('second'), users.doc('third'));
      await transaction.get(users.limit(1));
    }),
  );

  expect(readCount).toBe(4);
});
