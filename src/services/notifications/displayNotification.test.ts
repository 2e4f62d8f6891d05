import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { buildNotification } from '../../../test/factories/buildNotification';
import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { createAccountStorage } from '../storage.service';
import {
  displayNotificationOnce,
  startDisplayLog,
} from './displayNotification';

const NOW = Date.parse('2027-01-12T12:00:00Z');

async function createPhone(signedInAt = NOW - 7 * DAY_MS) {
  const { localNotifications, storage: deviceStorage } = createFakeDevice();
  const storage = createAccountStorage(deviceStorage, 'user-1');
  await startDisplayLog(storage, signedInAt);
  const receiveNotification = (overrides = {}, isSilent = false) =>
    displayNotificationOnce(
      buildNotification({ createdAt: NOW, ...overrides }),
      {
        localNotifications,
        storage,
        language: 'en',
        isSilent,
        now: NOW,
      },
    );
  return { ...localNotifications, receiveNotification };
}

test('concurrent deliveries display a notification once', async () => {
  const phone = await createPhone();

  await Promise.all([
    phone.receiveNotification({ id: 'same' }),
    phone.receiveNotification({ id: 'same' }),
  ]);

  expect(phone.display).toHaveBeenCalledTimes(1);
});

test('a new phone does not display what predates its sign-in', async () => {
  const phone = await createPhone(NOW);

  await phone.receiveNotification({ createdAt: NOW - HOUR_MS });

  expect(phone.getDisplayed()).toEqual([]);
});

test.each([
  ['package_reserved', DAY_MS, 1],
  ['package_reserved', DAY_MS + 1, 0],
  ['nearby_package', HOUR_MS + 1, 0],
])('%s aged %i ms is displayed %i times', async (kind, ageMs, displayCount) => {
  const phone = await createPhone();

  await phone.receiveNotification({ kind, createdAt: NOW - ageMs });

  expect(phone.display).toHaveBeenCalledTimes(displayCount);
});

test('a notification received silently is not displayed later', async () => {
  const phone = await createPhone();
  await phone.receiveNotification({ id: 'muted' }, true);

  await phone.receiveNotification({ id: 'muted' });

  expect(phone.getDisplayed()).toEqual([]);
});

test('messages about one package share a notification', async () => {
  const phone = await createPhone();

  await phone.receiveNotification({ kind: 'message_received' });
  await phone.receiveNotification({ kind: 'message_received' });

  expect(phone.getDisplayed()).toMatchObject([
    { url: 'kapsel://messages/package-1' },
  ]);
});
