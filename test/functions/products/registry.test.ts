import { DAY_MS, MINUTE_MS } from '@kapsel/domain/common';
import { removeProduct } from '../../../functions/src/products/removeProduct';
import { saveVerifiedProducts } from '../../../functions/src/products/saveVerifiedProducts';
import { suggestProductCallable } from '../../../functions/src/products/suggestProduct';
import { buildProductInput } from '../../factories/buildProduct';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();
const product = buildProductInput({ name: 'Oranżada Łódzka' });

async function readDocument(collectionName: string, barcode = product.barcode) {
  return (
    await server.firestore.doc(`${collectionName}/${barcode}`).get()
  ).data();
}

function saveProducts(...inputs) {
  return server.firestore.runTransaction(transaction =>
    saveVerifiedProducts(transaction, server.getContext(), inputs),
  );
}

function removeStoredProduct() {
  return server.firestore.runTransaction(transaction =>
    removeProduct(transaction, server.getContext(), product.barcode),
  );
}

async function suggestAsNewUser(overrides = {}) {
  const user = await server.createUser();
  const response = await server.call(suggestProductCallable, user, {
    product: { ...product, ...overrides },
  });
  return { user, response };
}

describe('suggestProduct', () => {
  test('creates a community product that does not name its author', async () => {
    await suggestAsNewUser();

    expect(await readDocument('depositProducts')).toEqual({
      ...product,
      verified: false,
      source: 'community',
      searchName: 'oranzada lodzka',
      updatedAt: server.clock.now,
    });
  });

  test('records the pending suggestion with its author', async () => {
    const { user } = await suggestAsNewUser();

    expect(await readDocument('productSuggestions')).toEqual({
      ...product,
      suggestedBy: user.id,
      createdAt: server.clock.now,
    });
  });

  test('stores a UPC-E under its normalised key', async () => {
    await suggestAsNewUser({ barcode: '04963406' });

    expect(
      await readDocument('depositProducts', '0049000006346'),
    ).toBeDefined();
  });

  test('changes nothing on a retry', async () => {
    const { user, response } = await suggestAsNewUser();
    const suggestion = await readDocument('productSuggestions');
    server.clock.advance(MINUTE_MS);

    expect(
      await server.call(suggestProductCallable, user, { product }),
    ).toEqual(response);
    expect(await readDocument('productSuggestions')).toEqual(suggestion);
  });

  test("keeps the first of two users' suggestions", async () => {
    const { user } = await suggestAsNewUser();
    const { response } = await suggestAsNewUser({ name: 'Another name' });

    expect(response.product.name).toBe(product.name);
    expect(await readDocument('productSuggestions')).toMatchObject({
      suggestedBy: user.id,
    });
  });

  test('never overwrites a verified product', async () => {
    await saveProducts(product);

    await expect(suggestAsNewUser({ deposit: 0 })).rejects.toMatchObject({
      failure: { code: 'product_already_verified' },
    });
    expect(await readDocument('depositProducts')).toMatchObject({
      ...product,
      verified: true,
    });
  });

  test('ignores a verified flag in the request', async () => {
    const { response } = await suggestAsNewUser({ verified: true });

    expect(response.product.verified).toBe(false);
  });

  test.each([
    ['a wrong check digit', { barcode: '3564700010546' }],
    ['a volume above the limit', { volumeMl: 2000 }],
    ["another material's deposit", { deposit: 0.5 }],
  ])('refuses %s', async (_, overrides) => {
    await expect(suggestAsNewUser(overrides)).rejects.toMatchObject({
      failure: { code: 'invalid_input' },
    });
  });

  test('refuses a signed-out caller', async () => {
    await expect(
      server.call(suggestProductCallable, null, { product }),
    ).rejects.toMatchObject({
      failure: { code: 'unauthenticated' },
    });
  });

  test('refuses the 51st suggestion of a day', async () => {
    const user = await server.createUser();
    const windowEnd = (Math.floor(server.clock.now / DAY_MS) + 1) * DAY_MS;
    await server.firestore
      .doc(`users/${user.id}/quotas/suggestProduct_${windowEnd}`)
      .set({ useCount: 50 });

    await expect(
      server.call(suggestProductCallable, user, { product }),
    ).rejects.toMatchObject({
      failure: { code: 'rate_limited' },
    });
  });
});

describe('saveVerifiedProducts', () => {
  test('returns the outcome of each product', async () => {
    const renamedProduct = buildProductInput();
    await saveProducts(product, renamedProduct);

    expect(
      await saveProducts(
        product,
        { ...renamedProduct, name: 'Renamed' },
        buildProductInput(),
      ),
    ).toEqual(['unchanged', 'updated', 'created']);
  });

  test('keeps updatedAt of an unchanged product', async () => {
    await saveProducts(product);
    const storedProduct = await readDocument('depositProducts');
    server.clock.advance(MINUTE_MS);
    await saveProducts(product);

    expect(await readDocument('depositProducts')).toEqual(storedProduct);
  });

  test('verifies a community product and closes its suggestion', async () => {
    await suggestAsNewUser();
    await saveProducts(await readDocument('productSuggestions'));

    const storedProduct = await readDocument('depositProducts');
    expect(storedProduct).toMatchObject({ verified: true });
    expect(storedProduct).not.toHaveProperty('suggestedBy');
    expect(await readDocument('productSuggestions')).toBeUndefined();
  });

  test('orders a later commit after an earlier one whose clock was ahead', async () => {
    const firstUpdatedAt = server.clock.now;
    await saveProducts(buildProductInput());
    server.clock.set(firstUpdatedAt - MINUTE_MS);
    await saveProducts(product);

    expect((await readDocument('depositProducts')).updatedAt).toBeGreaterThan(
      firstUpdatedAt,
    );
  });

  test('deletes the tombstone of a product that is added again', async () => {
    await saveProducts(product);
    await removeStoredProduct();
    await saveProducts(product);

    expect(await readDocument('depositProductRemovals')).toBeUndefined();
  });
});

describe('removeProduct', () => {
  test('replaces a verified product with a tombstone', async () => {
    await saveProducts(product);
    server.clock.advance(MINUTE_MS);
    await removeStoredProduct();

    expect(await readDocument('depositProducts')).toBeUndefined();
    expect(await readDocument('depositProductRemovals')).toEqual({
      barcode: product.barcode,
      updatedAt: server.clock.now,
    });
  });

  test('removes a community product with its suggestion', async () => {
    await suggestAsNewUser();
    await removeStoredProduct();

    expect(await readDocument('depositProducts')).toBeUndefined();
    expect(await readDocument('productSuggestions')).toBeUndefined();
  });

  test('returns null for an absent product', async () => {
    expect(await removeStoredProduct()).toBeNull();
  });
});
