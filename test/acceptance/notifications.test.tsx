import { MINUTE_MS } from '@kapsel/domain/common';
import {
  cancelPackageContract,
  cancelReservationContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { runBackgroundTask } from '../../src/backgroundTask';
import { InboxList } from '../../src/screens/Notifications/InboxList';
import { buildNotification } from '../factories/buildNotification';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { adminFirestore, createUser } from '../support/admin';
import { pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  createCollector,
  createOpenPackage,
  createReservedPackage,
  getStoredListing,
  QUOTED_NOTE,
} from './packageSteps';

async function storeNotification(user, overrides = {}) {
  const notification = buildNotification(overrides);
  await adminFirestore
    .doc(`users/${user.id}/notifications/${notification.id}`)
    .set(notification);
  return notification.id;
}

/** The id of every call to `display`, so that a repeat shows. */
function getDisplayedIds({ device }) {
  return device.localNotifications.display.mock.calls.map(([{ id }]) => id);
}

function waitForDisplay(phone, id) {
  return waitFor(() => expect(getDisplayedIds(phone)).toContain(id));
}

async function openInbox(phone) {
  await pressTab(phone, 'My packages');
  await pressButton(phone, /^Notifications/);
}

function waitUntilAllRead(user) {
  const unreadQuery = adminFirestore
    .collection(`users/${user.id}/notifications`)
    .where('readAt', '==', null);
  return waitUntil(
    'the inbox is read',
    async () => (await unreadQuery.get()).empty,
  );
}

test("a reservation is displayed on the giver's phone, and a tap opens the package and marks it read", async () => {
  const { giver, packageId } = await createOpenPackage();
  const phone = await renderApp({ user: giver });
  const { localNotifications } = phone.device;

  await callAs(await createCollector(), reservePackageContract, { packageId });
  await waitFor(() =>
    expect(localNotifications.getDisplayed()).toMatchObject([
      { title: 'Package reserved', body: expect.stringMatching(/9\.00\sPLN/) },
    ]),
  );
  localNotifications.tap(localNotifications.getDisplayed()[0]);

  expect(await phone.findByText(QUOTED_NOTE)).toBeOnTheScreen();
  await waitUntilAllRead(giver);
});

test('a tap that launches the app opens the package', async () => {
  const { giver, packageId } = await createOpenPackage();
  const device = createFakeDevice();
  device.localNotifications.getInitialUrl.mockResolvedValue(
    `kapsel://package/${packageId}`,
  );

  const phone = await renderApp({ user: giver, device });

  expect(await phone.findByText(QUOTED_NOTE)).toBeOnTheScreen();
});

test('neither a restart nor the background task displays a notification again', async () => {
  const firstLaunch = await renderApp();
  const firstId = await storeNotification(firstLaunch.user);
  await waitForDisplay(firstLaunch, firstId);

  const phone = await firstLaunch.restartApp();
  const secondId = await storeNotification(phone.user);
  await runBackgroundTask(phone);
  await waitForDisplay(phone, secondId);

  expect(getDisplayedIds(phone)).toEqual([firstId, secondId]);
});

test('with the app closed, the background task displays a new notification', async () => {
  const phone = await renderApp();
  phone.unmount();
  const id = await storeNotification(phone.user);

  await runBackgroundTask(phone);

  expect(getDisplayedIds(phone)).toEqual([id]);
});

test('a kind muted in the settings is not displayed', async () => {
  const phone = await renderApp();
  await openInbox(phone);
  await pressButton(phone, 'Notification settings');
  fireEvent(
    await phone.findByLabelText('Listing expired'),
    'valueChange',
    false,
  );
  await waitUntil('the setting is stored', async () => {
    const profile = await adminFirestore.doc(`users/${phone.user.id}`).get();
    return profile.get('mutedNotificationKinds').includes('package_expired');
  });

  await storeNotification(phone.user, { kind: 'package_expired' });
  const id = await storeNotification(phone.user);
  await waitForDisplay(phone, id);

  expect(getDisplayedIds(phone)).toEqual([id]);
});

test('"Mark all read" clears the unread marks', async () => {
  const user = await createUser({ language: 'en' });
  await storeNotification(user);
  await storeNotification(user, { kind: 'package_expired' });
  const phone = await renderApp({ user });
  await openInbox(phone);
  await waitFor(() =>
    expect(phone.queryAllByRole('button', { name: /^Unread: / }).length).toBe(
      2,
    ),
  );

  await pressButton(phone, 'Mark all read');

  await waitUntilAllRead(user);
  expect(phone.queryByRole('button', { name: /^Unread: / })).toBeNull();
  expect(phone.getByText('Listing expired')).toBeOnTheScreen();
});

test('the end of the inbox loads older notifications', async () => {
  const user = await createUser({ language: 'en' });
  await Promise.all(
    Array.from({ length: 31 }, () => storeNotification(user, { readAt: 1 })),
  );
  const phone = await renderApp({ user });
  await openInbox(phone);
  await phone.findAllByText('Package reserved');

  fireEvent(phone.UNSAFE_getByType(InboxList), 'endReached');

  await waitFor(() =>
    expect(phone.UNSAFE_getByType(InboxList).props.notifications).toHaveLength(
      31,
    ),
  );
});

describe('the reservation reminder', () => {
  async function scheduleReminder() {
    const reservedPackage = await createReservedPackage();
    const phone = await renderApp({ user: reservedPackage.collector });
    const { getScheduled } = phone.device.localNotifications;
    await waitFor(() => expect(getScheduled()).toHaveLength(1));
    return { ...reservedPackage, phone, getScheduled };
  }

  test('is due 30 minutes before the reservation ends', async () => {
    const { packageId, getScheduled } = await scheduleReminder();

    const { reservedUntil } = await getStoredListing(packageId);
    expect(getScheduled()).toMatchObject([
      {
        fireAt: reservedUntil - 30 * MINUTE_MS,
        url: `kapsel://package/${packageId}`,
      },
    ]);
  });

  test('is withdrawn when the reservation is cancelled', async () => {
    const { collector, packageId, getScheduled } = await scheduleReminder();

    await callAs(collector, cancelReservationContract, { packageId });

    await waitFor(() => expect(getScheduled()).toEqual([]));
  });

  test('is withdrawn by the background task when the giver cancels', async () => {
    const { phone, giver, packageId, getScheduled } = await scheduleReminder();
    phone.unmount();
    await callAs(giver, cancelPackageContract, {
      packageId,
      expectedStatus: 'reserved',
    });

    await runBackgroundTask(phone);

    expect(getScheduled()).toEqual([]);
  });
});
