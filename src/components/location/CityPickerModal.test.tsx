import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { installFakeGeocoding } from '../../../test/fakes/fakeGeocoding';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { CityPickerModal } from './CityPickerModal';

jest.mock('../../services/callable.service');

const HEL = {
  kind: 'locality',
  name: 'Hel',
  description: 'pomorskie',
  coordinates: { lat: 54.61, lng: 18.8 },
};
let geocoding;
beforeEach(() => {
  geocoding = installFakeGeocoding();
});

function searchCity(query, options = {}) {
  const onSelect = jest.fn();
  renderWithProviders(
    <CityPickerModal isOpen onSelect={onSelect} onClose={jest.fn()} />,
    options,
  );
  fireEvent.changeText(screen.getByLabelText('Town'), query);
  return onSelect;
}

test('finds a large city offline, without diacritics', async () => {
  const onSelect = searchCity('lodz', { isOnline: false });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Łódź, łódzkie' }),
  );
  expect(onSelect).toHaveBeenCalledWith({
    name: 'Łódź',
    coordinates: { lat: 51.7687, lng: 19.457 },
  });
});

test('finds a small town on the server', async () => {
  geocoding.searchPlaces.mockResolvedValue({ places: [HEL] });
  const onSelect = searchCity('hel');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Hel, pomorskie' }),
  );
  expect(onSelect).toHaveBeenCalledWith({
    name: 'Hel',
    coordinates: HEL.coordinates,
  });
});

test('returns to the largest cities from a search without results', async () => {
  searchCity('xyz');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Clear search' }),
  );
  expect(
    screen.getByRole('button', { name: 'Warszawa, mazowieckie' }),
  ).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  geocoding.searchPlaces
    .mockRejectedValueOnce(new Error('Server failure'))
    .mockResolvedValue({ places: [HEL] });
  searchCity('hel');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );
  expect(await screen.findByText('Hel')).toBeOnTheScreen();
});
