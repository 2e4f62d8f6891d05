import { createUser } from '../support/admin';
import { pressButton, pressTab, typeText } from '../support/app/steps';
import { waitForSignInCode } from '../support/mail';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  createOpenPackage,
  createReservedPackage,
  openPackage,
  RESERVE_LABEL,
} from './packageSteps';

test('signing in succeeds on a retry after its reply was lost', async () => {
  const { email } = await createUser();
  const phone = await renderApp({ user: null });
  await typeText(phone, 'E-mail address', email);
  await pressButton(phone, 'Send code');
  const code = await waitForSignInCode(email);
  await phone.findByLabelText('Code from the e-mail');
  phone.setCallableMode('losingResponses');
  await typeText(phone, 'Code from the e-mail', code);
  await phone.findByRole('button', { name: 'Try again' });

  phone.setCallableMode('online');
  await pressButton(phone, 'Try again');

  expect(await phone.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a reservation whose reply was lost appears without a retry', async () => {
  const { packageId } = await createOpenPackage();
  const phone = await openPackage(packageId);
  phone.setCallableMode('losingResponses');

  await pressButton(phone, RESERVE_LABEL);

  expect(await phone.findByText('Your reservation')).toBeOnTheScreen();
});

const LAZILY_WRITTEN_KEYS = [
  'recentScans',
  'weeklyReminder',
  'notificationDisplayLog',
  'products/shard/0',
  'products/cursor/products',
];

function replaceLeaves(json, replacement) {
  return JSON.stringify(JSON.parse(json), (_key, value) =>
    value instanceof Object ? value : replacement,
  );
}

const CORRUPTIONS = {
  'cut in half': json => json.slice(0, json.length / 2),
  'binary noise': () => '\0\uFFFD\u0001',
  null: () => 'null',
  'another shape': () => '[{"id":7}]',
  'wrong field types': json => replaceLeaves(json, -1),
};

async function waitForStoredData(phone) {
  await waitUntil('the stored profile, packages and map', async () =>
    ['profile', 'myPackages', 'map'].every(name =>
      [...phone.device.storage.items.keys()].some(key =>
        key.endsWith(`/${name}`),
      ),
    ),
  );
}

test('the app recovers from each corruption of all its stored values', async () => {
  const { collector, position } = await createReservedPackage();
  let phone = await renderApp({ user: collector, position });
  await waitForStoredData(phone);
  const { items } = phone.device.storage;
  const validItems = new Map([
    ['v1/device/preferences', '{}'],
    ...LAZILY_WRITTEN_KEYS.map(key => [
      `v1/account/${collector.id}/${key}`,
      '{}',
    ]),
    ...items,
  ]);

  for (const corrupt of Object.values(CORRUPTIONS)) {
    phone.unmount();
    validItems.forEach((json, key) => items.set(key, corrupt(json)));
    phone = await phone.restartApp();

    await phone.findByRole('button', { name: /^Your reservation/ });
    await pressTab(phone, 'Scanner');
    await pressTab(phone, 'Packages');
    expect(await phone.findAllByText(/9\.00/)).not.toEqual([]);
    expect(phone.device.crashReporter.reportError).not.toHaveBeenCalled();
  }
});

test.each(['cut in half', 'another shape'])(
  'a stored session that is %s leads to the sign-in',
  async name => {
    const phone = await renderApp();
    const { items } = phone.device.secureStorage;
    await phone.findByRole('tab', { name: 'Map' });
    items.forEach((json, key) => items.set(key, CORRUPTIONS[name](json)));

    const restartedPhone = await phone.restartApp();

    expect(
      await restartedPhone.findByLabelText('E-mail address'),
    ).toBeOnTheScreen();
  },
);
