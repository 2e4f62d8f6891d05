import { DAY_MS } from '@kapsel/domain/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPackageDetails,
  buildPackageListing,
} from '../../../test/factories/buildPackage';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { createEditDraft } from './packageDraft';
import { PackageEditor } from './PackageEditor';

jest.mock('../../components/DiscardGuard', () => ({
  DiscardGuard: () => null,
}));

async function renderEditor(draftOverrides = {}, options = {}) {
  const onSubmit = jest.fn();
  const draft = createEditDraft({
    listing: buildPackageListing(),
    details: buildPackageDetails(),
  });
  const { device } = renderWithProviders(
    <PackageEditor
      title="Post a package"
      submitLabel="Post"
      initialDraft={{ ...draft, ...draftOverrides }}
      saveState={{ isLoading: false, isSuccess: false }}
      onSubmit={onSubmit}
    />,
    options,
  );
  await screen.findByText('Post a package');
  return { onSubmit, device };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseCustomTime(time: number) {
  await pressButton('For 48 h');
  fireEvent.press(
    screen.getByRole('radio', { name: 'Choose a date and time' }),
  );
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(time));
}

test('the value follows the counts', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Cans'), '3');

  expect(await screen.findByText('10.50 PLN')).toBeOnTheScreen();
});

test.each([
  [{ note: ' gate ' }, /at least 5 characters/],
  [{ note: 'x'.repeat(201) }, /too long/],
  [
    { counts: { plastic050: 0, can050: 0, glass100: 0 } },
    /at least one container/,
  ],
  [{ counts: { plastic050: 2000, can050: 1, glass100: 0 } }, /limit is 2,000/],
  [
    { pickupHours: { fromMinute: 600, toMinute: 600 } },
    /different start and end/,
  ],
  [{ location: null }, /Choose where the package is/],
])(
  'invalid input %# gets an inline error and is not sent',
  async (overrides, message) => {
    const { onSubmit } = await renderEditor(overrides, { position: null });

    await pressButton('Post');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  },
);

test('a refused form names its invalid fields', async () => {
  await renderEditor({ note: '', location: null }, { position: null });

  await pressButton('Post');

  expect(
    await screen.findByText('Please check: location, note'),
  ).toBeOnTheScreen();
});

test('Post is disabled offline, with a message', async () => {
  await renderEditor({}, { isOnline: false });

  expect(await screen.findByText(/once you are back online/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('a custom end time is submitted', async () => {
  const { onSubmit } = await renderEditor();
  const availableUntil = Date.now() + 3 * DAY_MS;
  await chooseCustomTime(availableUntil);

  await pressButton('Post');

  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  expect(onSubmit.mock.lastCall[0].form.availableUntil).toBe(availableUntil);
});

test('an end time beyond 7 days is refused', async () => {
  await renderEditor();

  await chooseCustomTime(Date.now() + 8 * DAY_MS);

  expect(await screen.findByText(/within the next 7 days/)).toBeOnTheScreen();
});

test('a blocked camera is explained, with a way to Settings', async () => {
  const { device } = await renderEditor(
    {},
    { permissions: { camera: 'blocked' } },
  );
  await pressButton('Photo');

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(device.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test('a pending photo shows progress instead of the sources', async () => {
  const { device } = await renderEditor();
  device.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Photo');

  await pressButton('Choose from library');

  expect(await screen.findByText('Adding the photo…')).toBeOnTheScreen();
  expect(screen.queryByText('Choose from library')).toBeNull();
});

test('a failing photo picker gets a message', async () => {
  const { device } = await renderEditor();
  device.photoPicker.pickPhoto.mockRejectedValue(
    new Error('The file is unreadable.'),
  );
  await pressButton('Photo');

  await pressButton('Choose from library');

  expect(await screen.findByText(/Couldn't add the photo/)).toBeOnTheScreen();
});
