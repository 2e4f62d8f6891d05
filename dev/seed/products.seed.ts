import { HOUR_MS } from '@kapsel/domain/common';
import {
  getMaterialDeposit,
  type Material,
  type ProductInput,
} from '@kapsel/domain/products';
import { saveVerifiedProducts } from '../../functions/src/products/saveVerifiedProducts';
import { suggestProductCallable } from '../../functions/src/products/suggestProduct';
import { callAt, getContextAt } from './seedContext';

export function createProduct(
  barcode: string,
  name: string,
  material: Material,
  volumeMl: number,
  deposit = getMaterialDeposit(material),
): ProductInput {
  return { barcode, name, material, volumeMl, deposit };
}

/** Every name is fictional. */
const VERIFIED_PRODUCTS = [
  createProduct('5900552012344', 'Woda Źródełko niegazowana', 'plastic', 500),
  createProduct('5901234123457', 'Oranżada Landrynka', 'glass_reusable', 330),
  createProduct('5909990000012', 'Woda Źródełko gazowana', 'plastic', 1500),
  createProduct('5909990000029', 'Kola Żubrzyk', 'can', 330),
  createProduct(
    '5909990000036',
    'Piwo Flisak jasne pełne',
    'glass_reusable',
    500,
  ),
  createProduct('5909990000043', 'Piwo Flisak bezalkoholowe', 'can', 500),
  createProduct(
    '5909990000050',
    'Herbata mrożona Łąka z miętą i czarnym bzem',
    'plastic',
    1000,
  ),
  createProduct('5909990000067', 'Woda Źródełko rodzinna', 'plastic', 5000, 0),
  createProduct('5909990000074', 'Kefir Mućka', 'plastic', 400, 0),
  createProduct(
    '5909990000081',
    'Wino Stok Południowy',
    'glass_single_use',
    750,
  ),
  createProduct('5909990000098', 'Sok jabłkowy Sad Babuni', 'other', 1000),
];

const SUGGESTIONS = [
  {
    userId: 'kuba',
    product: createProduct('5909990000104', 'Lemoniada Pigwa', 'can', 250),
  },
  {
    userId: 'zofia',
    product: createProduct(
      '5909990000111',
      'kwas chlebowy bochen',
      'plastic',
      1500,
    ),
  },
  {
    userId: 'tomek',
    product: createProduct(
      '5909990000128',
      'Piwo Kormoranek miodowe',
      'glass_reusable',
      500,
    ),
  },
];

export async function seedProducts(now: number): Promise<void> {
  const context = getContextAt(now);
  await context.firestore.runTransaction(transaction =>
    saveVerifiedProducts(transaction, context, VERIFIED_PRODUCTS),
  );
  for (const [index, { userId, product }] of SUGGESTIONS.entries()) {
    const suggestedAt = now - (index + 1) * 3 * HOUR_MS;
    await callAt(suggestedAt, userId, suggestProductCallable, { product });
  }
}
