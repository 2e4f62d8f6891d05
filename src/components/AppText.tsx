import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  typography,
  useTheme,
  type Palette,
  type TextVariant,
} from '../libs/theme';

const TONE_COLORS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
  info: 'info',
} satisfies Record<string, keyof Palette>;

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
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={variant === 'largeTitle' ? 1.5 : 2}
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
