import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@kapsel/domain/common';
import { REPORT_COOLDOWN_MS } from '@kapsel/domain/machines';
import { reportMachineStatusCallable } from '../../../functions/src/machines/reportMachineStatus';
import { buildMachine } from '../../factories/buildMachine';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();
const machine = buildMachine();

beforeEach(() => server.firestore.doc(`machines/${machine.id}`).set(machine));

async function reportStatus(user, status, reportId = randomUUID()) {
  const reply = await server.call(reportMachineStatusCallable, user, {
    reportId,
    machineId: machine.id,
    status,
  });
  return reply.machine;
}

async function readPublicReports() {
  const snapshot = await server.firestore.collection('machineReports').get();
  return snapshot.docs.map(report => report.data());
}

test('the first report ends the unverified status', async () => {
  await reportStatus(await server.createUser(), 'working');

  const stored = await server.firestore.doc(`machines/${machine.id}`).get();
  expect(stored.data()).toMatchObject({
    status: 'working',
    statusUpdatedAt: server.clock.now,
    confirmationCount: 1,
  });
});

test('the reply to an outvoted report has the majority status', async () => {
  await reportStatus(await server.createUser(), 'working');
  await reportStatus(await server.createUser(), 'working');
  server.clock.advance(MINUTE_MS);

  const { status } = await reportStatus(await server.createUser(), 'full');

  expect(status).toBe('working');
});

test('a second report within 10 minutes is refused with the time to retry', async () => {
  const user = await server.createUser();
  const retryAt = server.clock.now + REPORT_COOLDOWN_MS;
  await reportStatus(user, 'working');
  server.clock.advance(REPORT_COOLDOWN_MS - 1);

  await expect(reportStatus(user, 'full')).rejects.toMatchObject({
    failure: { code: 'report_too_soon', retryAt },
  });
});

test('a second report after 10 minutes is accepted', async () => {
  const user = await server.createUser();
  await reportStatus(user, 'working');
  server.clock.advance(REPORT_COOLDOWN_MS);

  expect((await reportStatus(user, 'full')).status).toBe('full');
});

test('a retried report is stored once', async () => {
  const user = await server.createUser();
  await reportStatus(user, 'working', 'report-1');

  await reportStatus(user, 'working', 'report-1');

  expect(await readPublicReports()).toHaveLength(1);
});

test('the public report does not name its author', async () => {
  const user = await server.createUser();

  await reportStatus(user, 'working');

  expect(JSON.stringify(await readPublicReports())).not.toContain(user.id);
});
