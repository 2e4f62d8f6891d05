import { HOUR_MS } from '@kapsel/domain/common';
import { removeMachineContract } from '@kapsel/domain/moderation';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

test('approving resolves the flags and empties the queue', async () => {
  const { target } = await actions.createFlaggedPackage(2);

  await actions.decideCase(moderator, target, 'approve');

  expect(await actions.readCollection('flags')).toMatchObject([
    { resolved: true },
    { resolved: true },
  ]);
  expect(await actions.listTargetIds(moderator, 'queued')).toEqual([]);
});

test('a hidden package is found again and restored', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  await actions.decideCase(moderator, target, 'hide');
  expect(await actions.isHidden(packageId)).toBe(true);
  expect(await actions.listTargetIds(moderator, 'hidden')).toEqual([packageId]);

  await actions.decideCase(moderator, target, 'restore', 1);

  const { listing } = await actions.readStoredPackage(packageId);
  expect(listing).toMatchObject({ hidden: false, listed: true });
  expect(await actions.listTargetIds(moderator, 'hidden')).toEqual([]);
});

test('a new flag takes the expiry off a decided case', async () => {
  const { target } = await actions.createFlaggedPackage(1);
  await actions.decideCase(moderator, target, 'approve');
  expect((await actions.readCollection('flagCases'))[0]).toHaveProperty(
    'deleteAt',
  );

  await actions.flagAsNewUsers(target, 1);

  expect((await actions.readCollection('flagCases'))[0]).not.toHaveProperty(
    'deleteAt',
  );
});

test('two moderators at once get one outcome', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  const colleague = await actions.createModerator('Igor');

  const [hideOutcome, approveOutcome] = await Promise.all([
    getOutcome(actions.decideCase(moderator, target, 'hide', 0)),
    getOutcome(actions.decideCase(colleague, target, 'approve', 0)),
  ]);

  expect([hideOutcome, approveOutcome].sort()).toEqual([
    'already_resolved',
    'ok',
  ]);
  expect(await actions.isHidden(packageId)).toBe(hideOutcome === 'ok');
  expect(await actions.readCollection('moderationLog')).toHaveLength(1);
});

test('a retried decision succeeds without undoing a later one', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  await actions.decideCase(moderator, target, 'hide');
  await actions.decideCase(
    await actions.createModerator(),
    target,
    'restore',
    1,
  );

  await actions.decideCase(moderator, target, 'hide', 0);

  expect(await actions.isHidden(packageId)).toBe(false);
});

test('a decision does not resolve flags added after the case was read', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  const revision = await actions.readRevision(target);
  await actions.flagAsNewUsers(target, 2);

  const call = actions.decideCase(moderator, target, 'approve', revision);

  expect(await getOutcome(call)).toBe('already_resolved');
  expect(await actions.isHidden(packageId)).toBe(true);
});

describe('a machine report', () => {
  async function createFlaggedReport() {
    const { id: machineId } = await actions.createMachine();
    const workingAt = server.clock.now;
    await actions.reportStatus(await server.createUser(), machineId, 'working');
    server.clock.advance(HOUR_MS);
    const target = await actions.reportStatus(
      await server.createUser(),
      machineId,
      'full',
    );
    await actions.flagAsNewUsers(target, 1);
    return { machineId, target, workingAt };
  }

  test('no longer decides the status once hidden', async () => {
    const { machineId, target, workingAt } = await createFlaggedReport();

    await actions.decideCase(moderator, target, 'hide');

    expect(await actions.readDocument(`machines/${machineId}`)).toMatchObject({
      status: 'working',
      statusUpdatedAt: workingAt,
    });
    expect(
      await actions.readDocument(`machineReports/${target.id}`),
    ).toMatchObject({ hidden: true });
  });

  test('decides the status again once restored', async () => {
    const { machineId, target } = await createFlaggedReport();
    await actions.decideCase(moderator, target, 'hide');

    await actions.decideCase(moderator, target, 'restore', 1);

    expect(await actions.readDocument(`machines/${machineId}`)).toMatchObject({
      status: 'full',
    });
  });

  test('of a removed machine can still be decided', async () => {
    const { machineId, target } = await createFlaggedReport();
    await actions.callOperation(moderator, removeMachineContract, {
      machineId,
    });

    await actions.decideCase(moderator, target, 'hide');

    expect(await actions.listTargetIds(moderator, 'queued')).toEqual([]);
  });
});
