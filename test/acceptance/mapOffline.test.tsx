import { userEvent } from '@testing-library/react-native';
import { buildListingAt, moveNorth } from '../factories/buildMapPins';
import { adminFirestore } from '../support/admin';
import { waitUntilAbsent } from '../support/app/steps';
import { setUpMapArea, waitUntilCached } from './mapArea';

const CENTER = { lat: 54.05, lng: 16.6 };
const PIN = { name: /^Package, 9.00.PLN/ };
const area = setUpMapArea(CENTER);

async function openAppWithCachedPin() {
  const listing = buildListingAt(moveNorth(CENTER, 200));
  await area.storeDocuments('packages', [listing]);
  const phone = await area.openApp();
  await waitUntilCached(phone, listing.id);
  return { phone, listing };
}

test('acceptance check 12: offline, the map shows cached pins and a banner, and Post is disabled', async () => {
  const { phone: onlinePhone } = await openAppWithCachedPin();

  const phone = await onlinePhone.restartApp({ isOnline: false });

  expect(await phone.findByRole('button', PIN)).toBeOnTheScreen();
  expect(await phone.findByText('Offline')).toBeOnTheScreen();
  await userEvent.press(
    phone.getByRole('button', { name: 'Post, unavailable offline' }),
  );
  expect(await phone.findByText(/Connect to the internet/)).toBeOnTheScreen();
  expect(phone.queryByLabelText('Plastic bottles')).not.toBeOnTheScreen();
});

test('losing the connection disables Reserve with a message', async () => {
  const { phone } = await openAppWithCachedPin();
  await userEvent.press(phone.getByRole('button', PIN));

  await phone.setOnline(false);

  expect(await phone.findByText(/Connect to the internet/)).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: /^Reserve for/ })).toBeDisabled();
});

test('an offline start without a position shows cached pins on the map and in the list', async () => {
  const { phone: onlinePhone } = await openAppWithCachedPin();
  onlinePhone.device.permissions.setStatus('location', 'blocked');

  const phone = await onlinePhone.restartApp({ isOnline: false });

  expect(await phone.findByRole('button', PIN)).toBeOnTheScreen();
  await userEvent.press(phone.getByRole('button', { name: 'List' }));
  expect(await phone.findByText('1 package')).toBeOnTheScreen();
});

test('a cached pin that no longer exists vanishes when the connection returns', async () => {
  const { phone: onlinePhone, listing } = await openAppWithCachedPin();
  const phone = await onlinePhone.restartApp({ isOnline: false });
  await adminFirestore.doc(`packages/${listing.id}`).delete();
  await phone.findByRole('button', PIN);

  await phone.setOnline(true);

  await waitUntilAbsent(() => phone.queryByRole('button', PIN));
});

test('counts stay on the zoomed-out map after an offline start', async () => {
  const { phone: onlinePhone } = await openAppWithCachedPin();
  onlinePhone.device.map.panTo(CENTER, 11);
  await waitUntilCached(onlinePhone, '"count":1');
  onlinePhone.device.permissions.setStatus('location', 'blocked');

  const phone = await onlinePhone.restartApp({ isOnline: false });

  expect(
    await phone.findByRole('button', { name: '1 package' }),
  ).toBeOnTheScreen();
});

test('a corrupt cache does not stop the map from loading', async () => {
  const { phone: firstPhone } = await openAppWithCachedPin();
  const { items } = firstPhone.device.storage;
  const cacheKey = [...items.keys()].find(key => key.endsWith('/map'));
  items.set(cacheKey, '{"camera":');

  const phone = await firstPhone.restartApp();

  expect(await phone.findByRole('button', PIN)).toBeOnTheScreen();
});
