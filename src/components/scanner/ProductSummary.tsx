import type { ProductInput } from '@kapsel/domain/products';
import { ProductHeading } from './ProductHeading';
import { useProductTexts } from './useProductTexts';

export function ProductSummary({ product }: { product: ProductInput }) {
  const { formatContainer } = useProductTexts();

  return (
    <ProductHeading
      material={product.material}
      title={product.name}
      barcode={product.barcode}
      details={formatContainer(product)}
    />
  );
}
