import type { ProductInput } from '@kapsel/domain/products';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProductThumbnail } from '../../../components/scanner/ProductThumbnail';
import { useProductTexts } from '../../../components/scanner/useProductTexts';
import { spacing, useHasLargeText } from '../../../libs/theme';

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
  const { formatContainer, formatDeposit } = useProductTexts();
  const hasLargeText = useHasLargeText();
  const { name, material, deposit, barcode } = product;

  return (
    <View style={styles.row}>
      {!hasLargeText && <ProductThumbnail material={material} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="subhead">{formatContainer(product)}</AppText>
        <AppText variant="subhead">{formatDeposit(deposit)}</AppText>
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
