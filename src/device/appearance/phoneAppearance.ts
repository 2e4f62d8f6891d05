import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from './appearance.types';

export const phoneAppearance: Appearance = {
  setColorScheme: colorScheme =>
    SystemAppearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
