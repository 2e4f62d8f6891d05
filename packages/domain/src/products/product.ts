import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../common';
import type { ContainerClass } from '../containers';
import { foldText } from '../geocoding';
import { barcodeSchema } from './barcode';
import { DEPOSIT_TERMS, getMaterialDeposit, MATERIALS } from './material';

export const PRODUCT_NAME_MAX_LENGTH = 120;
export const MAX_VOLUME_ML = 50_000;

const materialSchema = z.enum(MATERIALS, 'choose_material');

export const productSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  material: materialSchema,
  volumeMl: z.number(),
  /** In PLN. 0 means that the product is known and outside the system. */
  deposit: z.number(),
  /** False for a community product, which awaits a moderator. */
  verified: z.boolean(),
});

export type Product = z.infer<typeof productSchema>;

/** `depositProducts/{barcode}`. */
export const storedProductSchema = productSchema.extend({
  searchName: z.string(),
  updatedAt: timestampSchema,
});

export type StoredProduct = z.infer<typeof storedProductSchema>;

/** `depositProductRemovals/{barcode}`: the tombstone of a verified product. */
export const productRemovalSchema = storedProductSchema.pick({
  barcode: true,
  updatedAt: true,
});

export type ProductRemoval = z.infer<typeof productRemovalSchema>;

/** What a user, a moderator or an import file states about a product. */
export const productInputSchema = z
  .object({
    barcode: barcodeSchema,
    name: createTextSchema(2, PRODUCT_NAME_MAX_LENGTH),
    material: materialSchema,
    volumeMl: z
      .int('invalid_volume')
      .min(1, 'invalid_volume')
      .max(MAX_VOLUME_ML, { error: 'invalid_volume', abort: true }),
    deposit: z.number('invalid_deposit'),
  })
  .refine(
    ({ material, deposit }) =>
      deposit === 0 || deposit === getMaterialDeposit(material),
    { path: ['deposit'], error: 'invalid_deposit' },
  )
  .refine(
    ({ material, deposit, volumeMl }) =>
      deposit === 0 ||
      volumeMl <= (DEPOSIT_TERMS[material]?.maxVolumeMl ?? MAX_VOLUME_ML),
    { path: ['volumeMl'], error: 'volume_above_deposit_limit' },
  );

export type ProductInput = z.infer<typeof productInputSchema>;

/** `productSuggestions/{barcode}`: server-only, and present only while pending. */
export interface ProductSuggestion extends ProductInput {
  /** Null once the account is deleted. */
  suggestedBy: string | null;
  createdAt: number;
}

/** The form of a name, and of a typed prefix, in the registry's name search. */
export function getSearchName(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** The class that `product` is counted in, or null when it has no deposit. */
export function getContainerClass(product: Product): ContainerClass | null {
  const terms = DEPOSIT_TERMS[product.material];
  return terms && product.deposit > 0 ? terms.containerClass : null;
}
