import { waitFor } from '@testing-library/react-native';
import { removeProduct } from '../../functions/src/products/removeProduct';
import { SYNC_PAGE_SIZE } from '../../src/services/products.service';
import { getProductCache } from '../../src/services/products/productCache';
import { syncProducts } from '../../src/services/products/syncProducts';
import { buildBarcode, buildProduct } from '../factories/buildProduct';
import { adminFirestore } from '../support/admin';
import { pressButton, pressTab, typeText } from '../support/app/steps';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  createVerifiedProduct,
  fillSuggestionForm,
  openScanner,
  scanBarcode,
} from './scannerSteps';

const GLASS_VERDICT = 'In deposit system – 1.00 PLN';

test('acceptance check 6: scanning a registered glass bottle shows its deposit', async () => {
  const product = await createVerifiedProduct();
  const phone = await openScanner();

  await scanBarcode(phone, product.barcode);

  expect(await phone.findByText(GLASS_VERDICT)).toBeOnTheScreen();
  expect(phone.getByText(product.name)).toBeOnTheScreen();
  expect(phone.getByText(/^Reusable glass · 0.33 l/)).toBeOnTheScreen();
});

test('acceptance check 7: a suggestion for an unknown barcode reaches the moderation queue', async () => {
  const barcode = buildBarcode();
  const phone = await openScanner();

  await scanBarcode(phone, barcode);
  expect(await phone.findByText('Not in our registry')).toBeOnTheScreen();
  await fillSuggestionForm(phone, 'Lemoniada Pigwa');
  await pressButton(phone, 'Send suggestion');

  expect(await phone.findByText('Community')).toBeOnTheScreen();
  const suggestion = await adminFirestore
    .doc(`productSuggestions/${barcode}`)
    .get();
  expect(suggestion.data()).toMatchObject({
    name: 'Lemoniada Pigwa',
    material: 'can',
    volumeMl: 330,
    deposit: 0.5,
    suggestedBy: phone.user.id,
  });
});

test('acceptance check 10: without camera permission the scanner explains why and takes a typed code', async () => {
  const product = await createVerifiedProduct();
  const phone = await openScanner({ permissions: { camera: 'blocked' } });

  expect(
    await phone.findByText(/Kapsel needs the camera to read barcodes/),
  ).toBeOnTheScreen();
  await typeText(phone, 'Barcode number', product.barcode);
  await pressButton(phone, 'Check');

  expect(await phone.findByText(GLASS_VERDICT)).toBeOnTheScreen();
});

test('a failed suggestion keeps the typed text', async () => {
  const phone = await openScanner();
  await scanBarcode(phone, buildBarcode());
  await fillSuggestionForm(phone, 'Lemoniada Pigwa');
  phone.setCallableMode('offline');

  await pressButton(phone, 'Send suggestion');

  expect(await phone.findByRole('alert')).toBeOnTheScreen();
  expect(phone.getByDisplayValue('Lemoniada Pigwa')).toBeOnTheScreen();
});

test('the camera stops when another tab opens', async () => {
  const phone = await openScanner();
  await waitFor(() => expect(phone.device.camera.isActive()).toBe(true));

  await pressTab(phone, 'Map');

  await waitFor(() => expect(phone.device.camera.isActive()).toBe(false));
});

test('a package started from a scan is completed by scanning', async () => {
  const product = await createVerifiedProduct();
  const phone = await openScanner();
  await scanBarcode(phone, product.barcode);
  await pressButton(phone, 'To package');
  expect(await phone.findByLabelText('Reusable glass')).toHaveDisplayValue('1');

  await pressButton(phone, 'Scan to count');
  await scanBarcode(phone, product.barcode);
  await pressButton(phone, 'Add');

  expect(await phone.findByLabelText('Reusable glass')).toHaveDisplayValue('2');
});

test("a return's counts are filled in by scanning", async () => {
  const product = await createVerifiedProduct();
  const phone = await renderApp();
  await pressTab(phone, 'Profile');
  await pressButton(phone, 'Return history');
  await pressButton(phone, /Log a return/);

  await pressButton(phone, 'Scan to count');
  await scanBarcode(phone, product.barcode);
  await pressButton(phone, 'Add');

  expect(await phone.findByLabelText('Reusable glass')).toHaveDisplayValue('1');
});

test('offline, an uncached barcode is checked once the network returns', async () => {
  const phone = await openScanner();
  await phone.setOnline(false);
  const product = await createVerifiedProduct();

  await scanBarcode(phone, product.barcode);
  expect(await phone.findByText("Can't check now")).toBeOnTheScreen();
  await phone.setOnline(true);

  expect(await phone.findByText(GLASS_VERDICT)).toBeOnTheScreen();
});

describe('registry sync', () => {
  function runSync({ backend, device }) {
    return syncProducts(backend, device.storage, new AbortController().signal);
  }

  test('makes a product that was never scanned available offline', async () => {
    const product = await createVerifiedProduct();
    const onlinePhone = await renderApp();
    const cache = getProductCache(onlinePhone.device.storage);
    await waitUntil('the product is synced', () =>
      cache.getProduct(product.barcode),
    );

    const phone = await onlinePhone.restartApp({ isOnline: false });
    await pressTab(phone, 'Scanner');
    await scanBarcode(phone, product.barcode);

    expect(await phone.findByText(GLASS_VERDICT)).toBeOnTheScreen();
  });

  test('drops a product that was removed', async () => {
    const { barcode } = await createVerifiedProduct();
    const phone = await renderApp();
    const cache = getProductCache(phone.device.storage);
    await runSync(phone);
    expect(await cache.getProduct(barcode)).not.toBeNull();
    await adminFirestore.runTransaction(transaction =>
      removeProduct(
        transaction,
        { firestore: adminFirestore, now: Date.now() },
        barcode,
      ),
    );

    await runSync(phone);

    expect(await cache.getProduct(barcode)).toBeNull();
  });

  test('pages through more than a page of products with one updatedAt', async () => {
    const products = Array.from({ length: SYNC_PAGE_SIZE + 1 }, (_, index) =>
      buildProduct({ barcode: buildBarcode(index) }),
    );
    const [creation, deletion] = [
      adminFirestore.batch(),
      adminFirestore.batch(),
    ];
    for (const product of products) {
      const reference = adminFirestore.doc(
        `depositProducts/${product.barcode}`,
      );
      creation.set(reference, { ...product, updatedAt: 1 });
      deletion.delete(reference);
    }
    const phone = await renderApp();
    await creation.commit();

    // Every other test's app would download these products too.
    await runSync(phone).finally(() => deletion.commit());

    const cache = getProductCache(phone.device.storage);
    const cachedProducts = await Promise.all(
      products.map(({ barcode }) => cache.getProduct(barcode)),
    );
    expect(cachedProducts).toEqual(products);
  });
});
