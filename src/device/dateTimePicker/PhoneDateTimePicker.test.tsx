import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const MINIMUM = new Date(2027, 0, 10, 12);
const WITHIN_LIMITS = new Date(2027, 0, 12, 18);
const MAXIMUM = new Date(2027, 0, 17, 12);

function renderPicker(Picker, mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <Picker
      mode={mode}
      initialValue={MINIMUM}
      minimumValue={MINIMUM}
      maximumValue={MAXIMUM}
      language="pl"
      colorScheme="light"
      confirmLabel="Gotowe"
      cancelLabel="Anuluj"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickInDialog(value) {
  act(() => getDialog().onValueChange({}, value));
}

describe('on Android', () => {
  test('datetime opens the time dialog on the picked date', () => {
    renderPicker(AndroidDateTimePicker, 'datetime');

    pickInDialog(WITHIN_LIMITS);

    expect(getDialog()).toMatchObject({ mode: 'time', value: WITHIN_LIMITS });
  });

  test.each([
    [WITHIN_LIMITS, WITHIN_LIMITS],
    [new Date(2027, 0, 10, 8), MINIMUM],
    [new Date(2027, 0, 17, 23), MAXIMUM],
  ])('confirms %p as %p', (value, expectedValue) => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'datetime');

    pickInDialog(value);
    pickInDialog(value);

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test('dismissing the dialog cancels', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker, 'date');

    getDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('confirms the value on the wheels', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker, 'datetime');

    const picker = screen.getByTestId('date-time-picker');
    fireEvent(picker, 'valueChange', {}, WITHIN_LIMITS);
    fireEvent.press(screen.getByText('Gotowe'));

    expect(onConfirm).toHaveBeenCalledWith(WITHIN_LIMITS);
  });
});
