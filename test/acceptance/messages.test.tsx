import { sendMessageContract } from '@kapsel/domain/messages';
import {
  cancelReservationContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../support/admin';
import { pressButton, typeText, waitUntilAbsent } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { createCollector, createReservedPackage } from './packageSteps';

const TEXT = 'The intercom is broken';

function openConversation(user, packageId, options = {}) {
  return renderApp({
    user,
    initialUrl: `kapsel://messages/${packageId}`,
    ...options,
  });
}

async function sendAs(user, packageId) {
  const details = await adminFirestore
    .doc(`packages/${packageId}/private/details`)
    .get();
  await callAs(user, sendMessageContract, {
    messageId: randomUUID(),
    packageId,
    reservationId: details.get('reservationId'),
    content: { type: 'text', text: TEXT },
  });
}

async function sendTypedText(phone) {
  await typeText(phone, 'Message', TEXT);
  await pressButton(phone, 'Send');
}

function getDisplayedMessages({ device }) {
  return device.localNotifications
    .getDisplayed()
    .filter(({ url }) => url.startsWith('kapsel://messages/'));
}

test('the parties exchange a quick reply and free text, each in their own language', async () => {
  const { giver, collector, packageId } = await createReservedPackage();
  const collectorPhone = await openConversation(collector, packageId, {
    language: 'pl',
  });
  const giverPhone = await openConversation(giver, packageId);
  await giverPhone.findByText('Arrange the pickup');

  await pressButton(collectorPhone, 'Wyślij: Będę za 15 minut');
  await giverPhone.findByText("I'll be there in 15 minutes");
  await sendTypedText(giverPhone);

  expect(await collectorPhone.findByText(TEXT)).toBeTruthy();
  expect(getDisplayedMessages(giverPhone)).toEqual([]);
});

test('a message notification opens the conversation at the unread mark', async () => {
  const { giver, collector, packageId } = await createReservedPackage();
  const phone = await renderApp({ user: collector });
  await sendAs(giver, packageId);
  await waitFor(() => expect(getDisplayedMessages(phone)).toHaveLength(1));

  phone.device.localNotifications.tap(getDisplayedMessages(phone)[0]);

  expect(await phone.findByText(TEXT)).toBeOnTheScreen();
  expect(phone.getByText('New messages')).toBeOnTheScreen();
  const inbox = adminFirestore.collection(
    `users/${collector.id}/notifications`,
  );
  await waitUntil(
    'the message is read',
    async () => (await inbox.where('readAt', '==', null).get()).empty,
  );
});

test('a failed message keeps its text and is sent by a retry', async () => {
  const { collector, packageId } = await createReservedPackage();
  const phone = await openConversation(collector, packageId);
  await phone.findByText('Arrange the pickup');
  phone.setCallableMode('offline');
  await sendTypedText(phone);
  await phone.findByText('Not sent');
  expect(phone.getByText(TEXT)).toBeOnTheScreen();

  phone.setCallableMode('online');
  await pressButton(phone, /Try again|Retry/);

  const messages = adminFirestore
    .collection('messages')
    .where('packageId', '==', packageId);
  await waitUntil(
    'the message is stored',
    async () => (await messages.get()).size === 1,
  );
  await waitUntilAbsent(() => phone.queryByText(/Not sent|Sending/));
  expect(phone.getAllByText(TEXT)).toHaveLength(1);
});

test('an ended reservation leaves the thread readable and closed', async () => {
  const { giver, collector, packageId } = await createReservedPackage();
  await sendAs(collector, packageId);
  const phone = await openConversation(giver, packageId);
  await phone.findByLabelText('Message');

  await callAs(collector, cancelReservationContract, { packageId });

  expect(
    await phone.findByText('This conversation is closed'),
  ).toBeOnTheScreen();
  expect(await phone.findByText(TEXT)).toBeOnTheScreen();
  expect(phone.queryByLabelText('Message')).toBeNull();
});

test('a later reservation starts with an empty thread for both parties', async () => {
  const { giver, collector, packageId } = await createReservedPackage();
  await sendAs(giver, packageId);
  await callAs(collector, cancelReservationContract, { packageId });
  const laterCollector = await createCollector();
  await callAs(laterCollector, reservePackageContract, { packageId });

  for (const user of [laterCollector, giver]) {
    const phone = await openConversation(user, packageId);

    expect(await phone.findByText('Arrange the pickup')).toBeOnTheScreen();
    expect(phone.queryByText(TEXT)).toBeNull();
  }
});
