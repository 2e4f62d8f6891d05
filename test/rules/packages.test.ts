import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { where } from 'firebase/firestore';
import { getDocument, listDocuments } from './operations';
import { setUpRules, SIGNED_IN_ROLES } from './setUpRules';

const { seed, getPermittedRoles } = setUpRules();

describe('a listing', () => {
  test('that does not exist reads as missing', async () => {
    expect(await getPermittedRoles(getDocument('packages/unknown'))).toEqual(
      SIGNED_IN_ROLES,
    );
  });

  test('that is no longer listed stays readable by id', async () => {
    await seed('packages/closed', {
      giverId: 'owner',
      hidden: false,
      listed: false,
    });

    expect(await getPermittedRoles(getDocument('packages/closed'))).toEqual(
      SIGNED_IN_ROLES,
    );
  });

  test('that is hidden is readable by its parties only', async () => {
    await seed('packages/hidden', {
      giverId: 'owner',
      hidden: true,
      listed: false,
    });
    await seed('users/collector/reservations/hidden', {});
    await seed('users/stranger/reservations/other', {});

    expect(await getPermittedRoles(getDocument('packages/hidden'))).toEqual([
      'owner',
      'collector',
    ]);
  });
});

describe('a query for listings', () => {
  test('by giverId is permitted to that giver only', async () => {
    const operation = listDocuments(
      'packages',
      where('giverId', '==', 'owner'),
    );

    expect(await getPermittedRoles(operation)).toEqual(['owner']);
  });

  test.each([
    ['listed', false],
    ['hidden', true],
    ['hidden', false],
    ['status', 'open'],
  ])('by %s == %s is denied', async (field, value) => {
    const operation = listDocuments('packages', where(field, '==', value));

    expect(await getPermittedRoles(operation)).toEqual([]);
  });
});

test('denies a query for private documents even to their giver', async () => {
  const operation = listDocuments(
    'packages/id/private',
    where('giverId', '==', 'owner'),
  );

  expect(await getPermittedRoles(operation)).toEqual([]);
});

describe.each(['details', 'photo'])('private/%s', documentId => {
  const path = `packages/id/private/${documentId}`;

  test.each([
    ['without a reservation', null, 0, ['owner']],
    ['during a reservation', 'collector', HOUR_MS, ['owner', 'collector']],
    ['after an unswept timeout', 'collector', -MINUTE_MS, ['owner']],
    ["during another user's reservation", 'other', HOUR_MS, ['owner']],
  ])('%s', async (_name, collectorId, remainingMs, expectedRoles) => {
    const reservedUntil = Date.now() + remainingMs;
    await seed(path, { giverId: 'owner', collectorId, reservedUntil });

    expect(await getPermittedRoles(getDocument(path))).toEqual(expectedRoles);
  });
});
