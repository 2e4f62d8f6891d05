import { dirname } from 'node:path/posix';
import {
  collectionGroup,
  documentId,
  getDocsFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import {
  deleteDocument,
  getDocument,
  listDocuments,
  runQuery,
  setDocument,
  updateDocument,
} from './operations';
import { setUpRules, SIGNED_IN_ROLES } from './setUpRules';

const { seed, getPermittedRoles } = setUpRules();

const OWNER = ['owner'];
const PARTIES = ['owner', 'collector'];
const ACCESS = {
  giverId: 'owner',
  collectorId: 'collector',
  reservedUntil: Number.MAX_SAFE_INTEGER,
};

// `get` and `list` name the permitted roles; every other role must be denied.
const READABLE_DOCUMENTS = [
  { path: 'users/owner', get: OWNER },
  { path: 'users/owner/notifications/id', list: OWNER },
  { path: 'users/owner/reservations/id', get: OWNER, list: OWNER },
  { path: 'users/owner/blocks/id', list: OWNER },
  { path: 'users/owner/machineCooldowns/id', get: OWNER },
  {
    path: 'packages/id',
    data: { giverId: 'owner', hidden: false, listed: true },
    filter: where('listed', '==', true),
    get: SIGNED_IN_ROLES,
    list: SIGNED_IN_ROLES,
  },
  { path: 'packages/id/private/details', data: ACCESS, get: PARTIES },
  { path: 'packages/id/private/photo', data: ACCESS, get: PARTIES },
  {
    path: 'messages/id',
    data: { participantIds: PARTIES },
    filter: where('participantIds', 'array-contains', 'owner'),
    list: OWNER,
  },
  { path: 'alertSubscriptions/owner', get: OWNER },
  { path: 'machines/id', get: SIGNED_IN_ROLES, list: SIGNED_IN_ROLES },
  {
    path: 'machineReports/id',
    data: { hidden: false },
    filter: where('hidden', '==', false),
    list: SIGNED_IN_ROLES,
  },
  {
    path: 'returnLogs/id',
    data: { userId: 'owner' },
    filter: where('userId', '==', 'owner'),
    list: OWNER,
  },
  { path: 'depositProducts/id', get: SIGNED_IN_ROLES, list: SIGNED_IN_ROLES },
  { path: 'depositProductRemovals/id', list: SIGNED_IN_ROLES },
  { path: 'inspectorates/id', list: SIGNED_IN_ROLES },
];

const SERVER_ONLY_DOCUMENTS = [
  'users/owner/quotas/id',
  'users/owner/outbox/id',
  'users/owner/serverState/reservationHistory',
  'packageRecords/id',
  'signInChallenges/id',
  'signInLimits/id',
  'machineAuthors/id',
  'machineVotes/id',
  'productSuggestions/id',
  'registryState/id',
  'accountDeletions/id',
  'flags/id',
  'flagCases/id',
  'moderationLog/id',
  'machineRemovals/id',
  'metadata/format',
].map(path => ({ path, data: { userId: 'owner' } }));

describe.each([...READABLE_DOCUMENTS, ...SERVER_ONLY_DOCUMENTS])(
  '$path',
  ({ path, data = {}, filter, get = [], list = [] }) => {
    const filters = filter ? [filter] : [];
    beforeEach(() => seed(path, data));

    test(`permits get to [${get}]`, async () => {
      expect(await getPermittedRoles(getDocument(path))).toEqual(get);
    });

    test(`permits list to [${list}]`, async () => {
      const operation = listDocuments(dirname(path), ...filters);

      expect(await getPermittedRoles(operation)).toEqual(list);
    });

    test.each([
      ['create', setDocument(`${dirname(path)}/new`, data)],
      ['update', updateDocument(path, { status: 'changed' })],
      ['delete', deleteDocument(path)],
    ])('denies %s to every role', async (_name, operation) => {
      expect(await getPermittedRoles(operation)).toEqual([]);
    });
  },
);

describe.each(READABLE_DOCUMENTS.filter(({ list }) => list))(
  'a query for $path',
  ({ path, filter }) => {
    const filters = filter ? [filter] : [];

    test.each([
      ['no limit', []],
      ['a limit of 1,001', [limit(1001)]],
    ])('is denied with %s', async (_name, limits) => {
      const operation = runQuery(dirname(path), ...filters, ...limits);

      expect(await getPermittedRoles(operation)).toEqual([]);
    });
  },
);

test.each(READABLE_DOCUMENTS.filter(({ filter }) => filter))(
  'denies a query for $path without its filter',
  async ({ path }) => {
    expect(await getPermittedRoles(listDocuments(dirname(path)))).toEqual([]);
  },
);

test.each(['users', 'alertSubscriptions'])(
  'denies a query for %s even by the own id',
  async path => {
    const operation = listDocuments(path, where(documentId(), '==', 'owner'));

    expect(await getPermittedRoles(operation)).toEqual([]);
  },
);

test.each(['private', 'reservations', 'notifications', 'blocks', 'outbox'])(
  'denies a collection group query on %s',
  async collectionId => {
    const operation = firestore =>
      getDocsFromServer(
        query(collectionGroup(firestore, collectionId), limit(1)),
      );

    expect(await getPermittedRoles(operation)).toEqual([]);
  },
);
