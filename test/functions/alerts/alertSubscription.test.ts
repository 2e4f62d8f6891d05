import { getDistanceMeters } from '@kapsel/domain/geo';
import { FUZZ_RADIUS_METERS } from '@kapsel/domain/packages';
import { deleteAlertSubscriptionCallable } from '../../../functions/src/alerts/deleteAlertSubscription';
import { saveAlertSubscriptionCallable } from '../../../functions/src/alerts/saveAlertSubscription';
import { getAlertSubscriptionOfUser } from '../../../functions/src/alerts/userAlertSubscription';
import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();

function saveSettings(user, overrides = {}) {
  return server.call(
    saveAlertSubscriptionCallable,
    user,
    buildAlertSettings(overrides),
  );
}

test('the center is stored fuzzed', async () => {
  const user = await server.createUser();

  await saveSettings(user);

  const { center } = await getAlertSubscriptionOfUser(
    server.firestore,
    user.id,
  );
  const offsetMeters = getDistanceMeters(center, buildAlertSettings().center);
  expect(offsetMeters).toBeGreaterThan(0);
  expect(offsetMeters).toBeLessThanOrEqual(FUZZ_RADIUS_METERS);
});

test('saving again replaces the settings and does not move the center', async () => {
  const user = await server.createUser();
  const { center } = await saveSettings(user);

  await saveSettings(user, { center, minValue: 10 });

  expect(
    await getAlertSubscriptionOfUser(server.firestore, user.id),
  ).toMatchObject({ center, minValue: 10 });
});

test.each([
  ['outside_poland', { center: { lat: 52.52, lng: 13.405 } }],
  ['invalid_input', { radiusMeters: 100_000 }],
  ['invalid_input', { quietHours: { fromMinute: 60, toMinute: 60 } }],
])('the code is %s for %j', async (code, overrides) => {
  await expect(
    saveSettings(await server.createUser(), overrides),
  ).rejects.toMatchObject({ failure: { code } });
});

test('deleting removes the subscription', async () => {
  const user = await server.createUser();
  await saveSettings(user);

  await server.call(deleteAlertSubscriptionCallable, user, {});

  expect(
    await getAlertSubscriptionOfUser(server.firestore, user.id),
  ).toBeNull();
});
