import { useTranslation } from 'react-i18next';
import { ProductHeading } from '../../components/scanner/ProductHeading';
import { Skeleton } from '../../components/Skeleton';
import { radius } from '../../libs/theme';

export function ResultSkeleton({ barcode }: { barcode: string }) {
  const { t } = useTranslation('scanner');

  return (
    <>
      <ProductHeading
        material={null}
        title={t('result.checking')}
        barcode={barcode}
      />
      <Skeleton height={56} borderRadius={radius.md} />
    </>
  );
}
