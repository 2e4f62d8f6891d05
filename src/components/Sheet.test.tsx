import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { renderComponent } from '../../test/support/renderComponent';
import { Sheet } from './Sheet';

function renderSheet(isOpen) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet isOpen={isOpen} title="Filters" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  return onClose;
}

test('renders nothing while closed', () => {
  renderSheet(false);

  expect(screen.queryByText('Content')).toBeNull();
});

test('renders its content while open', () => {
  renderSheet(true);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('the close button calls onClose', () => {
  const onClose = renderSheet(true);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Android back button calls onClose', () => {
  const onClose = renderSheet(true);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
