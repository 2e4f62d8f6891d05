import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { saveAlertSubscriptionCallable } from '../../../functions/src/alerts/saveAlertSubscription';
import { createInboxPushGateway } from '../../../functions/src/notifications/inboxPushGateway';
import { getInboxRef } from '../../../functions/src/notifications/inboxRefs';
import {
  MAIL_PAGE_SIZE,
  runMailFallback,
} from '../../../functions/src/notifications/runMailFallback';
import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { buildNotification } from '../../factories/buildNotification';
import { countDocumentReads } from '../../support/functions/countDocumentReads';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';

const server = setUpServer();

async function notifyUser(user, overrides = {}) {
  const payload = buildNotification(overrides);
  await createInboxPushGateway(server.firestore, server.clock.now).send(
    user.id,
    payload,
  );
  return getInboxRef(server.firestore, user.id).doc(payload.id);
}

function runFallbackAfter(delayMs = 2 * MINUTE_MS) {
  server.clock.advance(delayMs);
  return runMailFallback(server.getContext());
}

test.each([
  ['pl', 'Kapsel: Paczka zarezerwowana', /paczkę za 9,00\szł/],
  ['en', 'Kapsel: Package reserved', /your PLN\s9\.00 package/],
])(
  'an unread reservation is mailed in language %s',
  async (language, subject, text) => {
    const user = await server.createUser({ language });
    await notifyUser(user);

    await runFallbackAfter();

    expect(server.mailer.mails).toEqual([
      { to: user.email, subject, text: expect.stringMatching(text) },
    ]);
  },
);

test('nothing is mailed before 2 minutes have passed', async () => {
  await notifyUser(await server.createUser());

  await runFallbackAfter(2 * MINUTE_MS - 1);

  expect(server.mailer.mails).toEqual([]);
});

test('a read notification is not mailed', async () => {
  const notificationRef = await notifyUser(await server.createUser());
  await notificationRef.update({ readAt: server.clock.now });

  await runFallbackAfter();

  expect(server.mailer.mails).toEqual([]);
});

test.each([
  [
    'the fallback is off',
    { isEmailFallbackEnabled: false },
    'package_reserved',
  ],
  [
    'the kind is muted',
    { mutedNotificationKinds: ['package_reserved'] },
    'package_reserved',
  ],
  ['the user is suspended', { status: 'suspended' }, 'package_reserved'],
  ['the kind is not urgent', {}, 'package_expired'],
])('nothing is mailed when %s', async (_description, profile, kind) => {
  await notifyUser(await server.createUser(profile), { kind });

  await runFallbackAfter();

  expect(server.mailer.mails).toEqual([]);
});

test('a notification that outlasted an outage is not mailed', async () => {
  await notifyUser(await server.createUser());

  await runFallbackAfter(3 * HOUR_MS);

  expect(server.mailer.mails).toEqual([]);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'a nearby alert with isEmailEnabled %s causes %i mails',
  async (isEmailEnabled, mailCount) => {
    const user = await server.createUser();
    await server.call(
      saveAlertSubscriptionCallable,
      user,
      buildAlertSettings({ isEmailEnabled }),
    );
    await notifyUser(user, { kind: 'nearby_package' });

    await runFallbackAfter();

    expect(server.mailer.mails).toHaveLength(mailCount);
  },
);

test('overlapping and later runs mail a notification once', async () => {
  await notifyUser(await server.createUser());

  await Promise.all([runFallbackAfter(), runFallbackAfter(0)]);
  await runFallbackAfter();

  expect(server.mailer.mails).toHaveLength(1);
});

test('sending a notification again does not mail it again', async () => {
  const user = await server.createUser();
  await notifyUser(user, { id: 'repeated' });
  await runFallbackAfter();

  await notifyUser(user, { id: 'repeated' });
  await runFallbackAfter();

  expect(server.mailer.mails).toHaveLength(1);
});

describe('messages about one package', () => {
  const message = { kind: 'message_received' };

  test('cause one mail while they stay unread', async () => {
    const user = await server.createUser({ language: 'en' });
    await notifyUser(user, message);
    await notifyUser(user, message);
    await runFallbackAfter();

    await notifyUser(user, message);
    await runFallbackAfter();

    expect(server.mailer.mails).toHaveLength(1);
    expect(server.mailer.mails[0].text.match(/New message/g)).toHaveLength(1);
  });

  test('are mailed again after the user has read them', async () => {
    const user = await server.createUser();
    const firstRef = await notifyUser(user, message);
    await runFallbackAfter();
    await firstRef.update({ readAt: server.clock.now });

    await notifyUser(user, message);
    await runFallbackAfter();

    expect(server.mailer.mails).toHaveLength(2);
  });
});

test("an SMTP failure does not block another user's mail", async () => {
  spyOnErrorLog();
  await notifyUser(await server.createUser());
  await notifyUser(await server.createUser());
  server.mailer.send.mockRejectedValueOnce(new Error('SMTP is down.'));

  await runFallbackAfter();

  expect(server.mailer.mails).toHaveLength(1);
});

test('a run handles more due notifications than one page holds', async () => {
  const user = await server.createUser({ language: 'en' });
  const dueCount = MAIL_PAGE_SIZE + 1;
  await Promise.all(Array.from({ length: dueCount }, () => notifyUser(user)));

  await runFallbackAfter();

  const text = server.mailer.mails.map(mail => mail.text).join();
  expect(text.match(/Package reserved/g)).toHaveLength(dueCount);
});

test('a run with nothing due costs one read', async () => {
  const user = await server.createUser();
  await notifyUser(user);
  await notifyUser(user, { kind: 'package_expired' });
  await runFallbackAfter();
  await notifyUser(user);

  expect(await countDocumentReads(() => runFallbackAfter(MINUTE_MS))).toBe(1);
});
