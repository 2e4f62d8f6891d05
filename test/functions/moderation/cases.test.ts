import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import {
  getCaseContract,
  getQueueCountsContract,
  listActionsContract,
  listCasesContract,
  removeMachineContract,
} from '@kapsel/domain/moderation';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

async function listTargetIds(filter) {
  const page = await actions.moderate(moderator, listCasesContract, {
    filter,
    cursor: null,
  });
  return page.items.map(flagCase => flagCase.content.id);
}

function grantRole(user) {
  return server.firestore.doc(`users/${user.id}`).update({ isModerator: true });
}

test('the queue has one case a target, oldest first', async () => {
  const older = await actions.createFlaggedPackage(1);
  server.clock.advance(MINUTE_MS);
  const newer = await actions.createFlaggedPackage(1);
  await actions.flagAsNewUsers(older.target, 1);

  expect(await listTargetIds('queued')).toEqual([
    older.packageId,
    newer.packageId,
  ]);
});

test('the counts tell queued cases from hidden ones', async () => {
  await actions.createFlaggedPackage(1);
  await actions.createFlaggedPackage(3);

  expect(
    await actions.moderate(moderator, getQueueCountsContract, {}),
  ).toMatchObject({
    queuedCaseCount: 2,
    hiddenCaseCount: 1,
  });
});

test('a case shows each flagged version of the note, newest first', async () => {
  const { giver, packageId, target } = await actions.createFlaggedPackage(0);
  for (const note of ['Pay first', 'Pay first', 'By the gate']) {
    server.clock.advance(MINUTE_MS);
    await actions.edit(giver, packageId, { note });
    await actions.flagAsNewUsers(target, 1);
  }

  const { notes } = await actions.moderate(moderator, getCaseContract, {
    target,
  });

  expect(notes).toEqual(['By the gate', 'Pay first']);
});

test('a case names its author without an e-mail address', async () => {
  const { giver, target } = await actions.createFlaggedPackage(1);

  const details = await actions.moderate(moderator, getCaseContract, {
    target,
  });

  expect(details.author).toMatchObject({ id: giver.id, displayName: 'Ola' });
  expect(JSON.stringify(details)).not.toContain('@');
});

test('approving resolves the flags and empties the queue', async () => {
  const { target } = await actions.createFlaggedPackage(2);

  await actions.decide(moderator, target, 'approve');

  expect(await actions.readCollection('flags')).toMatchObject([
    { resolved: true },
    { resolved: true },
  ]);
  expect(await listTargetIds('queued')).toEqual([]);
});

test('a hidden package is found again and restored', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  await actions.decide(moderator, target, 'hide');
  expect(await actions.isHidden(packageId)).toBe(true);
  expect(await listTargetIds('hidden')).toEqual([packageId]);

  await actions.decide(moderator, target, 'restore', 1);

  const { listing } = await actions.readStored(packageId);
  expect(listing).toMatchObject({ hidden: false, listed: true });
  expect(await listTargetIds('hidden')).toEqual([]);
});

test('a new flag takes the expiry off a decided case', async () => {
  const { target } = await actions.createFlaggedPackage(1);
  await actions.decide(moderator, target, 'approve');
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
    getOutcome(actions.decide(moderator, target, 'hide', 0)),
    getOutcome(actions.decide(colleague, target, 'approve', 0)),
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
  await actions.decide(moderator, target, 'hide');
  await actions.decide(await actions.createModerator(), target, 'restore', 1);

  await actions.decide(moderator, target, 'hide', 0);

  expect(await actions.isHidden(packageId)).toBe(false);
});

test('a decision does not resolve flags added after the case was read', async () => {
  const { packageId, target } = await actions.createFlaggedPackage(1);
  const revision = await actions.readRevision(target);
  await actions.flagAsNewUsers(target, 2);

  const call = actions.decide(moderator, target, 'approve', revision);

  expect(await getOutcome(call)).toBe('already_resolved');
  expect(await actions.isHidden(packageId)).toBe(true);
});

test('a case does not identify the collector who reported the package missing', async () => {
  const { collector, packageId } = await actions.createReservedPackage();
  await actions.reportMissing(collector, packageId);

  const { flags } = await actions.moderate(moderator, getCaseContract, {
    target: { type: 'package', id: packageId },
  });

  expect(flags).toMatchObject([{ reason: 'missing', flagger: null }]);
});

describe("a moderator's own flag", () => {
  async function flagReportAsModerator() {
    const reporter = await server.createUser();
    const { id: machineId } = await actions.createMachine();
    const target = await actions.reportStatus(reporter, machineId, 'full');
    await actions.flag(moderator, target);
    return { reporter, target };
  }

  test("discloses neither a package's note nor its giver", async () => {
    const { target } = await actions.createFlaggedPackage(0);
    await actions.flag(moderator, target);

    const details = await actions.moderate(moderator, getCaseContract, {
      target,
    });

    expect(details).toMatchObject({ author: null, notes: [] });
  });

  test('does not disclose a note that nobody else flagged', async () => {
    const { giver, packageId, target } = await actions.createFlaggedPackage(1);
    await actions.edit(giver, packageId, { note: 'Gate code 1234' });
    await actions.flag(moderator, target);

    const { notes } = await actions.moderate(moderator, getCaseContract, {
      target,
    });

    expect(notes).toHaveLength(1);
    expect(notes).not.toContain('Gate code 1234');
  });

  test("discloses a report's author in neither the case nor the queue", async () => {
    const { reporter, target } = await flagReportAsModerator();

    const replies = [
      await actions.moderate(moderator, getCaseContract, { target }),
      await actions.moderate(moderator, listCasesContract, {
        filter: 'queued',
        cursor: null,
      }),
    ];

    expect(JSON.stringify(replies)).not.toContain(reporter.id);
  });

  test("does not disclose a report's author after a colleague approves it", async () => {
    const { reporter, target } = await flagReportAsModerator();
    await actions.decide(await actions.createModerator(), target, 'approve');

    const replies = [
      await actions.moderate(moderator, getCaseContract, { target }),
      await actions.moderate(moderator, listActionsContract, { cursor: null }),
    ];

    expect(JSON.stringify(replies)).not.toContain(reporter.id);
  });

  test('cannot be decided by them', async () => {
    const { target } = await flagReportAsModerator();

    expect(await getOutcome(actions.decide(moderator, target, 'hide'))).toBe(
      'own_content',
    );
  });

  test("can be decided by them together with another user's", async () => {
    const { target } = await flagReportAsModerator();
    await actions.flagAsNewUsers(target, 1);

    expect(await getOutcome(actions.decide(moderator, target, 'hide'))).toBe(
      'ok',
    );
  });
});

describe("a moderator's own content", () => {
  test('cannot be decided by them', async () => {
    const { giver, target } = await actions.createFlaggedPackage(1);
    await grantRole(giver);

    expect(await getOutcome(actions.decide(giver, target, 'approve'))).toBe(
      'own_content',
    );
  });

  test('does not show them who flagged it', async () => {
    const { giver, target } = await actions.createFlaggedPackage(1);
    await grantRole(giver);

    expect(
      await actions.moderate(giver, getCaseContract, { target }),
    ).toMatchObject({
      isOwnContent: true,
      flags: [],
    });
  });

  test.each(['giver', 'collector'])(
    'includes a pickup where they are the %s',
    async role => {
      const scenario = await actions.createReservedPackage();
      const target = { type: 'pickup', id: scenario.packageId };
      await actions.markPickedUp(scenario.collector, target.id);
      await actions.flag(scenario.giver, target);
      await grantRole(scenario[role]);

      const call = actions.decide(scenario[role], target, 'approve');

      expect(await getOutcome(call)).toBe('own_content');
    },
  );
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

    await actions.decide(moderator, target, 'hide');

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
    await actions.decide(moderator, target, 'hide');

    await actions.decide(moderator, target, 'restore', 1);

    expect(await actions.readDocument(`machines/${machineId}`)).toMatchObject({
      status: 'full',
    });
  });

  test('of a removed machine can still be decided', async () => {
    const { machineId, target } = await createFlaggedReport();
    await actions.moderate(moderator, removeMachineContract, { machineId });

    await actions.decide(moderator, target, 'hide');

    expect(await listTargetIds('queued')).toEqual([]);
  });
});
