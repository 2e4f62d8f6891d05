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
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const actions = createPackageActions(server);

const TEXT = 'Intercom code 4711';

async function createThread() {
  const scenario = await actions.createReservedPackage();
  const { packageId } = scenario;
  const { reservationId } = (await actions.readStoredPackage(packageId))
    .details;
  const sendMessage = (sender, overrides = {}) =>
    server.call(sendMessageCallable, sender, {
      messageId: randomUUID(),
      packageId,
      reservationId,
      content: { type: 'text', text: TEXT },
      ...overrides,
    });
  return { ...scenario, reservationId, sendMessage };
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
  const { giver, collector, reservationId, sendMessage } = await createThread();

  await sendMessage(collector);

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
  const { giver, collector, packageId, sendMessage } = await createThread();

  await sendMessage(giver);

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
  const { giver, collector, sendMessage } = await createThread();

  await sendMessage(collector, { messageId: 'retried' });
  await sendMessage(collector, { messageId: 'retried' });

  expect(await readMessages()).toHaveLength(1);
  expect(getMessagePayloads(giver)).toHaveLength(1);
});

test("another sender's messageId is refused", async () => {
  const { collector, stranger, sendMessage } = await createThread();
  await sendMessage(collector, { messageId: 'taken' });

  await expectRefusal(
    sendMessage(stranger, { messageId: 'taken' }),
    'invalid_input',
  );
});

test('a failing PushGateway does not fail the message', async () => {
  const { collector, sendMessage } = await createThread();
  spyOnErrorLog();
  server.pushGateway.send.mockRejectedValue(new Error('The gateway is down.'));

  await sendMessage(collector);

  expect(await readMessages()).toHaveLength(1);
});

test('a user who is not a party is refused', async () => {
  const { stranger, sendMessage } = await createThread();

  await expectRefusal(sendMessage(stranger), 'permission_denied');
});

test.each(['giver', 'collector'])(
  'a block by the giver refuses the %s',
  async role => {
    const thread = await createThread();
    const { id, displayName } = thread.collector;
    await getBlocksRef(server.firestore, thread.giver.id)
      .doc(id)
      .set({ id, displayName, createdAt: server.clock.now });

    await expectRefusal(thread.sendMessage(thread[role]), 'permission_denied');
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

  await expectRefusal(
    thread.sendMessage(thread.collector),
    'reservation_ended',
  );
});

test('a late message for an earlier collector does not reach the next one', async () => {
  const { giver, collector, stranger, packageId, sendMessage } =
    await createThread();
  await actions.cancelReservation(collector, packageId);
  await actions.reservePackage(stranger, packageId);

  await expectRefusal(sendMessage(giver), 'reservation_ended');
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
  const { collector, sendMessage } = await createThread();
  await sendMessage(collector);
  const { docs } = await server.firestore
    .collection(`users/${collector.id}/quotas`)
    .get();
  await docs
    .find(({ id }) => id.startsWith('sendMessage'))
    .ref.update({ useCount: DAILY_MESSAGE_LIMIT });

  await expectRefusal(sendMessage(collector), 'rate_limited');
});

test("deletion removes the user's threads and no other", async () => {
  const [deleted, kept] = [await createThread(), await createThread()];
  await deleted.sendMessage(deleted.collector);
  await deleted.sendMessage(deleted.giver);
  await kept.sendMessage(kept.giver);

  await deleteMessagesOfUser(server.firestore, deleted.collector.id);

  expect(await readMessages()).toMatchObject([{ packageId: kept.packageId }]);
});
