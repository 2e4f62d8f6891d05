import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LogoMark from '../../assets/images/logo.svg';
import { spacing, typography } from '../libs/theme';
import { AppText } from './AppText';

const BOLD_LETTER_COUNT = 3;

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 28, hasWordmark = false }: LogoProps) {
  const { t } = useTranslation();
  const appName = t('appName');
  const wordmarkSize = { fontSize: size * 0.85, lineHeight: size * 1.1 };

  return (
    <View accessible role="img" aria-label={appName} style={styles.logo}>
      <LogoMark width={size} height={size} />
      {hasWordmark && (
        <AppText
          variant="largeTitle"
          allowFontScaling={false}
          style={wordmarkSize}
        >
          {appName.slice(0, BOLD_LETTER_COUNT)}
          <AppText
            allowFontScaling={false}
            style={[styles.regularLetters, wordmarkSize]}
          >
            {appName.slice(BOLD_LETTER_COUNT)}
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  regularLetters: { letterSpacing: typography.largeTitle.letterSpacing },
});
