import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { cancelPackageContract } from '@kapsel/domain/packages';
import { fireEvent } from '@testing-library/react-native';
import { CALL_TIMEOUT_MS } from '../../src/services/callable.service';
import { buildPhotoBase64 } from '../factories/buildPhoto';
import { createUser } from '../support/admin';
import {
  pressButton,
  pressTab,
  typeText,
  waitUntilAbsent,
} from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import {
  ADDRESS,
  createOpenPackage,
  createPosition,
  fillPostForm,
  getStoredListing,
  getStoredListings,
  NOTE,
  openPackage,
  openPostForm,
} from './packageSteps';

const POSTED_MESSAGE = 'Your package is on the map';
const NOTE_LABEL = 'Where are you leaving it?';

async function startPost() {
  const phone = await renderApp({ position: createPosition() });
  await openPostForm(phone);
  await fillPostForm(phone);
  return phone;
}

test('acceptance check 1: a posted package is on the map as open, worth 9.00 PLN', async () => {
  const phone = await startPost();

  await pressButton(phone, 'Post');

  await phone.findByText('On the map');
  await pressTab(phone, 'Map');
  await pressButton(phone, /^Your package, 9(\.00)?\sPLN/);
  expect(await phone.findByText('9.00 PLN')).toBeOnTheScreen();
  expect(phone.getByText('Open')).toBeOnTheScreen();
});

test('a first post takes at most 5 taps besides the counts and the note', async () => {
  const phone = await renderApp({
    position: createPosition(),
    permissions: { location: 'requestable' },
  });
  const press = jest.fn(pressButton);

  await press(phone, 'Post');
  await phone.findByRole('button', { name: /^Change location/ });
  await fillPostForm(phone);
  await press(phone, 'Post');

  await phone.findByText(POSTED_MESSAGE);
  const systemPromptCount = phone.device.permissions.request.mock.calls.length;
  expect(press.mock.calls.length + systemPromptCount).toBeLessThanOrEqual(5);
});

test('a retry after the timeout keeps the input and creates one package', async () => {
  const phone = await startPost();
  phone.setCallableMode('stalled');
  await pressButton(phone, 'Post');
  await phone.findByText(
    /taking too long/,
    {},
    { timeout: 2 * CALL_TIMEOUT_MS },
  );

  phone.setCallableMode('online');
  await pressButton(phone, 'Post');

  await phone.findByText(POSTED_MESSAGE);
  expect(await getStoredListings(phone.user.id)).toMatchObject([
    { estValue: 9 },
  ]);
});

test('the optional fields reach the public listing', async () => {
  const phone = await startPost();
  phone.device.photoPicker.pickPhoto.mockResolvedValue(
    await buildPhotoBase64(),
  );
  await pressButton(phone, '1 bag');
  await pressButton(phone, 'Increase: Bags');
  await pressButton(phone, 'Done');
  await pressButton(phone, 'For 48 h');
  fireEvent.press(await phone.findByRole('radio', { name: 'For 7 days' }));
  await pressButton(phone, 'Left outside');
  fireEvent.press(
    await phone.findByRole('radio', { name: 'Handed over in person' }),
  );
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Photo');
  await pressButton(phone, 'Choose from library');
  await phone.findByRole('button', { name: 'Remove the photo' });

  await pressButton(phone, 'Post');

  await phone.findByText(POSTED_MESSAGE);
  const [listing] = await getStoredListings(phone.user.id);
  expect(listing).toMatchObject({
    bags: 2,
    handoverMode: 'in_person',
    hasPhoto: true,
  });
  expect(listing.availableUntil).toBeGreaterThan(
    Date.now() + 7 * DAY_MS - HOUR_MS,
  );
});

test('closing a filled form asks before it discards the input', async () => {
  const phone = await startPost();

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Keep editing');
  expect(phone.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(NOTE);

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Discard');
  await waitUntilAbsent(() => phone.queryByLabelText(NOTE_LABEL));
});

test('closing a form that only GPS has filled asks nothing', async () => {
  const phone = await renderApp({ position: createPosition() });
  await openPostForm(phone);

  await pressButton(phone, 'Close');

  await waitUntilAbsent(() => phone.queryByLabelText(NOTE_LABEL));
});

test('closing a form with a manually chosen location asks first', async () => {
  const phone = await renderApp({ position: null });
  await pressButton(phone, 'Post');
  await pressButton(phone, 'Choose a location on the map');
  await phone.findByRole('button', { name: 'Find an address' });
  phone.device.map.panTo(createPosition());
  await typeText(phone, 'Address', ADDRESS);
  await pressButton(phone, 'Confirm location');
  await phone.findByText(ADDRESS);

  await pressButton(phone, 'Close');

  expect(
    await phone.findByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

test('a new post remembers the latest location and note', async () => {
  const { giver } = await createOpenPackage();
  const phone = await renderApp({ user: giver });
  await pressTab(phone, 'My packages');
  await phone.findByText(ADDRESS);

  await openPostForm(phone);

  expect(phone.getByLabelText(`Change location: ${ADDRESS}`)).toBeOnTheScreen();
  expect(phone.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(NOTE);
  expect(phone.getByLabelText('Plastic bottles')).toHaveDisplayValue('0');
});

test('a past package is reposted in two taps', async () => {
  const { giver, packageId } = await createOpenPackage();
  await callAs(giver, cancelPackageContract, {
    packageId,
    expectedStatus: 'open',
  });
  const phone = await renderApp({ user: giver });
  await pressTab(phone, 'My packages');

  await pressButton(phone, 'Post again');
  await phone.findByLabelText(NOTE_LABEL);
  await pressButton(phone, 'Post');

  await phone.findByText(POSTED_MESSAGE);
  expect(await getStoredListings(giver.id)).toContainEqual(
    expect.objectContaining({ status: 'open', estValue: 9, bags: 2 }),
  );
});

test('an edit shows on the detail screen and keeps the photo', async () => {
  const { giver, packageId } = await createOpenPackage({
    photoBase64: await buildPhotoBase64(),
  });
  const phone = await openPackage(packageId, { user: giver });
  await pressButton(phone, 'Edit');
  await typeText(phone, NOTE_LABEL, 'behind the bins');

  await pressButton(phone, 'Save');

  expect(await phone.findByText('“behind the bins”')).toBeOnTheScreen();
  expect(
    await phone.findByRole('button', { name: 'Open the photo' }),
  ).toBeOnTheScreen();
});

test('an edit removes the photo', async () => {
  const { giver, packageId } = await createOpenPackage({
    photoBase64: await buildPhotoBase64(),
  });
  const phone = await openPackage(packageId, { user: giver });
  await pressButton(phone, 'Edit');
  await pressButton(phone, 'Remove the photo');

  await pressButton(phone, 'Save');

  await phone.findByText('Changes saved');
  expect(await getStoredListing(packageId)).toMatchObject({ hasPhoto: false });
});

test('a confirmed Delete cancels the package', async () => {
  const { giver, packageId } = await createOpenPackage();
  const phone = await openPackage(packageId, { user: giver });

  await pressButton(phone, 'Delete');
  await pressButton(phone, 'Delete package');

  await phone.findByText('Package deleted');
  expect(await getStoredListing(packageId)).toMatchObject({
    status: 'cancelled',
  });
});

describe('the weekly reminder of a business', () => {
  async function setReminder() {
    const giver = await createUser({ accountType: 'business', language: 'en' });
    await createOpenPackage({ giver });
    const phone = await renderApp({ user: giver });
    await pressTab(phone, 'My packages');
    await pressButton(phone, /Weekly reminder/);
    fireEvent.press(
      await phone.findByRole('checkbox', { name: 'Day: Friday' }),
    );
    await pressButton(phone, 'Set the reminder');
    await phone.findByText('Friday, 9:00');
    return phone;
  }

  test('opens the prefilled form', async () => {
    const phone = await setReminder();
    const [reminder] = phone.device.localNotifications.getScheduled();

    phone.device.localNotifications.tap(reminder);

    expect(reminder.isWeekly).toBe(true);
    expect(await phone.findByLabelText('Plastic bottles')).toHaveDisplayValue(
      '10',
    );
  });

  test('can be turned off after a restart', async () => {
    const phone = await (await setReminder()).restartApp();
    await pressTab(phone, 'My packages');

    await pressButton(phone, /Friday, 9:00/);
    await pressButton(phone, 'Turn off');

    await phone.findByText('Reminder turned off');
    expect(phone.device.localNotifications.getScheduled()).toEqual([]);
  });
});
