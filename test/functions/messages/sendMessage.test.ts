import { DAY_MS } from '@kapsel/domain/common';
import {
  DAILY_MESSAGE_LIMIT,
  MESSAGE_MAX_LENGTH,
} from '@kapsel/domain/messages';
import { RESERVATION_DURATION_MS } from '@kapsel/domain/packages';
import { randomUUID } from 'node:crypto';
import { getBlocksRef } from '../../../functions/src/blocks/blockRefs';
import { getMessagesRef } from '../../../functions/src/messages/messagesRef';
import { sendMessageCallable } from '../../../functions/src/messages/sendMessage';
import { deleteMessagesOfUser } from '../../../functions/src/messages/deleteMessagesOfUser';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const actions = createPackageActions(server);

const TEXT = 'Intercom code 4711';

async function createThread() {
  const scenario = await actions.createReservedPackage();
  const { packageId } = scenario;
  const { reservationId } = (await actions.readStored(packageId)).details;
  const sendAs = (sender, overrides = {}) =>
    server.call(sendMessageCallable, sender, {
      messageId: randomUUID(),
      packageId,
      reservationId,
      content: { type: 'text', text: TEXT },
      ...overrides,
    });
  return { ...scenario, reservationId, sendAs };
}

async function readMessages() {
  const { docs } = await getMessagesRef(server.firestore).get();
  return docs.map(snapshot => snapshot.data());
}

function getMessagePayloads(user) {
  return server.pushGateway
    .getPayloads(user.id)
    .filter(({ kind }) => kind === 'message_received');
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ failure: { code } });
}

test('a message is stored for the two parties and expires after 30 days', async () => {
  const { giver, collector, reservationId, sendAs } = await createThread();

  await sendAs(collector);

  const [message] = await readMessages();
  expect(message).toMatchObject({
    reservationId,
    senderId: collector.id,
    participantIds: [collector.id, giver.id],
    content: { text: TEXT },
  });
  expect(message.deleteAt.toMillis()).toBe(server.clock.now + 30 * DAY_MS);
});

test('only the recipient is notified, without the text', async () => {
  const { giver, collector, packageId, sendAs } = await createThread();

  await sendAs(giver);

  expect(getMessagePayloads(giver)).toEqual([]);
  expect(getMessagePayloads(collector)).toEqual([
    {
      id: expect.any(String),
      kind: 'message_received',
      recipientRole: 'collector',
      packageId,
      estValue: 9,
    },
  ]);
});

test('a retry has one effect', async () => {
  const { giver, collector, sendAs } = await createThread();

  await sendAs(collector, { messageId: 'retried' });
  await sendAs(collector, { messageId: 'retried' });

  expect(await readMessages()).toHaveLength(1);
  expect(getMessagePayloads(giver)).toHaveLength(1);
});

test("another sender's messageId is refused", async () => {
  const { collector, stranger, sendAs } = await createThread();
  await sendAs(collector, { messageId: 'taken' });

  await expectRefusal(
    sendAs(stranger, { messageId: 'taken' }),
    'invalid_input',
  );
});

test('a failing PushGateway does not fail the message', async () => {
  const { collector, sendAs } = await createThread();
  server.pushGateway.send.mockRejectedValue(new Error('The gateway is down.'));

  await sendAs(collector);

  expect(await readMessages()).toHaveLength(1);
});

test('a user who is not a party is refused', async () => {
  const { stranger, sendAs } = await createThread();

  await expectRefusal(sendAs(stranger), 'permission_denied');
});

test.each(['giver', 'collector'])(
  'a block by the giver refuses the %s',
  async role => {
    const thread = await createThread();
    const { id, displayName } = thread.collector;
    await getBlocksRef(server.firestore, thread.giver.id)
      .doc(id)
      .set({ id, displayName, createdAt: server.clock.now });

    await expectRefusal(thread.sendAs(thread[role]), 'permission_denied');
  },
);

test.each([
  ['a timeout', () => server.clock.advance(RESERVATION_DURATION_MS)],
  [
    'a cancellation',
    ({ collector, packageId }) =>
      actions.cancelReservation(collector, packageId),
  ],
  [
    'the pickup',
    ({ collector, packageId }) => actions.markPickedUp(collector, packageId),
  ],
])('the thread is closed after %s', async (_description, endReservation) => {
  const thread = await createThread();

  await endReservation(thread);

  await expectRefusal(thread.sendAs(thread.collector), 'reservation_ended');
});

test('a late message for an earlier collector does not reach the next one', async () => {
  const { giver, collector, stranger, packageId, sendAs } =
    await createThread();
  await actions.cancelReservation(collector, packageId);
  await actions.reserve(stranger, packageId);

  await expectRefusal(sendAs(giver), 'reservation_ended');
});

test.each([
  ['blank text', { type: 'text', text: '  ' }],
  [
    'text past the limit',
    { type: 'text', text: 'x'.repeat(MESSAGE_MAX_LENGTH + 1) },
  ],
  ['an unknown quick reply', { type: 'quick_reply', key: 'unknown' }],
])('%s is refused', async (_description, content) => {
  const request = {
    messageId: 'm',
    packageId: 'p',
    reservationId: 'r',
    content,
  };

  await expectRefusal(
    server.call(sendMessageCallable, await server.createUser(), request),
    'invalid_input',
  );
});

test('a message past the daily quota is refused', async () => {
  const { collector, sendAs } = await createThread();
  await sendAs(collector);
  const { docs } = await server.firestore
    .collection(`users/${collector.id}/quotas`)
    .get();
  await docs
    .find(({ id }) => id.startsWith('sendMessage'))
    .ref.update({ useCount: DAILY_MESSAGE_LIMIT });

  await expectRefusal(sendAs(collector), 'rate_limited');
});

test("deletion removes the user's threads and no other", async () => {
  const [deleted, kept] = [await createThread(), await createThread()];
  await deleted.sendAs(deleted.collector);
  await deleted.sendAs(deleted.giver);
  await kept.sendAs(kept.giver);

  await deleteMessagesOfUser(server.firestore, deleted.collector.id);

  expect(await readMessages()).toMatchObject([{ packageId: kept.packageId }]);
});
