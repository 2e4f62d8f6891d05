import { HOUR_MS } from '@kapsel/domain/common';
import { userEvent, waitFor, within } from '@testing-library/react-native';
import { buildListingAt, moveNorth } from '../factories/buildMapPins';
import { adminFirestore } from '../support/admin';
import { pressButton, waitUntilAbsent } from '../support/app/steps';
import { setUpMapArea, waitUntilMapIsCentered } from './mapArea';

const CENTER = { lat: 53.3, lng: 15.7 };
const PIN = { name: /^Package, 9.00.PLN/ };
const area = setUpMapArea(CENTER);

function buildListing(distanceMeters: number, overrides = {}) {
  return buildListingAt(moveNorth(CENTER, distanceMeters), overrides);
}

function blockUser(userId: string, blockedId: string) {
  return adminFirestore
    .doc(`users/${userId}/blocks/${blockedId}`)
    .set({ id: blockedId, displayName: 'Ola', createdAt: Date.now() });
}

async function openSheetOfNewPackage() {
  const listing = buildListing(200);
  await area.storeDocuments('packages', [listing]);
  const phone = await area.openApp();
  await userEvent.press(await phone.findByRole('button', PIN));
  return {
    phone,
    listing,
    document: adminFirestore.doc(`packages/${listing.id}`),
  };
}

test('a selected pin gets a circle of 150 m around its public point', async () => {
  const { phone, listing } = await openSheetOfNewPackage();

  await waitFor(() =>
    expect(phone.device.map.getProps().circle).toMatchObject({
      center: { lat: listing.fuzzLat, lng: listing.fuzzLng },
      radiusMeters: 150,
    }),
  );
});

test('a tap on the map closes the sheet', async () => {
  const { phone } = await openSheetOfNewPackage();
  await phone.findByRole('button', { name: /^Reserve for/ });

  phone.device.map.pressBackground();

  expect(
    phone.queryByRole('button', { name: /^Reserve for/ }),
  ).not.toBeOnTheScreen();
});

test('the open sheet says that somebody else has reserved the package', async () => {
  const { phone, document } = await openSheetOfNewPackage();

  await document.update({
    status: 'reserved',
    reservedUntil: Date.now() + HOUR_MS,
  });

  expect(await phone.findByText('Already reserved')).toBeOnTheScreen();
});

test('the open sheet says that the package has left the map', async () => {
  const { phone, document } = await openSheetOfNewPackage();

  await document.update({ status: 'cancelled', listed: false });

  expect(await phone.findByText(/no longer available/)).toBeOnTheScreen();
});

test('the open sheet drops the package of a giver whom the user blocks', async () => {
  const { phone, listing } = await openSheetOfNewPackage();

  await blockUser(phone.user.id, listing.giverId);

  expect(await phone.findByText(/no longer available/)).toBeOnTheScreen();
});

test('the distance is measured to the public point from each of three positions', async () => {
  const { phone } = await openSheetOfNewPackage();

  for (const [offsetMeters, expectedText] of [
    [0, /200.m/],
    [-300, /500.m/],
    [900, /700.m/],
  ]) {
    phone.device.location.setPosition({
      ...moveNorth(CENTER, offsetMeters),
      accuracyMeters: 10,
    });
    expect(await phone.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('pins and counts follow the times of a package, not its stored status', async () => {
  const now = Date.now();
  const timedOut = buildListing(100, {
    status: 'reserved',
    reservedUntil: now - 1,
  });
  await area.storeDocuments('packages', [
    timedOut,
    buildListing(200, { status: 'reserved', reservedUntil: now + HOUR_MS }),
    buildListing(300, { availableUntil: now - 1 }),
  ]);
  const phone = await area.openApp();

  expect(await phone.findByRole('button', PIN)).toHaveProp(
    'testID',
    `map-marker-${timedOut.id}`,
  );
  phone.device.map.panTo(CENTER, 11);
  expect(
    await phone.findByRole('button', { name: '1 package' }),
  ).toBeOnTheScreen();
});

test('a tap on a count zooms in to its pins', async () => {
  await area.storeDocuments('packages', [buildListing(100), buildListing(400)]);
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);
  phone.device.map.panTo(CENTER, 12);

  await userEvent.press(
    await phone.findByRole('button', { name: '2 packages' }),
  );

  expect(await phone.findAllByRole('button', PIN)).toHaveLength(2);
});

test('a cluster of 32 pins at one coordinate lists all 32', async () => {
  await area.storeDocuments(
    'packages',
    Array.from({ length: 32 }, () => buildListing(200)),
  );
  const phone = await area.openApp();

  await userEvent.press(
    await phone.findByRole('button', { name: '32 packages' }),
  );

  expect(await phone.findByText('32 packages here')).toBeOnTheScreen();
  expect(
    within(phone.getByTestId('bottom-sheet')).getAllByText('9.00 PLN'),
  ).toHaveLength(32);
});

test('a filter applies to the map and to the list', async () => {
  await area.storeDocuments('packages', [
    buildListing(100),
    buildListing(300, { estValue: 25 }),
  ]);
  const phone = await area.openApp();
  await phone.findByRole('button', PIN);

  await userEvent.press(phone.getByRole('button', { name: 'Filters' }));
  await userEvent.press(
    await phone.findByRole('checkbox', { name: /Minimum value: 20/ }),
  );
  await userEvent.press(phone.getByRole('button', { name: 'Done' }));

  await waitUntilAbsent(() => phone.queryByRole('button', PIN));
  await userEvent.press(phone.getByRole('button', { name: 'List' }));
  expect(await phone.findByText('25.00 PLN')).toBeOnTheScreen();
  expect(phone.queryByText('9.00 PLN')).not.toBeOnTheScreen();
});

test("a blocked giver's package leaves the map and the list", async () => {
  await area.storeDocuments('packages', [
    buildListing(100, { giverId: 'blocked' }),
    buildListing(300, { estValue: 25 }),
  ]);
  const phone = await area.openApp();
  await phone.findByRole('button', PIN);

  await blockUser(phone.user.id, 'blocked');

  await waitUntilAbsent(() => phone.queryByRole('button', PIN));
  await pressButton(phone, 'List');
  await phone.findByText('25.00 PLN');
  await waitUntilAbsent(() => phone.queryByText('9.00 PLN'));
});

test('an area without packages invites the user to post or to set up alerts', async () => {
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);

  expect(
    await phone.findByRole('button', { name: 'Post a package' }),
  ).toBeOnTheScreen();
  expect(
    phone.getByRole('button', { name: 'Set up alerts' }),
  ).toBeOnTheScreen();
});

test('outside the cities with streets, the map starts wider and still shows pins', async () => {
  await area.storeDocuments('packages', [buildListing(3000)]);

  const phone = await area.openApp();

  expect(await phone.findByRole('button', PIN)).toBeOnTheScreen();
  expect(phone.device.map.getCamera().zoom).toBe(13);
});

test('outside the cities with streets, one tap zooms out to the town names', async () => {
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);

  await pressButton(phone, 'Show town names');

  expect(phone.device.map.getCamera().zoom).toBe(11);
});
