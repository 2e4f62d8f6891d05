import { DAY_MS } from '@kapsel/domain/common';
import { removeProduct } from '../../../functions/src/products/removeProduct';
import { saveVerifiedProducts } from '../../../functions/src/products/saveVerifiedProducts';
import { suggestProductCallable } from '../../../functions/src/products/suggestProduct';
import { createProduct } from '../../seed/products.seed';
import { callAt, getContextAt } from '../../seed/seedContext';
import { BARCODES, getId } from './scenarioIds';

const VERIFIED_PRODUCTS = [
  createProduct(BARCODES.deposit, 'Oranżada Odra', 'glass_reusable', 330),
  createProduct(BARCODES.noDeposit, 'Kefir Krasula', 'plastic', 400, 0),
  createProduct(
    BARCODES.longText,
    'Niskosłodzona herbata mrożona z miętą, czarnym bzem i trawą cytrynową',
    'plastic',
    1500,
  ),
];

export async function createProducts(now: number): Promise<void> {
  const context = getContextAt(now);
  await context.firestore.runTransaction(transaction =>
    saveVerifiedProducts(transaction, context, VERIFIED_PRODUCTS),
  );
  await callAt(now - 2 * DAY_MS, getId('collector'), suggestProductCallable, {
    product: createProduct(BARCODES.community, 'Lemoniada Agrest', 'can', 250),
  });
}

export async function removeProducts(now: number): Promise<void> {
  const context = getContextAt(now);
  for (const barcode of Object.values(BARCODES)) {
    await context.firestore.runTransaction(transaction =>
      removeProduct(transaction, context, barcode),
    );
  }
}
