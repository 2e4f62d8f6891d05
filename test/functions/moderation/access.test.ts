import * as moderationDomain from '@kapsel/domain/moderation';
import * as cloudFunctions from '../../../functions/src/moderation';
import { MODERATOR_OPERATIONS } from '../../../functions/src/moderation/moderate';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);

// Taken from the module's exports, so that a new contract is tested too.
const CONTRACTS = Object.entries(moderationDomain)
  .filter(([exportName]) => exportName.endsWith('Contract'))
  .map(([, contract]) => contract)
  .filter(contract => contract !== moderationDomain.moderateContract);

test('moderate is the only Cloud Function, and serves every contract', () => {
  expect(Object.keys(cloudFunctions)).toEqual(['moderate']);
  expect(new Set(MODERATOR_OPERATIONS.map(({ contract }) => contract))).toEqual(
    new Set(CONTRACTS),
  );
});

test.each([
  ['a signed-out caller', 'unauthenticated', null],
  ['a member', 'permission_denied', { isModerator: false }],
  [
    'a suspended moderator',
    'account_suspended',
    { isModerator: true, status: 'suspended' },
  ],
])('%s is refused every operation with %s', async (_caller, code, fields) => {
  const caller = fields && (await server.createUser(fields));

  for (const contract of CONTRACTS) {
    const outcome = await getOutcome(
      actions.callOperation(caller, contract, {}),
    );
    expect([contract.name, outcome]).toEqual([contract.name, code]);
  }
});

test('a revoked role takes effect at the next call', async () => {
  const moderator = await actions.createModerator();
  const getCounts = () =>
    getOutcome(
      actions.callOperation(
        moderator,
        moderationDomain.getQueueCountsContract,
        {},
      ),
    );
  expect(await getCounts()).toBe('ok');

  await server.firestore
    .doc(`users/${moderator.id}`)
    .update({ isModerator: false });

  expect(await getCounts()).toBe('permission_denied');
});

test('an unknown operation is refused', async () => {
  const call = actions.callOperation(
    await actions.createModerator(),
    { name: 'grantRole' },
    {},
  );

  expect(await getOutcome(call)).toBe('invalid_input');
});
