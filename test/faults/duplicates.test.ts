import { DAY_MS } from '@kapsel/domain/common';
import { sendNearbyAlerts } from '../../functions/src/alerts/sendNearbyAlerts';
import { runSweep } from '../../functions/src/sweep/runSweep';
import { START_TIME } from './support/examples';
import { setUpFixture } from './support/setUpFixture';

const fixture = setUpFixture();
const { server } = fixture;

async function expectOverlapToEqualOneRun(action) {
  await fixture.restoreFixture();
  await action();
  const expectedChanges = await fixture.readChanges();
  await fixture.restoreFixture();

  // The emulator may fail the delivery that loses the locks, instead of repeating it.
  await Promise.allSettled([action(), action()]);

  expect(expectedChanges.writtenDocuments).not.toEqual([]);
  expect(await fixture.readChanges()).toEqual(expectedChanges);
}

// A retry after the app's timeout can overlap a first attempt that is still running.
describe('two overlapping deliveries equal one of', () => {
  test.each(['postPackage', 'logReturn', 'sendMessage'])('%s', name =>
    expectOverlapToEqualOneRun(() => fixture.callExample(name)),
  );

  test('the sweep', () =>
    expectOverlapToEqualOneRun(() => {
      server.clock.set(START_TIME + 4 * DAY_MS);
      return runSweep(server.getContext());
    }));

  test('the nearby alert trigger', () =>
    expectOverlapToEqualOneRun(() =>
      sendNearbyAlerts(server.getContext(), 'open'),
    ));
});
