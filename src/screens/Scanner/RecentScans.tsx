import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProductThumbnail } from '../../components/scanner/ProductThumbnail';
import { useProductTexts } from '../../components/scanner/useProductTexts';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { RecentScan } from './useRecentScans';

interface RecentScansProps {
  scans: RecentScan[];
  onSelect(barcode: string): void;
  onClear(): void;
}

export function RecentScans({ scans, onSelect, onClear }: RecentScansProps) {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const { formatDeposit } = useProductTexts();

  function getSubtitle({ product }: RecentScan) {
    if (!product) {
      return t('recent.unidentified');
    }
    const { deposit, volumeMl, verified } = product;
    return joinTextParts(
      formatDeposit(deposit),
      verified ? format.volume(volumeMl) : t('result.community'),
    );
  }

  if (scans.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.title}>
        <SectionTitle
          title={t('recent.title')}
          action={{ label: t('recent.clear'), onPress: onClear }}
        />
      </View>
      {scans.map((scan, index) => (
        <ListRow
          key={scan.barcode}
          title={scan.product?.name ?? scan.barcode}
          subtitle={getSubtitle(scan)}
          leading={
            <ProductThumbnail
              material={scan.product?.material ?? null}
              size={40}
            />
          }
          hasDivider={index < scans.length - 1}
          onPress={() => onSelect(scan.barcode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
});
