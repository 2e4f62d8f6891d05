import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/factories/buildProfile';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { WeeklyReminderCard } from './WeeklyReminderCard';

const CARD = { name: /^Weekly reminder/ };

function renderCard(options) {
  return renderWithProviders(
    <WeeklyReminderCard packageId="latest" />,
    options,
  );
}

test('a private account is not offered the reminder', async () => {
  renderCard({ profile: buildProfile({ accountType: 'private' }) });
  await act(async () => {});

  expect(screen.queryByRole('button', CARD)).not.toBeOnTheScreen();
});

test('a former business can turn its reminder off', async () => {
  const profile = buildProfile({ accountType: 'business' });
  const { device } = renderCard({ profile });
  fireEvent.press(await screen.findByRole('button', CARD));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Set the reminder' }),
  );
  await screen.findByText('Reminder set');
  screen.unmount();
  renderCard({ device, profile: { ...profile, accountType: 'private' } });

  fireEvent.press(await screen.findByRole('button', CARD));
  fireEvent.press(await screen.findByRole('button', { name: 'Turn off' }));

  await screen.findByText('Reminder turned off');
  expect(device.localNotifications.getScheduled()).toEqual([]);
});
