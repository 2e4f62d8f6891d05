import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { Button } from './Button';
import { FullScreenModal } from './FullScreenModal';
import { useToast } from './ToastContext';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

function renderAndSave(element) {
  renderWithProviders(element);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('announces the toast to screen readers', () => {
  renderAndSave(<SaveButton />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

test('removes the toast after its duration', () => {
  renderAndSave(<SaveButton />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3500));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('displays the toast only inside an open modal', () => {
  renderAndSave(
    <FullScreenModal isOpen onClose={jest.fn()}>
      <SaveButton />
    </FullScreenModal>,
  );

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});
