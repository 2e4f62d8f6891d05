import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@kapsel/domain/auth';
import { DAY_MS } from '@kapsel/domain/common';
import { sendNearbyAlerts } from '../../functions/src/alerts/sendNearbyAlerts';
import {
  NOTIFICATION_RETRY_DELAY_MS,
  runNotificationRetry,
} from '../../functions/src/notifications/outbox';
import { runSweep } from '../../functions/src/sweep/runSweep';
import { spyOnErrorLog } from '../support/functions/spyOnErrorLog';
import { START_TIME } from './support/examples';
import { CALLABLE_NAMES, setUpFixture } from './support/setUpFixture';
import { countWriteSteps, runWithCrash } from './support/writeSteps';

const fixture = setUpFixture();
const { server } = fixture;

beforeEach(async () => {
  spyOnErrorLog();
  await fixture.restoreFixture();
});

async function readSettledChanges() {
  server.clock.advance(NOTIFICATION_RETRY_DELAY_MS);
  await runNotificationRetry(server.getContext());
  return fixture.readChanges();
}

/** A crash after the last step is a lost reply, and its retry is a duplicate. */
async function expectRetryToRepairEachCrash(action) {
  const stepCount = await countWriteSteps(server, action);
  const expectedChanges = await readSettledChanges();

  for (let lastStep = 1; lastStep <= stepCount; lastStep += 1) {
    await fixture.restoreFixture();
    await runWithCrash(server, action, lastStep);
    await action();

    expect({ lastStep, ...(await readSettledChanges()) }).toEqual({
      lastStep,
      ...expectedChanges,
    });
  }
}

describe('a crash after any write step and a retry equal one run of', () => {
  // A second request for a code is a new code, which has a test of its own.
  test.each(CALLABLE_NAMES.filter(name => name !== 'requestSignInCode'))(
    '%s',
    name => expectRetryToRepairEachCrash(() => fixture.callExample(name)),
  );

  test('the sweep', () =>
    expectRetryToRepairEachCrash(() => {
      server.clock.set(START_TIME + 4 * DAY_MS);
      return runSweep(server.getContext());
    }));

  test('the nearby alert trigger', () =>
    expectRetryToRepairEachCrash(() =>
      sendNearbyAlerts(server.getContext(), 'open'),
    ));
});

test('a crash after any write step of requestSignInCode delays the code by one resend', async () => {
  const requestCode = () => fixture.callExample('requestSignInCode');
  const stepCount = await countWriteSteps(server, requestCode);

  for (let lastStep = 1; lastStep <= stepCount; lastStep += 1) {
    await fixture.restoreFixture();
    await runWithCrash(server, requestCode, lastStep);
    server.clock.advance(SIGN_IN_CODE_RESEND_DELAY_MS);

    await expect(requestCode()).resolves.toHaveProperty('challengeId');
  }
});

test.each(['reservePackage', 'sendMessage'])(
  'the notification of %s arrives after a PushGateway outage',
  async name => {
    await fixture.callExample(name);
    const expectedChanges = await fixture.readChanges();
    await fixture.restoreFixture();
    server.pushGateway.send.mockRejectedValueOnce(
      new Error('Gateway is down.'),
    );

    await fixture.callExample(name);

    expect(await fixture.readChanges()).not.toEqual(expectedChanges);
    expect(await readSettledChanges()).toEqual(expectedChanges);
  },
);

test('a nearby alert fails its event during a PushGateway outage, so that the trigger retries', async () => {
  server.pushGateway.send.mockRejectedValueOnce(new Error('Gateway is down.'));

  await expect(sendNearbyAlerts(server.getContext(), 'open')).rejects.toThrow(
    'Gateway is down.',
  );
});
