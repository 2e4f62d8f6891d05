import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { spacing } from '../libs/theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { Sheet } from './Sheet';

function renderSheet(isOpen) {
  const onClose = jest.fn();
  renderWithProviders(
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

test('a swipe down calls onClose', () => {
  const onClose = renderSheet(true);

  fireEvent(screen.getByTestId('bottom-sheet'), 'swipeDown');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('reopens after a swipe down while isOpen stays true', () => {
  renderSheet(true);

  fireEvent(screen.getByTestId('bottom-sheet'), 'swipeDown');

  expect(screen.getByText('Content')).toBeVisible();
});

test('the font scale limit of a bar does not reach its sheet', () => {
  renderWithProviders(
    <FontScaleLimitContext value={1}>
      <Sheet isOpen title="Filters" onClose={jest.fn()}>
        {null}
      </Sheet>
    </FontScaleLimitContext>,
  );

  expect(
    screen.getByText('Filters').props.maxFontSizeMultiplier,
  ).toBeGreaterThan(1);
});

test('stays below the top of a container that shrinks', () => {
  renderSheet(true);

  fireEvent(screen.getByTestId('bottom-sheet'), 'layout', {
    nativeEvent: { layout: { height: 400 } },
  });

  const { props } = screen.UNSAFE_getByType(BottomSheet);
  expect(props.topInset + props.maxDynamicContentSize).toBe(400 - spacing.sm);
});
