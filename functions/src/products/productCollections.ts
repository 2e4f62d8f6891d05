import type {
  ProductRemoval,
  ProductSuggestion,
  StoredProduct,
} from '@kapsel/domain/products';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';

/** Who last wrote a product. An import leaves a moderator's product alone. */
export type ProductSource = 'community' | 'import' | 'moderator';

export interface ProductDocument extends StoredProduct {
  source: ProductSource;
}

export function getProductsRef(firestore: Firestore) {
  return getCollection<ProductDocument>(firestore, 'depositProducts');
}

export function getProductRemovalsRef(firestore: Firestore) {
  return getCollection<ProductRemoval>(firestore, 'depositProductRemovals');
}

export function getProductSuggestionsRef(firestore: Firestore) {
  return getCollection<ProductSuggestion>(firestore, 'productSuggestions');
}
