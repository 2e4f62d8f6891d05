import {
  approveSuggestionContract,
  deleteProductContract,
  listSuggestionsContract,
  MODERATION_PAGE_SIZE,
  rejectSuggestionContract,
  saveProductContract,
  searchProductsContract,
} from '@kapsel/domain/moderation';
import { suggestProductCallable } from '../../../functions/src/products/suggestProduct';
import { buildProductInput } from '../../factories/buildProduct';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

async function suggestProduct(author?) {
  const product = buildProductInput();
  await server.call(
    suggestProductCallable,
    author ?? (await server.createUser()),
    { product },
  );
  return { product, barcode: product.barcode, suggestedAt: server.clock.now };
}

const approveSuggestion = (caller, suggestion) =>
  actions.callOperation(caller, approveSuggestionContract, suggestion);
const rejectSuggestion = (caller, suggestion) =>
  actions.callOperation(caller, rejectSuggestionContract, suggestion);
const saveProduct = (product, isNew) =>
  actions.callOperation(moderator, saveProductContract, { product, isNew });
const readProduct = barcode =>
  actions.readDocument(`depositProducts/${barcode}`);

describe('a suggestion', () => {
  test('is approved with corrections', async () => {
    const { product, barcode, suggestedAt } = await suggestProduct();

    await approveSuggestion(moderator, {
      product: { ...product, volumeMl: 500 },
      suggestedAt,
    });

    expect(await readProduct(barcode)).toMatchObject({
      verified: true,
      volumeMl: 500,
    });
    expect(await actions.readCollection('productSuggestions')).toEqual([]);
  });

  test('leaves the registry when rejected', async () => {
    const suggestion = await suggestProduct();

    await rejectSuggestion(moderator, suggestion);

    expect(await readProduct(suggestion.barcode)).toBeUndefined();
  });

  test('gets one outcome from two moderators at once', async () => {
    const suggestion = await suggestProduct();
    const colleague = await actions.createModerator('Igor');

    const [approveOutcome, rejectOutcome] = await Promise.all([
      getOutcome(approveSuggestion(moderator, suggestion)),
      getOutcome(rejectSuggestion(colleague, suggestion)),
    ]);

    expect([approveOutcome, rejectOutcome].sort()).toEqual([
      'already_resolved',
      'ok',
    ]);
    expect(Boolean(await readProduct(suggestion.barcode))).toBe(
      approveOutcome === 'ok',
    );
  });

  test('is not affected by a retried rejection of an earlier one', async () => {
    const earlier = await suggestProduct();
    await rejectSuggestion(moderator, earlier);
    server.clock.advance(1);
    await server.call(
      suggestProductCallable,
      await server.createUser(),
      earlier,
    );

    await rejectSuggestion(moderator, earlier);

    expect(await actions.readCollection('productSuggestions')).toHaveLength(1);
  });

  test.each([
    ['the queue', suggestion => approveSuggestion(moderator, suggestion)],
    ['the registry editor', ({ product }) => saveProduct(product, false)],
  ])('cannot be approved by its author in %s', async (_screen, approveOwn) => {
    const suggestion = await suggestProduct(moderator);

    expect(await getOutcome(approveOwn(suggestion))).toBe('own_content');
  });
});

test('paging skips no suggestion of equal age when one is decided in between', async () => {
  const author = await server.createUser();
  for (let index = 0; index < MODERATION_PAGE_SIZE + 2; index += 1) {
    await suggestProduct(author);
  }
  const listPage = cursor =>
    actions.callOperation(moderator, listSuggestionsContract, { cursor });
  const firstPage = await listPage(null);
  await approveSuggestion(moderator, {
    ...firstPage.items.at(-1),
    suggestedAt: server.clock.now,
  });

  const secondPage = await listPage(firstPage.nextCursor);

  const barcodes = [...firstPage.items, ...secondPage.items].map(
    item => item.product.barcode,
  );
  expect(new Set(barcodes).size).toBe(MODERATION_PAGE_SIZE + 2);
  expect(secondPage.nextCursor).toBeNull();
});

describe('the registry editor', () => {
  test.each([
    ['zrodl', ['Źródlana']],
    ['5901234', ['Źródlana']],
    ['036000291452', ['Cola']],
    ['', ['Cola', 'Źródlana']],
  ])('finds "%s"', async (text, names) => {
    await saveProduct(
      buildProductInput({ name: 'Źródlana', barcode: '5901234123457' }),
      true,
    );
    await saveProduct(
      buildProductInput({ name: 'Cola', barcode: '036000291452' }),
      true,
    );

    const page = await actions.callOperation(
      moderator,
      searchProductsContract,
      {
        text,
        cursor: null,
      },
    );

    expect(page.items.map(product => product.name)).toEqual(names);
  });

  test('logs a retried addition once', async () => {
    const product = buildProductInput();

    await saveProduct(product, true);
    await saveProduct(product, true);

    expect(await actions.readCollection('moderationLog')).toMatchObject([
      { kind: 'product_added', moderatorId: moderator.id },
    ]);
  });

  test('does not replace a product by adding its barcode', async () => {
    const product = buildProductInput();
    await saveProduct(product, true);

    const outcome = await getOutcome(
      saveProduct({ ...product, name: 'Other' }, true),
    );

    expect(outcome).toBe('product_already_verified');
    expect(await readProduct(product.barcode)).toMatchObject({
      name: product.name,
    });
  });

  test('does not revive a removed product by editing it', async () => {
    const product = buildProductInput();
    await saveProduct(product, true);
    await actions.callOperation(moderator, deleteProductContract, product);

    expect(await getOutcome(saveProduct(product, false))).toBe('not_found');
    expect(await readProduct(product.barcode)).toBeUndefined();
  });
});
