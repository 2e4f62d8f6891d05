import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WelcomeHero from '../../../assets/images/welcome-hero.svg';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { MAX_BAR_FONT_SCALE, spacing, useHasLargeText } from '../../libs/theme';

export function WelcomeBanner() {
  const { t } = useTranslation('auth');
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.banner}>
      <View style={styles.texts}>
        <Logo size={44} hasWordmark />
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.tagline}
        >
          {t('welcome.tagline')}
        </AppText>
      </View>
      {!hasLargeText && (
        <View aria-hidden style={styles.heroArea}>
          <WelcomeHero
            width="100%"
            height="100%"
            preserveAspectRatio="xMidYMax meet"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1 },
  texts: {
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  tagline: { fontWeight: '400' },
  heroArea: { flexGrow: 1, minHeight: 72 },
});
