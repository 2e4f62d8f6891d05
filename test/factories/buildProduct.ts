import { randomInt } from 'node:crypto';
import {
  hasValidCheckDigit,
  type Product,
  type ProductInput,
} from '@kapsel/domain/products';

/** A valid EAN-13 with the Polish prefix and the 9-digit `itemNumber`. */
export function buildBarcode(itemNumber = randomInt(1e9)): string {
  const body = `590${String(itemNumber).padStart(9, '0')}`;
  const candidates = Array.from({ length: 10 }, (_, digit) => body + digit);
  return candidates.find(hasValidCheckDigit)!;
}

export function buildProductInput(
  overrides: Partial<ProductInput> = {},
): ProductInput {
  return {
    barcode: buildBarcode(),
    name: 'Oranżada Landrynka',
    material: 'glass_reusable',
    volumeMl: 330,
    deposit: 1,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return { ...buildProductInput(), verified: true, ...overrides };
}
