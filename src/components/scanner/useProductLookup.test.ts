import { act, renderHook } from '@testing-library/react-native';
import { buildProduct } from '../../../test/factories/buildProduct';
import { createProviders } from '../../../test/support/renderWithProviders';
import { subscribeToProduct } from '../../services/products.service';
import { getProductCache } from '../../services/products/productCache';
import { LOOKUP_TIMEOUT_MS, useProductLookup } from './useProductLookup';

jest.mock('../../services/products.service', () => ({
  subscribeToProduct: jest.fn(() => () => undefined),
}));

const product = buildProduct();
const { barcode } = product;

async function renderLookup({ cachedProduct = null, isOnline = true } = {}) {
  const { wrapper, device } = createProviders({ isOnline });
  const cache = getProductCache(device.storage);
  await cache.applyChanges([{ barcode, product: cachedProduct }]);
  const { result } = renderHook(() => useProductLookup(barcode), { wrapper });
  await advanceTime(0);
  return { result, cache };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function replyWith(serverProduct) {
  const observer = jest.mocked(subscribeToProduct).mock.lastCall[2];
  act(() => observer.onData(serverProduct));
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a cached product before the server replies', async () => {
  const { result } = await renderLookup({ cachedProduct: product });

  expect(result.current).toEqual({ status: 'found', product });
});

test("replaces a cached product with the server's", async () => {
  const { result, cache } = await renderLookup({ cachedProduct: product });
  const correctedProduct = { ...product, deposit: 0 };

  await replyWith(correctedProduct);

  expect(result.current.product).toEqual(correctedProduct);
  expect(await cache.getProduct(barcode)).toEqual(correctedProduct);
});

test('evicts a cached product that the server no longer has', async () => {
  const { result, cache } = await renderLookup({ cachedProduct: product });

  await replyWith(null);

  expect(result.current.status).toBe('unknown');
  expect(await cache.getProduct(barcode)).toBeNull();
});

test('is unavailable at once when offline without a cached product', async () => {
  const { result } = await renderLookup({ isOnline: false });

  expect(result.current.status).toBe('unavailable');
});

test('becomes unavailable after the timeout', async () => {
  const { result } = await renderLookup();
  expect(result.current.status).toBe('loading');

  await advanceTime(LOOKUP_TIMEOUT_MS);

  expect(result.current.status).toBe('unavailable');
});

test('shows a reply that arrives after the timeout', async () => {
  const { result } = await renderLookup();
  await advanceTime(LOOKUP_TIMEOUT_MS);

  await replyWith(product);

  expect(result.current).toEqual({ status: 'found', product });
});
