import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

function renderNotice(status) {
  return renderWithProviders(<NotificationPermissionNotice />, {
    permissions: { notifications: status },
  });
}

test('a blocked permission offers the system settings', async () => {
  const { device } = renderNotice('blocked');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('an undecided permission offers the system prompt', async () => {
  const { device } = renderNotice('requestable');

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(device.permissions.request).toHaveBeenCalledWith('notifications');
});
