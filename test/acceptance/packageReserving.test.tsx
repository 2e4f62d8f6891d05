import { MINUTE_MS } from '@kapsel/domain/common';
import { flagContentContract } from '@kapsel/domain/flags';
import {
  cancelPackageContract,
  getFuzzedCoordinates,
  RESERVATION_DURATION_MS,
  reservePackageContract,
} from '@kapsel/domain/packages';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { clickElement, pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  ADDRESS,
  createCollector,
  createOpenPackage,
  createReservedPackage,
  getStoredListing,
  getStoredText,
  NOTE,
  openPackage,
  QUOTED_NOTE,
  RESERVE_LABEL,
  reserveAt,
} from './packageSteps';

const EXACT_PIN_LABEL = 'Exact location of the package';

test('acceptance check 2: Reserve reveals the exact pin and notifies the giver', async () => {
  const { giver, packageId, position, coordinates } = await createOpenPackage();
  const giverPhone = await renderApp({ user: giver });
  const phone = await renderApp({ position });
  clickElement(await phone.findByTestId(`map-marker-${packageId}`));

  await pressButton(phone, RESERVE_LABEL);

  await phone.findByLabelText(EXACT_PIN_LABEL);
  expect(phone.getByText('Your reservation')).toBeOnTheScreen();
  expect(phone.device.map.getProps().markers).toContainEqual(
    expect.objectContaining({
      accessibilityLabel: EXACT_PIN_LABEL,
      coordinates,
    }),
  );
  await waitFor(() =>
    expect(giverPhone.device.localNotifications.getDisplayed()).toMatchObject([
      { title: 'Package reserved', url: `kapsel://package/${packageId}` },
    ]),
  );
  await pressTab(giverPhone, 'My packages');
  await pressButton(giverPhone, /^Notifications/);
  expect(await giverPhone.findByText('Package reserved')).toBeTruthy();
});

test('acceptance check 3: of two simultaneous reservations one succeeds and the other sees "Already reserved"', async () => {
  const { packageId } = await createOpenPackage();
  const phones = [await openPackage(packageId), await openPackage(packageId)];
  const buttons = await Promise.all(
    phones.map(phone => phone.findByRole('button', { name: RESERVE_LABEL })),
  );

  buttons.forEach(clickElement);

  await waitFor(() => {
    const outcomes = phones.map(phone => ({
      seesNote: phone.queryByText(QUOTED_NOTE) !== null,
      isRefused: phone.queryByText('Already reserved') !== null,
    }));
    expect(outcomes).toContainEqual({ seesNote: true, isRefused: false });
    expect(outcomes).toContainEqual({ seesNote: false, isRefused: true });
  });
  for (const phone of phones) {
    await waitFor(() =>
      expect(phone.getCalledFunctionNames()).toContain('reservePackage'),
    );
  }
});

test('acceptance check 4: a fourth reservation is blocked with an explanation', async () => {
  const collector = await createCollector();
  const [fourth, ...held] = await Promise.all(
    [1, 2, 3, 4].map(() => createOpenPackage()),
  );
  for (const { packageId } of held) {
    await callAs(collector, reservePackageContract, { packageId });
  }
  const phone = await openPackage(fourth.packageId, { user: collector });

  await pressButton(phone, RESERVE_LABEL);

  expect(
    await phone.findByText(/You can hold 3 reservations at a time/),
  ).toBeOnTheScreen();
  expect(await getStoredListing(fourth.packageId)).toMatchObject({
    status: 'open',
  });
});

describe('with no sweep, 3 h 1 min after a reservation', () => {
  async function createTimedOutReservation() {
    const [postedPackage, collector] = await Promise.all([
      createOpenPackage(),
      createCollector(),
    ]);
    const reservedAt = Date.now() - RESERVATION_DURATION_MS - MINUTE_MS;
    await reserveAt(reservedAt, collector, postedPackage.packageId);
    return { ...postedPackage, collector };
  }

  test('acceptance check 5: the package is open again and can be reserved', async () => {
    const { packageId, position } = await createTimedOutReservation();
    const phone = await renderApp({ position });

    clickElement(await phone.findByTestId(`map-marker-${packageId}`));

    expect(await phone.findByText('Open')).toBeOnTheScreen();
    expect(await getStoredListing(packageId)).toMatchObject({
      status: 'reserved',
    });
    await pressButton(phone, RESERVE_LABEL);
    expect(await phone.findByText(QUOTED_NOTE)).toBeOnTheScreen();
  });

  test('its collector sees only the public part', async () => {
    const { packageId, collector } = await createTimedOutReservation();

    const phone = await openPackage(packageId, { user: collector });

    expect(
      await phone.findByRole('button', { name: RESERVE_LABEL }),
    ).toBeEnabled();
    expect(phone.queryByText(ADDRESS)).toBeNull();
  });
});

test('a shared link reveals only the approximate area and the pickup terms', async () => {
  const { packageId, giver, listing } = await createOpenPackage({
    handoverMode: 'in_person',
    pickupHours: { fromMinute: 17 * 60, toMinute: 20 * 60 + 30 },
  });
  const giverPhone = await openPackage(packageId, { user: giver });
  await giverPhone.findByText(ADDRESS);
  await pressButton(giverPhone, 'Share');
  const [sharedText] = giverPhone.device.sharing.shareText.mock.calls[0];

  const phone = await renderApp({
    initialUrl: sharedText.match(/kapsel:\S+/)[0],
  });

  expect(
    await phone.findByText('Handed over in person · pickup 17:00–20:30'),
  ).toBeOnTheScreen();
  expect(sharedText).not.toMatch(/Dobra|gate/);
  expect(phone.queryByText(/Dobra|gate/)).toBeNull();
  expect(phone.queryByLabelText(EXACT_PIN_LABEL)).toBeNull();
  expect(phone.device.map.getProps().circle.center).toEqual(
    getFuzzedCoordinates(listing),
  );
});

describe('a hidden package', () => {
  async function createHiddenPackage() {
    const hiddenPackage = await createOpenPackage();
    const target = { type: 'package', id: hiddenPackage.packageId } as const;
    await Promise.all(
      [1, 2, 3].map(async () =>
        callAs(await createCollector(), flagContentContract, {
          target,
          form: { reason: 'fake', comment: '' },
        }),
      ),
    );
    return hiddenPackage;
  }

  test('is not available to other users', async () => {
    const phone = await openPackage((await createHiddenPackage()).packageId);

    expect(
      await phone.findByText("This package isn't available"),
    ).toBeOnTheScreen();
  });

  test('is explained to its giver', async () => {
    const { packageId, giver } = await createHiddenPackage();

    const phone = await openPackage(packageId, { user: giver });

    expect(await phone.findByText('Hidden from the map')).toBeOnTheScreen();
  });
});

test('a link to an unknown package says that it is not available', async () => {
  const phone = await openPackage(randomUUID());

  expect(
    await phone.findByText("This package isn't available"),
  ).toBeOnTheScreen();
});

test('an open screen shows "Already reserved" when someone else reserves', async () => {
  const { packageId } = await createOpenPackage();
  const phone = await openPackage(packageId);
  await phone.findByText('Open');

  await callAs(await createCollector(), reservePackageContract, { packageId });

  expect(await phone.findByText('Already reserved')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: RESERVE_LABEL })).toBeDisabled();
});

describe('the offline copy of a reservation', () => {
  async function cacheReservation() {
    const reservedPackage = await createReservedPackage();
    const phone = await renderApp({ user: reservedPackage.collector });
    await waitUntil('the note is stored', async () =>
      getStoredText(phone).includes(NOTE),
    );
    return { ...reservedPackage, phone };
  }

  async function openReservationOffline() {
    const phone = await (
      await cacheReservation()
    ).phone.restartApp({ isOnline: false });
    await pressTab(phone, 'My packages');
    await pressButton(phone, /ul\. Dobra 31/);
    return phone;
  }

  test('shows the address and the note after a restart', async () => {
    const phone = await openReservationOffline();

    expect(await phone.findByText(QUOTED_NOTE)).toBeOnTheScreen();
    expect(phone.getByText(ADDRESS)).toBeOnTheScreen();
  });

  test('refuses a pickup with a message', async () => {
    const phone = await openReservationOffline();

    await pressButton(phone, 'Mark picked up');

    expect(await phone.findByText(/You're offline/)).toBeOnTheScreen();
  });

  test('loses its private data when the giver cancels', async () => {
    const { phone, giver, packageId } = await cacheReservation();

    await callAs(giver, cancelPackageContract, {
      packageId,
      expectedStatus: 'reserved',
    });

    await waitFor(() => expect(getStoredText(phone)).not.toMatch(/Dobra|gate/));
  });
});
