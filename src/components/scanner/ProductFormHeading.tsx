import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';

interface ProductFormHeadingProps {
  barcode: string;
  hint: string;
}

export function ProductFormHeading({ barcode, hint }: ProductFormHeadingProps) {
  const { t } = useTranslation('scanner');

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" isTabular>
        {t('form.barcode', { barcode })}
      </AppText>
      <AppText variant="footnote" tone="muted">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});
