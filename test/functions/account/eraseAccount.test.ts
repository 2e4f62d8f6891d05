import { DAY_MS } from '@kapsel/domain/common';
import { REPORT_COOLDOWN_MS } from '@kapsel/domain/machines';
import { ERASURE_STEPS } from '../../../functions/src/account/eraseAccount';
import { addMachineCallable } from '../../../functions/src/machines/addMachine';
import { reportMachineStatusCallable } from '../../../functions/src/machines/reportMachineStatus';
import { exportBusinessReportCallable } from '../../../functions/src/reports/exportBusinessReport';
import { buildMachineForm } from '../../factories/buildMachine';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';
import { createPackageActions } from '../packages/packageActions';
import { createAccountActions } from './accountActions';
import { createUsedAccount } from './createUsedAccount';
import { findTraces } from './findTraces';

const server = setUpServer();
const account = createAccountActions(server);
const packages = createPackageActions(server);

afterEach(() => jest.restoreAllMocks());

function listLocations(traces) {
  const paths = traces.map(trace => trace.split(' ')[0].split('/'));
  const names = paths.map(path => path.at(-2));
  return [...new Set(names)].sort();
}

test('the used account is in every collection that can name a user', async () => {
  const { personalTexts } = await createUsedAccount(server);

  expect(listLocations(await findTraces(server, personalTexts))).toEqual([
    'alertSubscriptions',
    'auth',
    'blocks',
    'flagCases',
    'flags',
    'machineAuthors',
    'machineCooldowns',
    'machineVotes',
    'messages',
    'moderationLog',
    'notifications',
    'packageRecords',
    'packages',
    'private',
    'productSuggestions',
    'quotas',
    'reservations',
    'returnLogs',
    'serverState',
    'signInChallenges',
    'users',
  ]);
});

test('the first pass leaves only the job', async () => {
  const { user, personalTexts } = await createUsedAccount(server);

  await account.requestDeletion(user);
  await account.runFirstPass(user);

  expect(listLocations(await findTraces(server, personalTexts))).toEqual([
    'accountDeletions',
  ]);
});

test.each(Object.keys(ERASURE_STEPS))(
  'a deletion interrupted at step %s resumes and leaves no trace',
  async stepName => {
    const { user, personalTexts } = await createUsedAccount(server);
    jest
      .spyOn(ERASURE_STEPS, stepName)
      .mockRejectedValueOnce(new Error('Interrupted'));
    await account.requestDeletion(user);
    await expect(account.runFirstPass(user)).rejects.toThrow('Interrupted');

    await account.runFinalPass();

    expect(await findTraces(server, personalTexts)).toEqual([]);
  },
);

test('a failed final pass is logged and runs again', async () => {
  const errorLog = spyOnErrorLog();
  const user = await server.createUser();
  await account.requestDeletion(user);
  jest
    .spyOn(server.auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('Unavailable'));

  await account.runFinalPass();
  await account.runFinalPass();

  expect(errorLog).toHaveBeenCalledTimes(1);
  expect(await findTraces(server, [user.id])).toEqual([]);
});

test.each([
  ['giver', 'collector', 'package_cancelled'],
  ['collector', 'giver', 'reservation_cancelled'],
])(
  "deleting the %s's account notifies the %s once",
  async (role, otherRole, expectedKind) => {
    const scenario = await packages.createReservedPackage();

    await account.deleteCompletely(scenario[role]);

    expect(
      packages
        .getNotifiedKinds(scenario[otherRole])
        .filter(kind => kind !== 'package_reserved'),
    ).toEqual([expectedKind]);
  },
);

test('the photo is deleted', async () => {
  const { user, packageIds } = await createUsedAccount(server);

  await account.deleteCompletely(user);

  expect(
    (await packages.readStoredPackage(packageIds.open)).photo,
  ).toBeUndefined();
});

test("another business's report is unchanged", async () => {
  const { user, neighbor } = await createUsedAccount(server);
  const [from, to] = [-DAY_MS, DAY_MS].map(offset =>
    new Date(server.clock.now + offset).toISOString().slice(0, 10),
  );
  const exportReport = () =>
    server.call(exportBusinessReportCallable, neighbor, {
      period: { from, to },
      language: 'en',
    });
  const expected = await exportReport();

  await account.deleteCompletely(user);

  expect(expected.csv).toContain('9.00');
  expect(await exportReport()).toEqual(expected);
});

test("a deleted user's reports of one machine still count as one vote", async () => {
  const [user, otherUser] = await Promise.all([
    server.createUser(),
    server.createUser(),
  ]);
  const machineId = 'machine';
  const reportStatus = (caller, reportId, status) =>
    server.call(reportMachineStatusCallable, caller, {
      reportId,
      machineId,
      status,
    });
  await server.call(addMachineCallable, user, {
    machineId,
    form: buildMachineForm(),
    isDistinct: true,
  });
  await reportStatus(user, 'first', 'full');
  server.clock.advance(REPORT_COOLDOWN_MS);
  await reportStatus(user, 'second', 'full');
  await account.deleteCompletely(user);

  const { machine } = await reportStatus(otherUser, 'third', 'full');

  expect(machine.confirmationCount).toBe(2);
});
