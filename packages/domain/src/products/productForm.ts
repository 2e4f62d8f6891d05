import { z } from 'zod';
import { getMaterialDeposit, MATERIALS } from './material';
import { type ProductInput, productInputSchema } from './product';

const productFormValuesSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  material: z.enum(MATERIALS).nullable(),
  /** The typed digits. */
  volumeMl: z.string(),
  hasDepositMark: z.boolean(),
});

export type ProductFormValues = z.infer<typeof productFormValuesSchema>;

/** Converts the form's values to a `ProductInput`, deriving the deposit. */
export const productFormSchema = productFormValuesSchema
  .transform(({ hasDepositMark, material, volumeMl, ...values }): unknown => ({
    ...values,
    material,
    volumeMl: Number(volumeMl),
    deposit: hasDepositMark && material ? getMaterialDeposit(material) : 0,
  }))
  .pipe(productInputSchema);

export function getEmptyProductForm(barcode: string): ProductFormValues {
  return {
    barcode,
    name: '',
    material: null,
    volumeMl: '',
    hasDepositMark: true,
  };
}

export function toProductForm(product: ProductInput): ProductFormValues {
  return {
    barcode: product.barcode,
    name: product.name,
    material: product.material,
    volumeMl: String(product.volumeMl),
    hasDepositMark: product.deposit > 0,
  };
}
