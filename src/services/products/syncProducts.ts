import type { KeyValueStorage } from '../../device/storage/storage.types';
import type { Backend } from '../backend.service';
import {
  type ChangePage,
  fetchProductRemovals,
  fetchVerifiedProducts,
} from '../products.service';
import {
  getProductCache,
  type ProductChange,
  type SyncCursor,
  type SyncStream,
} from './productCache';

/**
 * Brings the device's copy of the verified products up to date. The cursor is
 * saved after each page, so an aborted or failed sync resumes where it ended.
 */
export async function syncProducts(
  backend: Backend,
  storage: KeyValueStorage,
  signal: AbortSignal,
): Promise<void> {
  const cache = getProductCache(storage);

  async function syncStream<Document>(
    stream: SyncStream,
    fetchPage: (
      backend: Backend,
      cursor: SyncCursor | null,
    ) => Promise<ChangePage<Document>>,
    toChange: (document: Document) => ProductChange,
  ) {
    while (!signal.aborted) {
      const page = await fetchPage(backend, await cache.readCursor(stream));
      if (!page.cursor || signal.aborted) {
        return;
      }
      await cache.applyChanges(page.documents.map(toChange));
      await cache.writeCursor(stream, page.cursor);
    }
  }

  await cache.repairShards();
  await syncStream('removals', fetchProductRemovals, ({ barcode }) => ({
    barcode,
    product: null,
  }));
  await syncStream('products', fetchVerifiedProducts, product => ({
    barcode: product.barcode,
    product,
  }));
}
