import { COMPLETION_DELAY_MS } from '@kapsel/domain/packages';
import { logReturnCallable } from '../../../functions/src/returns/logReturn';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createPackageActions } from '../packages/packageActions';

const server = setUpServer();
const packages = createPackageActions(server);
const COUNTS = { plastic050: 10, can050: 3, glass100: 2 };

function logReturn(user, packageIds, returnLogId = 'log-1') {
  return server.call(logReturnCallable, user, {
    returnLogId,
    machineId: null,
    packageIds,
    counts: COUNTS,
  });
}

async function createPickedUpPackage() {
  const scenario = await packages.createReservedPackage();
  await packages.markPickedUp(scenario.collector, scenario.packageId);
  return scenario;
}

async function readStatus(packageId) {
  return (await packages.readStoredPackage(packageId)).listing.status;
}

test('one return completes several packages', async () => {
  const { giver, collector, packageId } = await createPickedUpPackage();
  const secondId = await packages.postPackage(giver);
  await packages.reservePackage(collector, secondId);
  await packages.markPickedUp(collector, secondId);

  await logReturn(collector, [packageId, secondId]);

  expect(await readStatus(packageId)).toBe('completed');
  expect(await readStatus(secondId)).toBe('completed');
});

test("a return marks the collector's copy of the package", async () => {
  const { collector, packageId } = await createPickedUpPackage();

  await logReturn(collector, [packageId]);

  expect(await packages.readReservations(collector)).toMatchObject([
    { listing: { status: 'completed' }, returnLogId: 'log-1' },
  ]);
});

test('a return of own containers adds to the totals', async () => {
  const user = await server.createUser();

  await logReturn(user, []);

  expect(await packages.readProfile(user)).toMatchObject({
    returnedValue: 8.5,
    returnedCounts: COUNTS,
  });
});

test('a retried return adds its value once', async () => {
  const { collector, packageId } = await createPickedUpPackage();
  await logReturn(collector, [packageId]);

  await logReturn(collector, [packageId]);

  expect((await packages.readProfile(collector)).returnedValue).toBe(8.5);
});

test('a package belongs to one return', async () => {
  const { collector, packageId } = await createPickedUpPackage();
  await logReturn(collector, [packageId]);

  expect(await getOutcome(logReturn(collector, [packageId], 'log-2'))).toBe(
    'package_already_returned',
  );
});

test('a return can be logged after automatic completion', async () => {
  const { collector, packageId } = await createPickedUpPackage();
  server.clock.advance(COMPLETION_DELAY_MS);
  await runSweep(server.getContext());

  expect(await getOutcome(logReturn(collector, [packageId]))).toBe('ok');
});

test("another collector's package is refused", async () => {
  const { stranger, packageId } = await createPickedUpPackage();

  expect(await getOutcome(logReturn(stranger, [packageId]))).toBe(
    'permission_denied',
  );
});

test("another user's log is not disclosed by its id", async () => {
  await logReturn(await server.createUser(), []);

  expect(await getOutcome(logReturn(await server.createUser(), []))).toBe(
    'permission_denied',
  );
});
