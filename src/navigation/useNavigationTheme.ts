import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../libs/theme';

export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.background,
        notification: colors.error,
        primary: colors.primary,
        text: colors.text,
      },
    }),
    [colors, colorScheme],
  );
}
