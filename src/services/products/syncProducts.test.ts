import {
  buildBarcode,
  buildProduct,
} from '../../../test/factories/buildProduct';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  fetchProductRemovals,
  fetchVerifiedProducts,
} from '../products.service';
import { getProductCache } from './productCache';
import { getShardIndex } from './productShards';
import { syncProducts } from './syncProducts';

jest.mock('../products.service', () => ({
  fetchProductRemovals: jest.fn(),
  fetchVerifiedProducts: jest.fn(),
}));

const ANDROID_DATABASE_LIMIT_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function buildProducts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildProduct({
      barcode: buildBarcode(index),
      name: `Woda źródlana lekko gazowana cytrynowa ${index}`,
    }),
  );
}

/** Serves `documents` in pages. A document's index is its `updatedAt`. */
function servePages(fetchPage, documents, pageSize = 2) {
  jest.mocked(fetchPage).mockImplementation(async (_, cursor) => {
    const startIndex = cursor ? cursor.updatedAt + 1 : 0;
    const page = documents.slice(startIndex, startIndex + pageSize);
    const barcode = page.at(-1)?.barcode;
    const updatedAt = startIndex + page.length - 1;
    return { documents: page, cursor: barcode ? { barcode, updatedAt } : null };
  });
}

function setUp(products, pageSize?: number) {
  const storage = createFakeStorage();
  servePages(fetchVerifiedProducts, products, pageSize);
  servePages(fetchProductRemovals, []);
  return {
    storage,
    cache: getProductCache(storage),
    runSync: (signal = new AbortController().signal) =>
      syncProducts({}, storage, signal),
  };
}

function getShardKey(barcode: string) {
  return `v1/device/products/shard/${getShardIndex(barcode)}`;
}

beforeEach(() => jest.resetAllMocks());

describe('with 20,000 products', () => {
  const products = buildProducts(20_000);
  let synced: ReturnType<typeof setUp>;

  beforeAll(async () => {
    synced = setUp(products, 1000);
    await synced.runSync();
  });

  test("stays well within AsyncStorage's limits on Android", () => {
    const sizes = [...synced.storage.items.values()].map(value =>
      Buffer.byteLength(value),
    );
    const totalSize = sizes.reduce((sum, size) => sum + size);

    expect(totalSize).toBeLessThan(ANDROID_DATABASE_LIMIT_BYTES / 3);
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 40);
  });

  test.each([0, 9999, 19_999])(
    'finds product %d with one storage read',
    async index => {
      const getItem = jest.fn(synced.storage.getItem);
      const restartedCache = getProductCache({ ...synced.storage, getItem });

      expect(await restartedCache.getProduct(products[index].barcode)).toEqual(
        products[index],
      );
      expect(getItem).toHaveBeenCalledTimes(1);
    },
  );
});

test('requests only the changes after the previous sync', async () => {
  const products = buildProducts(5);
  const { runSync } = setUp(products);
  await runSync();
  jest.mocked(fetchVerifiedProducts).mockClear();

  await runSync();

  expect(jest.mocked(fetchVerifiedProducts).mock.calls).toEqual([
    [{}, { updatedAt: 4, barcode: products[4].barcode }],
  ]);
});

test('removes a product that has a tombstone', async () => {
  const [product] = buildProducts(1);
  const { cache, runSync } = setUp([product]);
  await runSync();
  servePages(fetchProductRemovals, [product]);

  await runSync();

  expect(await cache.getProduct(product.barcode)).toBeNull();
});

test('fetches a page again after the storage refused it', async () => {
  const [product] = buildProducts(1);
  const { storage, cache, runSync } = setUp([product]);
  await cache.repairShards();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));
  await expect(runSync()).rejects.toThrow('Disk full.');

  await runSync();

  expect(await cache.getProduct(product.barcode)).toEqual(product);
});

test('fetches nothing once aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await setUp(buildProducts(1)).runSync(controller.signal);

  expect(fetchVerifiedProducts).not.toHaveBeenCalled();
});

test.each(['{"rows":', '[]', 'null'])(
  'restores a shard that holds %s',
  async corruptText => {
    const [product] = buildProducts(1);
    const { storage, cache, runSync } = setUp([product]);
    await runSync();
    storage.items.set(getShardKey(product.barcode), corruptText);
    expect(await cache.getProduct(product.barcode)).toBeNull();

    await runSync();

    expect(await cache.getProduct(product.barcode)).toEqual(product);
  },
);

test('restores a corrupt shard that a lookup has since rewritten', async () => {
  const [product] = buildProducts(1);
  const { storage, cache, runSync } = setUp([product]);
  await runSync();
  storage.items.set(getShardKey(product.barcode), '{');
  await cache.applyChanges([{ barcode: product.barcode, product: null }]);

  await runSync();

  expect(await cache.getProduct(product.barcode)).toEqual(product);
});

test('keeps both of two concurrent writes to one shard', async () => {
  const [first, ...others] = buildProducts(500);
  const second = others.find(
    ({ barcode }) => getShardKey(barcode) === getShardKey(first.barcode),
  );
  const { cache } = setUp([]);

  await Promise.all(
    [first, second].map(product =>
      cache.applyChanges([{ barcode: product.barcode, product }]),
    ),
  );

  expect(await cache.getProduct(first.barcode)).toEqual(first);
  expect(await cache.getProduct(second.barcode)).toEqual(second);
});
