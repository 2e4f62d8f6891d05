import type { ProductInput } from '@kapsel/domain/products';
import { fireEvent } from '@testing-library/react-native';
import { saveVerifiedProducts } from '../../functions/src/products/saveVerifiedProducts';
import { buildProductInput } from '../factories/buildProduct';
import { adminFirestore } from '../support/admin';
import { pressButton, pressTab, typeText } from '../support/app/steps';
import {
  type Phone,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

/** A verified 1.00 PLN glass bottle, unless `overrides` say otherwise. */
export async function createVerifiedProduct(
  overrides: Partial<ProductInput> = {},
) {
  const product = buildProductInput(overrides);
  const context = { firestore: adminFirestore, now: Date.now() };
  await adminFirestore.runTransaction(transaction =>
    saveVerifiedProducts(transaction, context, [product]),
  );
  return product;
}

export async function openScanner(options?: RenderAppOptions) {
  const phone = await renderApp(options);
  await pressTab(phone, 'Scanner');
  return phone;
}

export async function scanBarcode(phone: Phone, barcode: string) {
  await phone.findByTestId('camera-view');
  phone.device.camera.scan(barcode);
}

/** Opens the form from the "Not in our registry" card and describes a 330 ml can. */
export async function fillSuggestionForm(phone: Phone, name: string) {
  await pressButton(phone, 'Suggest an entry');
  await typeText(phone, 'Product name', name);
  await typeText(phone, 'Volume (ml)', '330');
  fireEvent.press(phone.getByRole('radio', { name: 'Can' }));
}
