import { useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type Palette,
  type TextVariant,
} from '../libs/theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';

const TONE_COLORS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
  info: 'info',
} satisfies Record<string, keyof Palette>;

/** Headings grow less than body text, as they do in the system's own apps. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.65,
  heading: 1.7,
};

export type TextTone = keyof typeof TONE_COLORS;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme colour that overrides `tone`. */
  color?: string;
  align?: TextStyle['textAlign'];
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const fontScaleLimit = useContext(FontScaleLimitContext);

  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier ??
          MAX_HEADING_FONT_SCALES[variant] ??
          MAX_FONT_SCALE,
        fontScaleLimit,
      )}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? colors[TONE_COLORS[tone]], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
