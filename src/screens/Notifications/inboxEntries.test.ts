import { buildNotification } from '../../../test/factories/buildNotification';
import { createInboxEntries } from './inboxEntries';

const MESSAGE = { kind: 'message_received' };

test.each([
  ['messages about one package', [MESSAGE, MESSAGE], [2]],
  [
    'messages about two packages',
    [MESSAGE, { ...MESSAGE, packageId: 'other' }],
    [1, 1],
  ],
  [
    'an unread and a read message',
    [MESSAGE, { ...MESSAGE, readAt: 1 }],
    [1, 1],
  ],
  ['two reservations', [{}, {}], [1, 1]],
])('row sizes of %s', (_description, overrides, expectedSizes) => {
  const entries = createInboxEntries(overrides.map(buildNotification));

  expect(entries.map(entry => entry.notifications.length)).toEqual(
    expectedSizes,
  );
});
