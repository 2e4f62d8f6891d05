import {
  getCaseContract,
  listActionsContract,
  listCasesContract,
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

function grantRole(user) {
  return server.firestore.doc(`users/${user.id}`).update({ isModerator: true });
}

describe("a moderator's own flag", () => {
  async function flagReportAsModerator() {
    const reporter = await server.createUser();
    const { id: machineId } = await actions.createMachine();
    const target = await actions.reportStatus(reporter, machineId, 'full');
    await actions.flagContent(moderator, target);
    return { reporter, target };
  }

  test("discloses neither a package's note nor its giver", async () => {
    const { target } = await actions.createFlaggedPackage(0);
    await actions.flagContent(moderator, target);

    const details = await actions.callOperation(moderator, getCaseContract, {
      target,
    });

    expect(details).toMatchObject({ author: null, notes: [] });
  });

  test('does not disclose a note that nobody else flagged', async () => {
    const { giver, packageId, target } = await actions.createFlaggedPackage(1);
    await actions.editPackage(giver, packageId, { note: 'Gate code 1234' });
    await actions.flagContent(moderator, target);

    const { notes } = await actions.callOperation(moderator, getCaseContract, {
      target,
    });

    expect(notes).toHaveLength(1);
    expect(notes).not.toContain('Gate code 1234');
  });

  test("discloses a report's author in neither the case nor the queue", async () => {
    const { reporter, target } = await flagReportAsModerator();

    const replies = [
      await actions.callOperation(moderator, getCaseContract, { target }),
      await actions.callOperation(moderator, listCasesContract, {
        filter: 'queued',
        cursor: null,
      }),
    ];

    expect(JSON.stringify(replies)).not.toContain(reporter.id);
  });

  test("does not disclose a report's author after a colleague approves it", async () => {
    const { reporter, target } = await flagReportAsModerator();
    await actions.decideCase(
      await actions.createModerator(),
      target,
      'approve',
    );

    const replies = [
      await actions.callOperation(moderator, getCaseContract, { target }),
      await actions.callOperation(moderator, listActionsContract, {
        cursor: null,
      }),
    ];

    expect(JSON.stringify(replies)).not.toContain(reporter.id);
  });

  test('cannot be decided by them', async () => {
    const { target } = await flagReportAsModerator();

    expect(
      await getOutcome(actions.decideCase(moderator, target, 'hide')),
    ).toBe('own_content');
  });

  test("can be decided by them together with another user's", async () => {
    const { target } = await flagReportAsModerator();
    await actions.flagAsNewUsers(target, 1);

    expect(
      await getOutcome(actions.decideCase(moderator, target, 'hide')),
    ).toBe('ok');
  });
});

describe("a moderator's own content", () => {
  test('cannot be decided by them', async () => {
    const { giver, target } = await actions.createFlaggedPackage(1);
    await grantRole(giver);

    expect(await getOutcome(actions.decideCase(giver, target, 'approve'))).toBe(
      'own_content',
    );
  });

  test('does not show them who flagged it', async () => {
    const { giver, target } = await actions.createFlaggedPackage(1);
    await grantRole(giver);

    expect(
      await actions.callOperation(giver, getCaseContract, { target }),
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
      await actions.flagContent(scenario.giver, target);
      await grantRole(scenario[role]);

      const call = actions.decideCase(scenario[role], target, 'approve');

      expect(await getOutcome(call)).toBe('own_content');
    },
  );
});
