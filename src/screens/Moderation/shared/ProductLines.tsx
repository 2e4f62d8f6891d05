import type { ProductInput } from '@kapsel/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { ProductThumbnail } from '../../../components/scanner/ProductThumbnail';
import { useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';

interface ProductLinesProps {
  product: ProductInput;
  caption?: string;
  chip?: ReactNode;
  trailing?: ReactNode;
}

/** Every field of a product, so that a moderator can check it in a list. */
export function ProductLines({
  product,
  caption,
  chip,
  trailing,
}: ProductLinesProps) {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const { name, material, volumeMl, deposit, barcode } = product;

  return (
    <View style={styles.row}>
      <ProductThumbnail material={material} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="subhead">
          {joinTextParts(
            t(`materials.${material}`),
            format.volume(volumeMl),
            deposit > 0 ? format.money(deposit) : t('form.noDeposit'),
          )}
        </AppText>
        <AppText variant="footnote" tone="muted" isTabular>
          {barcode}
        </AppText>
        {caption ? (
          <AppText variant="footnote" tone="muted">
            {caption}
          </AppText>
        ) : null}
        {chip ? <View style={styles.row}>{chip}</View> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
