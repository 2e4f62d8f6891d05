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

describe('a reservation', () => {
  async function reservePackage() {
    jest.mocked(callFunction).mockResolvedValue({ listing, details: null });
    const { device, onReserved } = await renderButton();
    fireEvent.press(getButton());
    await waitFor(() => expect(onReserved).toHaveBeenCalled());
    return device;
  }

  test('gives a haptic', async () => {
    const device = await reservePackage();

    expect(device.haptics.trigger).toHaveBeenCalledWith('success');
  });

  test('asks for the notification permission', async () => {
    const device = await reservePackage();

    expect(device.permissions.request).toHaveBeenCalledWith('notifications');
  });
});

describe('a refusal', () => {
  async function showRefusal() {
    jest
      .mocked(callFunction)
      .mockRejectedValue({ details: { code: 'already_reserved' } });
    const { device } = await renderButton();
    fireEvent.press(getButton());
    await screen.findByText('Already reserved');
    return device;
  }

  test('asks for no permission', async () => {
    const device = await showRefusal();

    expect(device.permissions.request).not.toHaveBeenCalled();
  });

  test('disappears when the package has reopened', async () => {
    await showRefusal();
    const reopenedListing = { ...listing, updatedAt: listing.updatedAt + 1 };

    screen.rerender(
      <ReserveButton listing={reopenedListing} now={Date.now()} />,
    );

    expect(screen.queryByText('Already reserved')).toBeNull();
  });
});

test('Reserve is disabled offline, with a message', async () => {
  await renderButton({ isOnline: false });

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(getButton()).toBeDisabled();
});
