import type { Palette } from './palettes';

export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'error' | 'info';

export interface ToneColors {
  foreground: string;
  background: string;
}

export function getToneColors(colors: Palette, tone: Tone): ToneColors {
  switch (tone) {
    case 'neutral':
      return { foreground: colors.textMuted, background: colors.border };
    case 'accent':
      return { foreground: colors.accentText, background: colors.accentTint };
    default:
      return { foreground: colors[tone], background: colors[`${tone}Tint`] };
  }
}
