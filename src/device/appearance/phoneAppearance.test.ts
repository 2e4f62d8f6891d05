import { Appearance } from 'react-native';
import { phoneAppearance } from './phoneAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the color scheme %s as %s', (colorScheme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneAppearance.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
