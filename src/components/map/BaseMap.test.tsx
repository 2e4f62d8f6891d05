import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { BaseMap } from './BaseMap';

const ATTRIBUTION = /OpenStreetMap/;
const map = (
  <BaseMap
    initialCamera={{ center: { lat: 52.24, lng: 21.03 }, zoom: 15 }}
    isInteractive
  />
);

test('credits the map data', async () => {
  renderWithProviders(map);

  expect(await screen.findByText(ATTRIBUTION)).toBeTruthy();
});

test('draws the map in the colour scheme of the theme', async () => {
  const { device } = renderWithProviders(map, { colorScheme: 'dark' });
  await screen.findByText(ATTRIBUTION);

  expect(device.map.getProps().colorScheme).toBe('dark');
});

test('shows the progress of the tile installation', () => {
  const device = createFakeDevice();
  device.tileStore.install.mockReturnValue(new Promise(() => {}));
  renderWithProviders(map, { device });

  const [onProgress] = device.tileStore.install.mock.calls[0];
  act(() => onProgress(0.4));

  expect(
    screen.getByRole('progressbar', {
      name: 'Preparing the map',
      value: { now: 40 },
    }),
  ).toBeTruthy();
});

test('installs the tiles once for all maps', async () => {
  const { device } = renderWithProviders(
    <>
      {map}
      {map}
    </>,
  );
  await screen.findAllByText(ATTRIBUTION);

  expect(device.tileStore.install).toHaveBeenCalledTimes(1);
});

test('shows the map after a failed installation is retried', async () => {
  const device = createFakeDevice();
  device.tileStore.install.mockRejectedValueOnce(new Error('Disk full'));
  renderWithProviders(map, { device });

  await userEvent.press(
    await screen.findByRole('button', { name: /retry|try again/i }),
  );

  expect(await screen.findByText(ATTRIBUTION)).toBeTruthy();
});

test('reports a failed installation', async () => {
  const device = createFakeDevice();
  const error = new Error('Disk full');
  device.tileStore.install.mockRejectedValueOnce(error);
  renderWithProviders(map, { device });

  await screen.findByText(/could not be prepared/);

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test.each([
  ['inside a covered city', { lat: 50.06, lng: 19.94 }, 15, false],
  ['outside the covered cities', { lat: 51.4, lng: 21.15 }, 15, true],
  ['at overview zoom', { lat: 51.4, lng: 21.15 }, 9, false],
])(
  'explains missing streets only where they are missing: %s',
  async (_description, center, zoom, isExplained) => {
    const { device } = renderWithProviders(map);
    await screen.findByText(ATTRIBUTION);

    device.map.panTo(center, zoom);

    expect(screen.queryByText(/No street map/) !== null).toBe(isExplained);
  },
);
