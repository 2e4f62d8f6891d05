import {
  deleteProductContract,
  saveProductContract,
} from '@kapsel/domain/moderation';
import { suggestProductCallable } from '../../../functions/src/products/suggestProduct';
import { saveProducts } from '../../../scripts/products/saveProducts';
import { buildProductInput } from '../../factories/buildProduct';
import { setUpServer } from '../../support/functions/setUpServer';
import { createModerationActions } from '../moderation/moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
const product = buildProductInput({ name: 'From the file' });

function importProducts(products, overridesModerators = false) {
  return saveProducts(server.firestore, products, {
    overridesModerators,
    reportProgress() {},
  });
}

async function readName() {
  return (await actions.readDocument(`depositProducts/${product.barcode}`))
    ?.name;
}

test('a second import changes nothing', async () => {
  await importProducts([product]);

  const { counts } = await importProducts([product]);

  expect(counts).toEqual({ created: 0, updated: 0, unchanged: 1 });
});

test('a changed row updates an imported product', async () => {
  await importProducts([product]);

  await importProducts([{ ...product, name: 'Renamed' }]);

  expect(await readName()).toBe('Renamed');
});

test('a row replaces a pending suggestion', async () => {
  await server.call(suggestProductCallable, await server.createUser(), {
    product: { ...product, name: 'Suggested' },
  });

  await importProducts([product]);

  expect(await readName()).toBe('From the file');
});

describe.each([
  [
    'edit',
    saveProductContract,
    { product: { ...product, name: 'Corrected' }, isNew: false },
    'Corrected',
  ],
  ['removal', deleteProductContract, { barcode: product.barcode }, undefined],
])("a moderator's %s", (_action, contract, input, expectedName) => {
  beforeEach(async () => {
    await importProducts([product]);
    await actions.callOperation(
      await actions.createModerator(),
      contract,
      input,
    );
  });

  test('survives the next import', async () => {
    await importProducts([product]);

    expect(await readName()).toBe(expectedName);
  });

  test('is reported, and the other rows are saved', async () => {
    expect(await importProducts([product, buildProductInput()])).toEqual({
      counts: { created: 1, updated: 0, unchanged: 0 },
      keptBarcodes: [product.barcode],
    });
  });

  test('is overridden on request', async () => {
    await importProducts([product], true);

    expect(await readName()).toBe('From the file');
  });
});
