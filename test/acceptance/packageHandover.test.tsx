import { blockUserContract } from '@kapsel/domain/blocks';
import { DAY_MS } from '@kapsel/domain/common';
import {
  markPickedUpContract,
  reportPackageMissingContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import { fireEvent } from '@testing-library/react-native';
import { flags } from '../../src/libs/i18n/locales/en/flags';
import {
  pressButton,
  pressTab,
  typeText,
  waitUntilAbsent,
} from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import {
  createCollector,
  createOpenPackage,
  createReservedPackage,
  getStoredListing,
  openPackage,
  QUOTED_NOTE,
  RESERVE_LABEL,
  reserveAt,
} from './packageSteps';

const MISSING_WARNING = /A collector couldn't find this package/;

async function openReservationOnBothPhones() {
  const { packageId, giver, collector, coordinates } =
    await createReservedPackage();
  const collectorPhone = await openPackage(packageId, { user: collector });
  const giverPhone = await openPackage(packageId, { user: giver });
  await giverPhone.findByText(QUOTED_NOTE);
  await collectorPhone.findByText(QUOTED_NOTE);
  return { packageId, coordinates, giverPhone, collectorPhone };
}

async function createMissingPackage() {
  const { packageId, giver, collector } = await createReservedPackage();
  await callAs(collector, reportPackageMissingContract, { packageId });
  return { packageId, giver };
}

test('the giver sees and confirms the pickup that the collector marks', async () => {
  const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

  await pressButton(collectorPhone, 'Mark picked up');

  await giverPhone.findByText('Picked up');
  await pressButton(giverPhone, 'Confirm handed over');
  await giverPhone.findByText('Handed over. Thank you!');
  expect(
    giverPhone.queryByRole('button', { name: 'Confirm handed over' }),
  ).toBeNull();
});

test('a handover that the giver confirms lets the collector log the return', async () => {
  const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

  await pressButton(giverPhone, 'Confirm handed over');

  expect(
    await collectorPhone.findByRole('button', { name: 'Log the return' }),
  ).toBeTruthy();
});

test('a cancelled reservation reopens the package', async () => {
  const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

  await pressButton(collectorPhone, 'Cancel reservation');
  await pressButton(collectorPhone, 'Yes, cancel it');

  expect(await giverPhone.findByText('Open')).toBeOnTheScreen();
});

test("a cancelled package takes the address off the collector's screen", async () => {
  const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

  await pressButton(giverPhone, 'Cancel package');
  await pressButton(giverPhone, 'Yes, cancel it');

  await collectorPhone.findByText('Cancelled');
  expect(collectorPhone.queryByText(/Dobra|gate/)).toBeNull();
});

test('Directions hands the exact point to the maps app', async () => {
  const { packageId, collector, coordinates } = await createReservedPackage();
  const phone = await openPackage(packageId, { user: collector });

  await pressButton(phone, 'Directions');

  expect(phone.device.links.openDirections).toHaveBeenCalledWith(coordinates);
});

test('the counts that the giver corrects after the pickup reach the collector', async () => {
  const { packageId, giverPhone, collectorPhone } =
    await openReservationOnBothPhones();
  await callAs(collectorPhone.user, markPickedUpContract, { packageId });
  await giverPhone.findByText('Picked up');

  await pressButton(giverPhone, 'Correct the counts');
  await typeText(giverPhone, 'Cans', '6');
  await pressButton(giverPhone, 'Save');

  expect(await collectorPhone.findByText('12.00 PLN')).toBeTruthy();
});

describe('a pickup that the giver flags', () => {
  const DISPUTED_TITLE = 'You questioned this pickup';

  async function disputePickup() {
    const { packageId, giver, collector } = await createReservedPackage();
    await callAs(collector, markPickedUpContract, { packageId });
    const phone = await openPackage(packageId, { user: giver });
    await pressButton(phone, 'Not picked up? Flag it');
    fireEvent.press(
      await phone.findByRole('radio', { name: flags.reasons.still_present }),
    );
    await pressButton(phone, flags.submit);
    await phone.findByText(DISPUTED_TITLE);
    return phone;
  }

  test('cannot be flagged again', async () => {
    const phone = await disputePickup();

    expect(phone.queryByText('Not picked up? Flag it')).toBeNull();
  });

  test('is no longer disputed once the giver confirms the handover', async () => {
    const phone = await disputePickup();

    await pressButton(phone, 'Confirm handed over');

    await phone.findByText('Handed over. Thank you!');
    await waitUntilAbsent(() => phone.queryByText(DISPUTED_TITLE));
  });
});

describe('a missing package', () => {
  test('prompts a question to the giver', async () => {
    const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

    await pressButton(collectorPhone, "It's not here");
    await pressButton(collectorPhone, 'Report it missing');

    expect(
      await giverPhone.findByText('Is the package still there?'),
    ).toBeOnTheScreen();
  });

  test('carries a warning until the giver confirms it', async () => {
    const { packageId, giver } = await createMissingPackage();
    const visitorPhone = await openPackage(packageId);
    await visitorPhone.findByText(MISSING_WARNING);

    await pressButton(
      await openPackage(packageId, { user: giver }),
      "It's still there",
    );

    await waitUntilAbsent(() => visitorPhone.queryByText(MISSING_WARNING));
  });

  test('is cancelled with one tap', async () => {
    const { packageId, giver } = await createMissingPackage();
    const phone = await openPackage(packageId, { user: giver });

    await pressButton(phone, "It's gone, cancel it");

    await phone.findByText('Package cancelled');
    expect(await getStoredListing(packageId)).toMatchObject({
      status: 'cancelled',
    });
  });
});

describe('reliability', () => {
  test('shows a party without handovers as new', async () => {
    const { packageId, collector } = await createReservedPackage();

    const phone = await openPackage(packageId, { user: collector });

    expect(await phone.findByText('New to Kapsel')).toBeOnTheScreen();
    expect(phone.getByText('Ola')).toBeOnTheScreen();
  });

  test("shows the giver the collector's pickups and recent no-shows", async () => {
    const collector = await createCollector({ collectedCount: 12 });
    const [missed, { packageId, giver }] = await Promise.all([
      createOpenPackage(),
      createOpenPackage(),
    ]);
    await reserveAt(Date.now() - DAY_MS, collector, missed.packageId);
    await callAs(collector, reservePackageContract, { packageId });

    const phone = await openPackage(packageId, { user: giver });

    expect(await phone.findByText('12 packages collected')).toBeOnTheScreen();
    expect(phone.getByText('1 missed pickup in 30 days')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test('ends the reservation and refuses a new one', async () => {
    const { giverPhone, collectorPhone } = await openReservationOnBothPhones();

    await pressButton(giverPhone, 'Block Kuba');
    await pressButton(giverPhone, 'Block');
    await pressButton(collectorPhone, RESERVE_LABEL);

    expect(await collectorPhone.findByText(/no longer available/)).toBeTruthy();
  });

  test('is undone in Settings', async () => {
    const { packageId, reservationId, giver, collector } =
      await createReservedPackage();
    await callAs(giver, blockUserContract, { packageId, reservationId });
    const phone = await renderApp({ user: giver });
    await pressTab(phone, 'Profile');
    await pressButton(phone, 'Settings');
    await pressButton(phone, /^Blocked/);

    await pressButton(phone, 'Unblock Kuba');

    await phone.findByText("You haven't blocked anyone");
    await expect(
      callAs(collector, reservePackageContract, { packageId }),
    ).resolves.toMatchObject({
      listing: { status: 'reserved' },
    });
  });
});
