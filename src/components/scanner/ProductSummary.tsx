import type { ProductInput } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { joinTextParts } from '../../libs/utils/text.utils';
import { ProductHeading } from './ProductHeading';

export function ProductSummary({ product }: { product: ProductInput }) {
  const { t } = useTranslation('scanner');
  const format = useFormat();

  return (
    <ProductHeading
      material={product.material}
      title={product.name}
      barcode={product.barcode}
      details={joinTextParts(
        t(`materials.${product.material}`),
        format.volume(product.volumeMl),
      )}
    />
  );
}
