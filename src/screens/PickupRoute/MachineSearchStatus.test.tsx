import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { MachineSearchStatus } from './MachineSearchStatus';

function renderStatus(failure) {
  const query = { isLoading: false, failure, retry: jest.fn() };
  renderWithProviders(<MachineSearchStatus query={query} />);
  return query;
}

test('a failed search can be retried', async () => {
  const query = renderStatus({ code: 'timeout' });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.retry).toHaveBeenCalled();
});

test.each([
  ['offline', { code: 'offline' }, /when you are back online/],
  ['after a complete search', null, /no working point nearby/],
])(
  '%s it says why the route has no machine',
  (_description, failure, expectedText) => {
    renderStatus(failure);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
