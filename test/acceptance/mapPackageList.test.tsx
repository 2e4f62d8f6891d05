import { HOUR_MS } from '@kapsel/domain/common';
import { userEvent } from '@testing-library/react-native';
import { buildListingAt, moveNorth } from '../factories/buildMapPins';
import { pressButton } from '../support/app/steps';
import { setUpMapArea, waitUntilMapIsCentered } from './mapArea';

const CENTER = { lat: 53.6, lng: 20.9 };
const area = setUpMapArea(CENTER);

function buildListing(distanceMeters: number, overrides = {}) {
  return buildListingAt(moveNorth(CENTER, distanceMeters), overrides);
}

function getListedValues(phone) {
  return phone
    .getAllByText(/^\d\.00.PLN$/)
    .map(text => parseInt(text.props.children, 10));
}

test('the list follows the selected sort order', async () => {
  await area.storeDocuments('packages', [
    buildListing(100, { estValue: 2 }),
    buildListing(300, { estValue: 3 }),
    buildListing(500, { estValue: 1 }),
  ]);
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);

  // Sorted first, because FlashList moves mounted rows without reordering the tree.
  await pressButton(phone, 'Filters');
  await userEvent.press(await phone.findByText('Most valuable'));
  await pressButton(phone, 'Done');
  await pressButton(phone, 'List');

  await phone.findByText('1.00 PLN');
  expect(getListedValues(phone)).toEqual([3, 2, 1]);
});

test('the list widens its search and sorts by distance while the map is zoomed out', async () => {
  await area.storeDocuments('packages', [
    buildListing(9000, { estValue: 1 }),
    buildListing(300, { estValue: 2 }),
    buildListing(-3000, { estValue: 3 }),
  ]);
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);
  phone.device.map.panTo(CENTER, 8);

  await userEvent.press(phone.getByRole('button', { name: 'List' }));

  await phone.findByText('1.00 PLN');
  expect(getListedValues(phone)).toEqual([2, 3, 1]);
});

test('the list widens its search when every nearby package is reserved', async () => {
  const reservation = {
    status: 'reserved',
    reservedUntil: Date.now() + HOUR_MS,
  };
  await area.storeDocuments('packages', [
    ...Array.from({ length: 5 }, () => buildListing(200, reservation)),
    buildListing(4000, { estValue: 1 }),
  ]);
  const phone = await area.openApp();
  await waitUntilMapIsCentered(phone, CENTER);

  await pressButton(phone, 'List');

  expect(await phone.findByText('1.00 PLN')).toBeOnTheScreen();
});
