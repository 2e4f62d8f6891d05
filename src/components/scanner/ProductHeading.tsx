import type { Material } from '@kapsel/domain/products';
import { StyleSheet, View } from 'react-native';
import { spacing, useHasLargeText } from '../../libs/theme';
import { AppText } from '../AppText';
import { ProductThumbnail } from './ProductThumbnail';

interface ProductHeadingProps {
  material: Material | null;
  title: string;
  barcode: string;
  details?: string;
}

export function ProductHeading({
  material,
  title,
  barcode,
  details,
}: ProductHeadingProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <ProductThumbnail material={material} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {details ? (
          <AppText variant="footnote" tone="muted">
            {details}
          </AppText>
        ) : null}
        <AppText variant="footnote" tone="muted" isTabular>
          {barcode}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
