import { fireEvent, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { adminFirestore, createUser } from '../support/admin';
import { pressButton, pressTab, typeText } from '../support/app/steps';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { getStoredText } from './packageSteps';

async function openProfile(fields = {}) {
  const phone = await renderApp({ user: await createUser(fields) });
  await pressTab(phone, 'Profile');
  await phone.findByRole('button', { name: 'Sign out' });
  return phone;
}

async function chooseSetting(phone, rowName, optionName) {
  await pressButton(phone, 'Settings');
  await pressButton(phone, rowName);
  await userEvent.press(await phone.findByRole('radio', { name: optionName }));
}

test('the profile shows the figures', async () => {
  const phone = await openProfile({
    givenCount: 48,
    collectedCount: 3,
    returnedValue: 36.5,
  });

  expect(phone.getByLabelText('Packages given: 48')).toBeOnTheScreen();
  expect(phone.getByLabelText('Packages collected: 3')).toBeOnTheScreen();
  expect(phone.getByLabelText('Deposit returned: 36.50 PLN')).toBeOnTheScreen();
});

test.each([
  [{}, []],
  [{ accountType: 'business' }, ['Business report']],
  [{ isModerator: true }, ['Moderation']],
])('a profile with %j has the extra rows %j', async (fields, expectedRows) => {
  const phone = await openProfile(fields);

  const rows = ['Business report', 'Moderation'].filter(name =>
    phone.queryByRole('button', { name }),
  );

  expect(rows).toEqual(expectedRows);
});

test('a suspended user can write to the operator', async () => {
  const phone = await openProfile({ status: 'suspended' });

  await pressButton(phone, 'Write to us');

  expect(phone.device.links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:.+@/),
  );
});

test('the profile shows the name after an edit', async () => {
  const phone = await openProfile();

  await pressButton(phone, 'Edit profile');
  await typeText(phone, 'Display name', 'Aleksandra');
  await pressButton(phone, 'Save');

  expect(
    await phone.findByRole('heading', { name: 'Aleksandra' }),
  ).toBeOnTheScreen();
});

test('a failed edit keeps the input', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'Edit profile');
  await typeText(phone, 'Display name', 'Aleksandra');
  phone.setCallableMode('offline');

  await pressButton(phone, 'Save');

  await phone.findByText(/We can't reach Kapsel/);
  expect(phone.getByLabelText('Display name')).toHaveDisplayValue('Aleksandra');
});

test('leaving an unsaved edit asks first', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'Edit profile');
  await typeText(phone, 'Display name', 'Aleksandra');

  await pressButton(phone, 'Back');

  expect(await phone.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the chosen language applies to the screens and to mail', async () => {
  const phone = await openProfile();

  await chooseSetting(phone, /^Language/, 'Polski');

  expect(
    await phone.findByRole('heading', { name: 'Ustawienia' }),
  ).toBeOnTheScreen();
  await waitUntil('the profile language is pl', async () => {
    const profile = await adminFirestore.doc(`users/${phone.user.id}`).get();
    return profile.get('language') === 'pl';
  });
});

test('the chosen theme survives a restart', async () => {
  const phone = await openProfile();
  await chooseSetting(phone, /^Theme/, 'Dark');
  await waitFor(() => expect(getStoredText(phone)).toContain('"theme":"dark"'));

  const restartedPhone = await phone.restartApp();
  await pressTab(restartedPhone, 'Profile');
  await pressButton(restartedPhone, 'Settings');

  expect(await restartedPhone.findByText('Dark')).toBeOnTheScreen();
});

test('how it works has the deposit facts and the safety advice', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'How it works');

  await pressButton(phone, 'Next');
  expect(await phone.findByText('up to 1.5 l')).toBeOnTheScreen();
  await pressButton(phone, 'Next');
  expect(await phone.findByText('Hand over safely')).toBeOnTheScreen();
  await pressButton(phone, 'Got it');

  expect(await phone.findByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('a swipe turns the page of how it works', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'How it works');
  const contentOffset = { x: Dimensions.get('window').width, y: 0 };

  fireEvent.scroll(await phone.findByTestId('pager'), {
    nativeEvent: { contentOffset },
  });

  expect(phone.getByRole('img', { name: 'Step 2 of 3' })).toBeOnTheScreen();
});

test('the licences credit OpenStreetMap with a link', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Licences');

  await pressButton(phone, /OpenStreetMap contributors/);

  expect(phone.device.links.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});
