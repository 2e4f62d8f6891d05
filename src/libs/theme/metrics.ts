import type { ViewStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 8, md: 12, lg: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, header: 56 } as const;

export const shadow = {
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  sheet: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.12)' },
} satisfies Record<string, ViewStyle>;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const MAX_FONT_SCALE = 2;

/** The font scale limit of text in bars, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.4;
