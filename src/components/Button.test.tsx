import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/support/renderWithProviders';
import { Button } from './Button';

async function pressButton(props) {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Post" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Post' }));
  return onPress;
}

test('calls onPress without the touch event', async () => {
  expect((await pressButton({})).mock.calls).toEqual([[]]);
});

test.each(['isDisabled', 'isLoading'])(
  'ignores a press with %s',
  async prop => {
    expect(await pressButton({ [prop]: true })).not.toHaveBeenCalled();
  },
);

test('reports loading to screen readers', () => {
  renderWithProviders(<Button label="Post" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole('button', { name: 'Post' })).toBeBusy();
});
