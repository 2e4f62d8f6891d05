import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { ModalWindow } from './ModalWindow';

function renderNestedWindows(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ModalWindow animationType="none" onClose={jest.fn()}>
      <ModalWindow animationType="none" onClose={jest.fn()}>
        <Text>Nested content</Text>
      </ModalWindow>
    </ModalWindow>,
  );
}

test('nested windows share one native modal on iOS', () => {
  renderNestedWindows('ios');

  expect(screen.getByText('Nested content')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a nested window dismisses the keyboard on iOS', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderNestedWindows('ios');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('each window is a native modal on Android, which receives Back', () => {
  renderNestedWindows('android');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});
