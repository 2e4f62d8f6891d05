import { NOTIFICATION_KINDS } from '@kapsel/domain/notifications';
import { deleteField } from 'firebase/firestore';
import { updateDocument } from './operations';
import { setUpRules } from './setUpRules';

const { seed, getPermittedRoles } = setUpRules();

describe('a profile', () => {
  const getWriters = changes =>
    getPermittedRoles(updateDocument('users/owner', changes));

  test.each([
    { language: 'pl' },
    { language: 'en' },
    { isEmailFallbackEnabled: false },
    { mutedNotificationKinds: [...NOTIFICATION_KINDS] },
  ])('lets only its owner write %j', async changes => {
    expect(await getWriters(changes)).toEqual(['owner']);
  });

  test.each([
    { isModerator: true },
    { accountType: 'business' },
    { status: 'suspended' },
    { givenCount: 9 },
    { collectedCount: 9 },
    { returnedValue: 9 },
    { email: 'other@example.com' },
    { displayName: 'Other' },
    { language: 'pl', isModerator: true },
    { unknownField: 1 },
  ])('denies the server-written %j', async changes => {
    expect(await getWriters(changes)).toEqual([]);
  });

  test.each([
    ['an unknown language', { language: 'de' }],
    ['a removed language', { language: deleteField() }],
    ['a switch that is not a boolean', { isEmailFallbackEnabled: 'yes' }],
    ['an unknown kind', { mutedNotificationKinds: ['unknown'] }],
    ['kinds that are not a list', { mutedNotificationKinds: 'package' }],
    [
      'more entries than there are kinds',
      { mutedNotificationKinds: [...NOTIFICATION_KINDS, 'package_reserved'] },
    ],
  ])('denies %s', async (_name, changes) => {
    expect(await getWriters(changes)).toEqual([]);
  });

  test('denies a write while the account is being deleted', async () => {
    await seed('users/owner', { status: 'deleting' });

    expect(await getWriters({ language: 'pl' })).toEqual([]);
  });
});

describe('a notification', () => {
  const getWriters = changes =>
    getPermittedRoles(updateDocument('users/owner/notifications/id', changes));

  beforeEach(() =>
    seed('users/owner/notifications/id', {
      kind: 'package_reserved',
      readAt: null,
    }),
  );

  test('lets only its owner write readAt', async () => {
    expect(await getWriters({ readAt: Date.now() })).toEqual(['owner']);
  });

  test.each([{ readAt: 'now' }, { readAt: 1, kind: 'package_hidden' }])(
    'denies %j',
    async changes => {
      expect(await getWriters(changes)).toEqual([]);
    },
  );

  test('denies a write while the account is being deleted', async () => {
    await seed('users/owner', { status: 'deleting' });

    expect(await getWriters({ readAt: 1 })).toEqual([]);
  });
});
