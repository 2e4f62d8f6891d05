import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import {
  createRefusal,
  installFakeGeocoding,
} from '../../../test/fakes/fakeGeocoding';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { LocationField } from './LocationField';

jest.mock('../../services/callable.service');

const HOME = { lat: 52.2386, lng: 21.0289 };
let geocoding;
beforeEach(() => {
  geocoding = installFakeGeocoding();
});

function renderField({ initialValue = null, ...options } = {}) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <LocationField value={value} onChange={onChange} />;
  }
  const position = { ...HOME, accuracyMeters: 10 };
  return {
    onChange,
    ...renderWithProviders(<Form />, { position, ...options }),
  };
}

test('fills itself from GPS with the street label', async () => {
  const { onChange } = renderField();
  await screen.findByText('ul. Dobra 31, Warszawa');
  expect(onChange.mock.calls).toEqual([
    [{ coordinates: HOME, addressLabel: 'ul. Dobra 31, Warszawa' }],
  ]);
});

test('does not replace an existing value', async () => {
  const { onChange, device } = renderField({
    initialValue: { coordinates: HOME, addressLabel: 'Back gate' },
  });
  await screen.findByText('Back gate');
  expect(device.permissions.request).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  [
    'without the permission',
    { permissions: { location: 'blocked' } },
    /Location access is off/,
  ],
  ['without a GPS fix', { position: null }, /couldn't find your location/],
  [
    'with a poor GPS fix',
    { position: { ...HOME, accuracyMeters: 300 } },
    /up to 300.m off/,
  ],
])('explains what to do %s', async (_situation, options, expectedText) => {
  renderField(options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows progress until a poor GPS fix has its address', async () => {
  geocoding.reverseGeocode.mockReturnValue(new Promise(() => {}));
  renderField({ position: { ...HOME, accuracyMeters: 300 } });

  await waitFor(() => expect(geocoding.reverseGeocode).toHaveBeenCalled());

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('does not take a position outside Poland', async () => {
  geocoding.reverseGeocode.mockRejectedValue(createRefusal('outside_poland'));
  const { onChange } = renderField();
  await screen.findByText(/outside Poland/);
  expect(onChange).not.toHaveBeenCalled();
});

test('replaces offline coordinates with the address once online', async () => {
  const { device } = renderField({ isOnline: false });
  await screen.findByText('52.23860, 21.02890');
  await act(async () => device.network.setOnline(true));
  expect(await screen.findByText('ul. Dobra 31, Warszawa')).toBeOnTheScreen();
});

test('takes the location chosen in the picker', async () => {
  const { device } = renderField();
  await userEvent.press(
    await screen.findByRole('button', { name: /^Change location/ }),
  );
  await screen.findByRole('button', { name: 'Confirm location' });
  device.map.panTo({ lat: 51.77, lng: 19.46 });
  await screen.findByDisplayValue('ul. Piotrkowska 1, Łódź');
  await userEvent.press(
    screen.getByRole('button', { name: 'Confirm location' }),
  );
  expect(await screen.findByText('ul. Piotrkowska 1, Łódź')).toBeOnTheScreen();
});
