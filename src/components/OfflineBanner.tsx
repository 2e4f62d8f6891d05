import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  message?: string;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({
  message,
  isFloating = false,
  style,
}: OfflineBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        isFloating && styles.floating,
        { backgroundColor: colors.warningTint },
        style,
      ]}
    >
      <Icon name="cloud-offline-outline" size={20} color={colors.warning} />
      <View style={styles.texts}>
        <AppText
          variant="footnoteStrong"
          tone="warning"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('offline.title')}
        </AppText>
        <AppText variant="footnote" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {message ?? t('offline.message')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  floating: { ...shadow.floating, borderRadius: radius.md },
  texts: { flexShrink: 1 },
});
