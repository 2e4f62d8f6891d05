import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  createRefusal,
  installFakeGeocoding,
} from '../../../test/fakes/fakeGeocoding';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { LocationPickerModal } from './LocationPickerModal';

jest.mock('../../services/callable.service');

const HOME = { lat: 52.2386, lng: 21.0289 };
const NEARBY_POINT = { lat: 52.2388, lng: 21.0289 };
const LODZ = { lat: 51.77, lng: 19.46 };
let geocoding;
beforeEach(() => {
  geocoding = installFakeGeocoding();
});

async function renderPicker({ props = {}, ...options } = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const { device } = renderWithProviders(
    <LocationPickerModal
      isOpen
      initialLocation={{ coordinates: HOME, addressLabel: 'Back gate' }}
      {...handlers}
      {...props}
    />,
    options,
  );
  await screen.findByTestId('map-view');
  return { ...handlers, device };
}

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));
const typeAddress = text =>
  fireEvent.changeText(screen.getByLabelText('Address'), text);

test('keeps the saved label while the pin has not moved', async () => {
  const { onConfirm } = await renderPicker();
  await pressButton('Confirm location');
  expect(onConfirm).toHaveBeenCalledWith({
    coordinates: HOME,
    addressLabel: 'Back gate',
  });
});

test('keeps a typed address when the pin moves under 50 m', async () => {
  const { onConfirm, device } = await renderPicker();
  typeAddress(' Dobra 31, klatka B ');
  device.map.panTo(NEARBY_POINT);
  await pressButton('Confirm location');
  expect(onConfirm).toHaveBeenCalledWith({
    coordinates: NEARBY_POINT,
    addressLabel: 'Dobra 31, klatka B',
  });
});

test('replaces a typed address when the pin moves far', async () => {
  const { device } = await renderPicker();
  typeAddress('Dobra 31, klatka B');
  device.map.panTo(LODZ);
  expect(
    await screen.findByDisplayValue('ul. Piotrkowska 1, Łódź'),
  ).toBeOnTheScreen();
});

test('refuses an empty address', async () => {
  const { onConfirm } = await renderPicker();
  typeAddress('');
  await pressButton('Confirm location');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('asks before it discards a typed address', async () => {
  const { onClose } = await renderPicker();
  typeAddress('Dobra 31, klatka B');
  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});

test('cannot confirm a point outside Poland', async () => {
  const { device } = await renderPicker();
  geocoding.reverseGeocode.mockRejectedValue(createRefusal('outside_poland'));
  device.map.panTo({ lat: 52.52, lng: 13.4 });
  await screen.findByText(/works only in Poland/);
  expect(
    screen.getByRole('button', { name: 'Confirm location' }),
  ).toBeDisabled();
});

test('offers the coordinates offline', async () => {
  const { device } = await renderPicker({ isOnline: false });
  device.map.panTo(LODZ);
  expect(
    await screen.findByDisplayValue('51.77000, 19.46000'),
  ).toBeOnTheScreen();
});

test('retries a failed lookup', async () => {
  const { device } = await renderPicker();
  geocoding.reverseGeocode.mockRejectedValueOnce(new Error('Server failure'));
  device.map.panTo(LODZ);
  await pressButton('Try again');
  expect(
    await screen.findByDisplayValue('ul. Piotrkowska 1, Łódź'),
  ).toBeOnTheScreen();
});

test('moves the map to a search result', async () => {
  const place = {
    kind: 'address',
    name: 'ul. Piotrkowska 1',
    description: 'Łódź, łódzkie',
    coordinates: LODZ,
  };
  geocoding.searchPlaces.mockResolvedValue({ places: [place] });
  const { device } = await renderPicker();
  await pressButton('Search for an address or town');
  fireEvent.changeText(
    screen.getByLabelText('Address or town'),
    'piotrkowska 1',
  );
  await pressButton('ul. Piotrkowska 1, Łódź, łódzkie');
  await screen.findByDisplayValue('ul. Piotrkowska 1, Łódź');
  expect(device.map.getCamera().center).toEqual(LODZ);
});

test("moves the map to the user's position", async () => {
  const { device } = await renderPicker({
    position: { ...LODZ, accuracyMeters: 10 },
  });
  await pressButton('My location');
  await waitFor(() => expect(device.map.getCamera().center).toEqual(LODZ));
});

test('offers Settings when the location permission is blocked', async () => {
  const { device } = await renderPicker({
    permissions: { location: 'blocked' },
  });
  await pressButton('My location');
  await pressButton('Open Settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

describe('with no saved location and no position', () => {
  const OPTIONS = { props: { initialLocation: null }, position: null };

  test('offers the search instead of the default point', async () => {
    await renderPicker(OPTIONS);

    expect(
      screen.queryByRole('button', { name: 'Confirm location' }),
    ).toBeNull();
    await pressButton('Find an address');
    expect(screen.getByLabelText('Address or town')).toBeOnTheScreen();
  });

  test('shows the address once the map has moved', async () => {
    const { device } = await renderPicker(OPTIONS);

    device.map.panTo(LODZ);

    expect(
      await screen.findByDisplayValue('ul. Piotrkowska 1, Łódź'),
    ).toBeOnTheScreen();
  });
});
