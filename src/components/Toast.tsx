import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  palettes,
  radius,
  shadow,
  sizes,
  spacing,
  useTheme,
  MAX_BAR_FONT_SCALE,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastContent } from './ToastContext';
import { TONE_ICONS } from './toneIcons';

/** Sits below the header, clear of navigation, the keyboard and the footer. */
export function Toast({ message, tone }: ToastContent) {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const inverseColors = palettes[colorScheme === 'dark' ? 'light' : 'dark'];

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[
        styles.container,
        { top: insets.top + sizes.header + spacing.sm },
      ]}
    >
      <View
        accessible
        role="alert"
        style={[styles.toast, { backgroundColor: colors.primary }]}
      >
        <Icon name={TONE_ICONS[tone]} color={inverseColors[tone]} />
        <AppText
          variant="subheadStrong"
          color={colors.onPrimary}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    ...shadow.floating,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
