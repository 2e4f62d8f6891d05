import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../libs/theme';

export function ScannerIntro() {
  const { t } = useTranslation('scanner');

  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="heading">
        {t('intro.title')}
      </AppText>
      <AppText variant="subhead" tone="muted">
        {t('intro.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
});
