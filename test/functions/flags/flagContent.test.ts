import { exportAccountCallable } from '../../../functions/src/account/exportAccount';
import { setUpServer } from '../../support/functions/setUpServer';
import { createModerationActions } from '../moderation/moderationActions';
import { getOutcome } from '../packages/getOutcome';

const server = setUpServer();
const actions = createModerationActions(server);

describe('a package', () => {
  test('stays visible after two flags', async () => {
    const { packageId } = await actions.createFlaggedPackage(2);

    expect(await actions.isHidden(packageId)).toBe(false);
  });

  test('is hidden by the third flag, and its giver is told', async () => {
    const { packageId, giver } = await actions.createFlaggedPackage(3);

    const { listing } = await actions.readStoredPackage(packageId);
    expect(listing).toMatchObject({ hidden: true, listed: false });
    expect(actions.getNotifiedKinds(giver)).toEqual(['package_hidden']);
  });

  test('is hidden once by three simultaneous flags', async () => {
    const { packageId, target, giver } = await actions.createFlaggedPackage(0);
    const flaggers = await Promise.all(
      [1, 2, 3].map(() => server.createUser()),
    );

    await Promise.all(
      flaggers.map(flagger => actions.flagContent(flagger, target)),
    );

    expect(await actions.isHidden(packageId)).toBe(true);
    expect(actions.getNotifiedKinds(giver)).toEqual(['package_hidden']);
  });

  test('gets one flag from simultaneous calls of one user', async () => {
    const { target, stranger } = await actions.createFlaggedPackage(0);

    const replies = await Promise.all([
      actions.flagContent(stranger, target),
      actions.flagContent(stranger, target),
    ]);

    expect(replies.map(reply => reply.outcome).sort()).toEqual([
      'already_flagged',
      'created',
    ]);
    expect(await actions.readCollection('flags')).toHaveLength(1);
  });

  test('is not hidden again by flags that were resolved', async () => {
    const { packageId, target, flaggers } =
      await actions.createFlaggedPackage(3);
    await actions.decideCase(
      await actions.createModerator(),
      target,
      'restore',
    );

    for (const flagger of flaggers) {
      await actions.flagContent(flagger, target);
    }
    await actions.flagAsNewUsers(target, 2);

    expect(await actions.isHidden(packageId)).toBe(false);
  });

  test('cannot be flagged by its giver', async () => {
    const { target, giver } = await actions.createFlaggedPackage(0);

    expect(await getOutcome(actions.flagContent(giver, target))).toBe(
      'own_content',
    );
  });

  test.each(['missing', 'wrong_status'])(
    'cannot be flagged with the reason %s',
    async reason => {
      const { target, stranger } = await actions.createFlaggedPackage(0);

      const call = actions.flagContent(stranger, target, { reason });

      expect(await getOutcome(call)).toBe('invalid_input');
    },
  );
});

describe('the stored flag', () => {
  test('has the note, and neither the location nor the photo', async () => {
    const { packageId } = await actions.createFlaggedPackage(1);

    const { details } = await actions.readStoredPackage(packageId);
    const flags = await actions.readCollection('flags');
    const storedText = JSON.stringify([
      flags,
      await actions.readCollection('flagCases'),
    ]);
    expect(flags).toMatchObject([{ note: details.note, resolved: false }]);
    for (const secret of [details.addressLabel, details.lat, 'photo']) {
      expect(storedText).not.toContain(String(secret));
    }
  });

  test("is exported to its flagger without the giver's note", async () => {
    const { packageId, flaggers } = await actions.createFlaggedPackage(1);

    const { flags } = await server.call(exportAccountCallable, flaggers[0], {});

    expect(flags).toEqual([
      {
        targetType: 'package',
        targetId: packageId,
        reason: 'other',
        comment: 'Looks wrong',
        createdAt: server.clock.now,
      },
    ]);
  });
});

test('the 21st flag of a day is refused', async () => {
  const user = await server.createUser();
  const flagUnknownReport = () =>
    getOutcome(
      actions.flagContent(user, { type: 'machine_report', id: 'unknown' }),
    );
  for (let index = 0; index < 20; index += 1) {
    expect(await flagUnknownReport()).toBe('not_found');
  }

  expect(await flagUnknownReport()).toBe('rate_limited');
});

describe('a missing package', () => {
  test('gets one flag, also when the call is retried', async () => {
    const { packageId, collector } = await actions.createReservedPackage();

    await actions.reportMissing(collector, packageId);
    await actions.reportMissing(collector, packageId);

    expect(await actions.readCollection('flags')).toMatchObject([
      { targetId: packageId, userId: collector.id, reason: 'missing' },
    ]);
  });

  test('is hidden when that flag is the third', async () => {
    const { packageId, collector } = await actions.createFlaggedPackage(2);
    await actions.reservePackage(collector, packageId);

    await actions.reportMissing(collector, packageId);

    expect(await actions.isHidden(packageId)).toBe(true);
  });
});

describe('a doubted pickup', () => {
  async function createPickup() {
    const scenario = await actions.createReservedPackage();
    await actions.markPickedUp(scenario.collector, scenario.packageId);
    return { ...scenario, target: { type: 'pickup', id: scenario.packageId } };
  }

  test('concerns the collector', async () => {
    const { giver, collector, target } = await createPickup();

    await actions.flagContent(giver, target);

    expect(await actions.readCollection('flagCases')).toMatchObject([
      { authorId: collector.id, content: { type: 'pickup' } },
    ]);
  });

  test('does not count towards hiding the package', async () => {
    const { giver, packageId, target } = await createPickup();
    await actions.flagAsNewUsers({ type: 'package', id: packageId }, 2);

    await actions.flagContent(giver, target);

    expect(await actions.isHidden(packageId)).toBe(false);
  });

  test('can be flagged only by the giver', async () => {
    const { stranger, target } = await createPickup();

    expect(await getOutcome(actions.flagContent(stranger, target))).toBe(
      'permission_denied',
    );
  });

  test('cannot be flagged after the giver confirmed it', async () => {
    const { giver, packageId, target } = await createPickup();
    await actions.confirmHandover(giver, packageId);

    expect(await getOutcome(actions.flagContent(giver, target))).toBe(
      'invalid_input',
    );
  });
});

test('a machine report cannot be flagged by its author', async () => {
  const reporter = await server.createUser();
  const machine = await actions.createMachine();
  const target = await actions.reportStatus(reporter, machine.id, 'full');

  expect(await getOutcome(actions.flagContent(reporter, target))).toBe(
    'own_content',
  );
});
