import type { Product } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProductSummary } from '../../components/scanner/ProductSummary';
import { StatusChip } from '../../components/StatusChip';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormat } from '../../libs/i18n';
import { getToneColors, spacing, useTheme } from '../../libs/theme';

export function FoundProduct({ product }: { product: Product }) {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  const format = useFormat();
  const hasDeposit = product.deposit > 0;
  const verifiedTone = hasDeposit ? 'success' : 'error';
  const tone = product.verified ? verifiedTone : 'warning';
  const { foreground } = getToneColors(colors, tone);
  const verdict = hasDeposit
    ? t('result.inSystem', { amount: format.money(product.deposit) })
    : t('result.outsideSystem');
  useAnnouncement(`${product.name}. ${verdict}`);

  return (
    <>
      <ProductSummary product={product} />
      <Card tone={tone} style={styles.verdict}>
        <Icon
          name={hasDeposit ? 'checkmark-circle' : 'close-circle'}
          size={24}
          color={foreground}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={foreground}>
            {verdict}
          </AppText>
          {product.verified && !hasDeposit && (
            <AppText variant="footnote">{t('result.outsideHint')}</AppText>
          )}
        </View>
      </Card>
      {!product.verified && (
        <View style={styles.community}>
          <StatusChip tone="info" icon="people" label={t('result.community')} />
          <AppText variant="footnote" tone="muted">
            {t('result.communityHint')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  community: { alignItems: 'flex-start', gap: spacing.xs },
});
