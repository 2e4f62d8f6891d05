import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPackageListing } from '../../../test/factories/buildPackage';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { callFunction } from '../../services/callable.service';
import { ReserveButton } from './ReserveButton';

jest.mock('../../services/callable.service');

const listing = buildPackageListing();
const getButton = () =>
  screen.getByRole('button', { name: 'Reserve for 3 hours' });

async function renderButton(options = {}) {
  const onReserved = jest.fn();
  const { device, store } = renderWithProviders(
    <ReserveButton
      listing={listing}
      now={Date.now()}
      onReserved={onReserved}
    />,
    { permissions: { notifications: 'requestable' }, ...options },
  );
  await waitFor(() =>
    expect(store.getState().permissions.notifications).not.toBeNull(),
  );
  return { device, onReserved };
}

test('a reservation gives a haptic and asks for the notification permission', async () => {
  jest.mocked(callFunction).mockResolvedValue({ listing, details: null });
  const { device, onReserved } = await renderButton();

  fireEvent.press(getButton());

  await waitFor(() => expect(onReserved).toHaveBeenCalled());
  expect(device.haptics.trigger).toHaveBeenCalledWith('success');
  expect(device.permissions.request).toHaveBeenCalledWith('notifications');
});

test('a refusal shows its reason and asks for no permission', async () => {
  jest
    .mocked(callFunction)
    .mockRejectedValue({ details: { code: 'already_reserved' } });
  const { device } = await renderButton();

  fireEvent.press(getButton());

  expect(await screen.findByText('Already reserved')).toBeOnTheScreen();
  expect(device.permissions.request).not.toHaveBeenCalled();
});

test('Reserve is disabled offline, with a message', async () => {
  await renderButton({ isOnline: false });

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(getButton()).toBeDisabled();
});
