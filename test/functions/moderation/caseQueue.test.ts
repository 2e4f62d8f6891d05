import { MINUTE_MS } from '@kapsel/domain/common';
import {
  getCaseContract,
  getQueueCountsContract,
} from '@kapsel/domain/moderation';
import { setUpServer } from '../../support/functions/setUpServer';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

test('the queue has one case a target, oldest first', async () => {
  const older = await actions.createFlaggedPackage(1);
  server.clock.advance(MINUTE_MS);
  const newer = await actions.createFlaggedPackage(1);
  await actions.flagAsNewUsers(older.target, 1);

  expect(await actions.listTargetIds(moderator, 'queued')).toEqual([
    older.packageId,
    newer.packageId,
  ]);
});

test('the counts tell queued cases from hidden ones', async () => {
  await actions.createFlaggedPackage(1);
  await actions.createFlaggedPackage(3);

  expect(
    await actions.callOperation(moderator, getQueueCountsContract, {}),
  ).toMatchObject({
    queuedCaseCount: 2,
    hiddenCaseCount: 1,
  });
});

test('a case shows each flagged version of the note, newest first', async () => {
  const { giver, packageId, target } = await actions.createFlaggedPackage(0);
  for (const note of ['Pay first', 'Pay first', 'By the gate']) {
    server.clock.advance(MINUTE_MS);
    await actions.editPackage(giver, packageId, { note });
    await actions.flagAsNewUsers(target, 1);
  }

  const { notes } = await actions.callOperation(moderator, getCaseContract, {
    target,
  });

  expect(notes).toEqual(['By the gate', 'Pay first']);
});

test('a case names its author without an e-mail address', async () => {
  const { giver, target } = await actions.createFlaggedPackage(1);

  const details = await actions.callOperation(moderator, getCaseContract, {
    target,
  });

  expect(details.author).toMatchObject({ id: giver.id, displayName: 'Ola' });
  expect(JSON.stringify(details)).not.toContain('@');
});

test('a case does not identify the collector who reported the package missing', async () => {
  const { collector, packageId } = await actions.createReservedPackage();
  await actions.reportMissing(collector, packageId);

  const { flags } = await actions.callOperation(moderator, getCaseContract, {
    target: { type: 'package', id: packageId },
  });

  expect(flags).toMatchObject([{ reason: 'missing', flagger: null }]);
});
