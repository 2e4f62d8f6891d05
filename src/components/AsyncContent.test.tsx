import { MINUTE_MS } from '@kapsel/domain/common';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { AsyncContent } from './AsyncContent';

function renderContent(props) {
  return renderWithProviders(
    <AsyncContent data={undefined} onRetry={jest.fn()} {...props}>
      {data => <Text>{data}</Text>}
    </AsyncContent>,
  );
}

test('displays the skeleton until data or an error arrives', () => {
  renderContent({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('keeps loaded data when a refresh fails', () => {
  renderContent({ data: 'Loaded', error: { code: 'timeout' } });

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

test('offers a retry after an error', () => {
  const onRetry = jest.fn();
  renderContent({ error: { code: 'timeout' }, onRetry });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('retries when the connection returns', () => {
  const onRetry = jest.fn();
  const { device } = renderContent({ error: { code: 'timeout' }, onRetry });

  act(() => device.network.setOnline(false));
  act(() => device.network.setOnline(true));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('displays the delay of a failure with retryAt', () => {
  const retryAt = Date.now() + 7 * MINUTE_MS;
  renderContent({ error: { code: 'rate_limited', retryAt } });

  expect(screen.getByText(/try again in 7 min/)).toBeOnTheScreen();
});

test('displays a generic message for an unexpected error', () => {
  renderContent({ error: new TypeError('listing is undefined') });

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
