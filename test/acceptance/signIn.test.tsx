import { randomUUID } from 'node:crypto';
import { userEvent } from '@testing-library/react-native';
import { adminAuth, adminFirestore, createUser } from '../support/admin';
import { pressButton, typeText } from '../support/app/steps';
import { waitForSignInCode } from '../support/mail';
import { renderApp } from '../support/renderApp';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email) {
  const phone = await renderApp({ user: null });
  await typeText(phone, 'E-mail address', email);
  await pressButton(phone, 'Send code');
  return { phone, code: await waitForSignInCode(email) };
}

async function openProfileStep(email = createEmail()) {
  const { phone, code } = await requestCode(email);
  await typeText(phone, 'Code from the e-mail', code);
  await phone.findByLabelText('Display name');
  return phone;
}

async function submitBusinessProfile(phone, taxId) {
  await typeText(phone, 'Display name', 'Kawiarnia');
  await userEvent.press(phone.getByRole('radio', { name: 'Business' }));
  await typeText(phone, 'Company name', 'Kawiarnia sp. z o.o.');
  await typeText(phone, 'Tax ID (NIP)', taxId);
  await pressButton(phone, 'Get started');
}

test('a new user signs in with the mailed code and reaches the map', async () => {
  const phone = await openProfileStep();

  await typeText(phone, 'Display name', 'Ola');
  await pressButton(phone, 'Get started');
  await pressButton(phone, 'Skip');

  expect(await phone.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('the onboarding does not return after a restart', async () => {
  const phone = await openProfileStep();
  await typeText(phone, 'Display name', 'Ola');
  await pressButton(phone, 'Get started');
  await phone.findByRole('button', { name: 'Skip' });

  const restartedPhone = await phone.restartApp();

  expect(
    await restartedPhone.findByRole('tab', { name: 'Map' }),
  ).toBeSelected();
  expect(restartedPhone.queryByRole('button', { name: 'Skip' })).toBeNull();
});

test('an existing user signs in without the onboarding', async () => {
  const { email } = await createUser();
  const { phone, code } = await requestCode(email);

  await typeText(phone, 'Code from the e-mail', code);

  expect(await phone.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(phone.queryByRole('button', { name: 'Skip' })).toBeNull();
});

test('the privacy notice opens signed out', async () => {
  const phone = await renderApp({ user: null });

  await pressButton(phone, 'Privacy');

  expect(
    await phone.findByText(/is the controller of your personal data/),
  ).toBeOnTheScreen();
});

test('a code pasted with a space is submitted once', async () => {
  const { phone, code } = await requestCode(createEmail());
  const pastedCode = `${code.slice(0, 3)} ${code.slice(3)}`;

  await typeText(phone, 'Code from the e-mail', pastedCode);
  await phone.findByLabelText('Display name');

  expect(phone.getCalledFunctionNames()).toEqual([
    'requestSignInCode',
    'verifySignInCode',
  ]);
});

test('a wrong code gets an inline error', async () => {
  const { phone, code } = await requestCode(createEmail());
  const wrongCode = code === '000000' ? '000001' : '000000';

  await typeText(phone, 'Code from the e-mail', wrongCode);

  expect(await phone.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('a refused code cannot be sent again', async () => {
  const { phone, code } = await requestCode(createEmail());
  const wrongCode = code === '000000' ? '000001' : '000000';

  await typeText(phone, 'Code from the e-mail', wrongCode);
  await phone.findByText(/That code isn't right/);

  expect(phone.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('an unreachable server offers "Try again" and keeps the email', async () => {
  const phone = await renderApp({ user: null });
  phone.setCallableMode('offline');

  await typeText(phone, 'E-mail address', 'ola@example.com');
  await pressButton(phone, 'Send code');

  await phone.findByRole('button', { name: 'Try again' });
  expect(phone.getByLabelText('E-mail address')).toHaveDisplayValue(
    'ola@example.com',
  );
});

test('editing the address withdraws the failure of the previous one', async () => {
  const phone = await renderApp({ user: null });
  phone.setCallableMode('offline');
  await typeText(phone, 'E-mail address', 'ola@example.com');
  await pressButton(phone, 'Send code');
  await phone.findByText(/We can't reach Kapsel/);

  await typeText(phone, 'E-mail address', 'kuba@example.com');

  expect(phone.queryByText(/We can't reach Kapsel/)).toBeNull();
});

test('the terms open from the profile step', async () => {
  const phone = await openProfileStep();

  await pressButton(phone, 'Terms');

  expect(await phone.findByText('What is not allowed')).toBeOnTheScreen();
});

test('the profile step resumes after a restart', async () => {
  const phone = await openProfileStep();

  const restartedPhone = await phone.restartApp();

  expect(
    await restartedPhone.findByLabelText('Display name'),
  ).toBeOnTheScreen();
});

test('a pasted NIP is stored as 10 digits', async () => {
  const email = createEmail();
  const phone = await openProfileStep(email);

  await submitBusinessProfile(phone, 'PL 526-025-02-74');
  await phone.findByRole('button', { name: 'Skip' });

  const { uid } = await adminAuth.getUserByEmail(email);
  const profile = await adminFirestore.doc(`users/${uid}`).get();
  expect(profile.get('taxId')).toBe('5260250274');
});

test('a NIP with a wrong checksum gets an inline error', async () => {
  const phone = await openProfileStep();

  await submitBusinessProfile(phone, '526-025-02-75');

  expect(await phone.findByText(/NIP.*10 digits/)).toBeOnTheScreen();
});

test('the user is still signed in when the app starts offline', async () => {
  const phone = await renderApp();
  await phone.findByRole('tab', { name: 'Map' });

  const offlinePhone = await phone.restartApp({ isOnline: false });

  expect(await offlinePhone.findByRole('tab', { name: 'Map' })).toBeSelected();
});
