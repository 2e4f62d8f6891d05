import { SECOND_MS } from '@kapsel/domain/common';
import { hasValidCheckDigit, type Product } from '@kapsel/domain/products';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { subscribeToProduct } from '../../services/products.service';
import { getProductCache } from '../../services/products/productCache';

export const LOOKUP_TIMEOUT_MS = 6 * SECOND_MS;

export type ProductLookup =
  | { status: 'found'; product: Product }
  | {
      status: 'loading' | 'unknown' | 'mistyped' | 'unavailable';
      product: null;
    };

/**
 * Answers from the device's cache at once, then from the server, whose reply
 * also replaces "unavailable" when it arrives late. `barcode` must not change:
 * key the component by it.
 */
export function useProductLookup(barcode: string): ProductLookup {
  const { storage, crashReporter } = useDevice();
  const cache = getProductCache(storage);
  const [cachedProduct, setCachedProduct] = useState<Product | null>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { data: serverProduct, error } = useSubscription(subscribeToProduct, [
    barcode,
  ]);

  useEffect(() => {
    cache.getProduct(barcode).then(setCachedProduct);
    const timer = setTimeout(() => setHasTimedOut(true), LOOKUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cache, barcode]);

  useEffect(() => {
    if (serverProduct !== undefined) {
      cache
        .applyChanges([{ barcode, product: serverProduct }])
        .catch(crashReporter.reportError);
    }
  }, [cache, barcode, serverProduct, crashReporter]);

  if (serverProduct === null) {
    const status = hasValidCheckDigit(barcode) ? 'unknown' : 'mistyped';
    return { status, product: null };
  }
  const product = serverProduct ?? cachedProduct;
  if (product) {
    return { status: 'found', product };
  }
  const isUnavailable = cachedProduct === null && (error || hasTimedOut);
  return { status: isUnavailable ? 'unavailable' : 'loading', product: null };
}
