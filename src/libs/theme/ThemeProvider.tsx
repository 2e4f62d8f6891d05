import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type ColorScheme, type Palette } from './palettes';

export type ThemePreference = 'system' | ColorScheme;

export interface Theme {
  colors: Palette;
  colorScheme: ColorScheme;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colors: palettes.light, colorScheme: 'light' },
  dark: { colors: palettes.dark, colorScheme: 'dark' },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
