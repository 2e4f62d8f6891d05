import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { Stepper } from './Stepper';

function BagStepper({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper label="Bags" value={value} onChange={setValue} min={1} max={20} />
  );
}

function renderStepper(initialValue) {
  renderWithProviders(<BagStepper initialValue={initialValue} />);
  return screen.getByLabelText('Bags');
}

test.each([
  ['Increase: Bags', '6'],
  ['Decrease: Bags', '4'],
])('"%s" changes 5 to %s', (name, expectedText) => {
  const input = renderStepper(5);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(input).toHaveDisplayValue(expectedText);
});

test.each([
  ['Decrease: Bags', 1],
  ['Increase: Bags', 20],
])('"%s" is disabled at %d', (name, value) => {
  renderStepper(value);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['12', '12'],
  ['007', '7'],
  ['3 bags', '3'],
  ['99', '20'],
  ['', ''],
])('typing "%s" displays "%s"', (text, expectedText) => {
  const input = renderStepper(5);

  fireEvent.changeText(input, text);

  expect(input).toHaveDisplayValue(expectedText);
});

test('an empty field displays the minimum after blur', () => {
  const input = renderStepper(5);

  fireEvent.changeText(input, '');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('1');
});
