import { userEvent, waitFor } from '@testing-library/react-native';
import { waitUntilAbsent } from '../support/app/steps';
import { renderApp } from '../support/renderApp';
import { waitUntilMapIsCentered } from './mapArea';

const POSITION = { lat: 50.5, lng: 23.2, accuracyMeters: 10 };

function openAppWithPermission(location: string) {
  return renderApp({ permissions: { location }, position: POSITION });
}

test('allowing location on the first run centres the map on the user', async () => {
  const phone = await openAppWithPermission('requestable');
  phone.device.permissions.setPromptAnswer('location', 'granted');

  await userEvent.press(
    await phone.findByRole('button', { name: 'Use my location' }),
  );

  await waitUntilMapIsCentered(phone, POSITION);
  expect(phone.getByLabelText('Your location')).toBeOnTheScreen();
  await waitUntilAbsent(() => phone.queryByText('Where should we look?'));
});

test('refusing location leads to Settings', async () => {
  const phone = await openAppWithPermission('requestable');
  phone.device.permissions.setPromptAnswer('location', 'blocked');
  await userEvent.press(
    await phone.findByRole('button', { name: 'Use my location' }),
  );

  await userEvent.press(
    await phone.findByRole('button', { name: 'Open Settings' }),
  );

  expect(phone.device.permissions.openSettings).toHaveBeenCalled();
});

test('without the permission the map centres on a chosen city', async () => {
  const phone = await openAppWithPermission('blocked');
  await userEvent.press(
    await phone.findByRole('button', { name: 'Choose a city' }),
  );

  await userEvent.press(await phone.findByText('Kraków'));

  await waitFor(() =>
    expect(phone.device.map.getCamera().center.lat).toBeCloseTo(50.06, 1),
  );
  expect(phone.queryByText('Where should we look?')).not.toBeOnTheScreen();
});

test('a late first fix leaves a map that the user has moved', async () => {
  const phone = await renderApp({ position: null });
  const pannedCenter = { lat: 51.1, lng: 22.9 };
  await phone.findByTestId('map-view');
  phone.device.map.panTo(pannedCenter);

  phone.device.location.setPosition(POSITION);

  await phone.findByLabelText('Your location');
  expect(phone.device.map.getCamera().center).toEqual(pannedCenter);
});
