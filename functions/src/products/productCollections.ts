import type {
  ProductRemoval,
  ProductSuggestion,
  StoredProduct,
} from '@kapsel/domain/products';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';

export function getProductsRef(firestore: Firestore) {
  return getCollection<StoredProduct>(firestore, 'depositProducts');
}

export function getProductRemovalsRef(firestore: Firestore) {
  return getCollection<ProductRemoval>(firestore, 'depositProductRemovals');
}

export function getProductSuggestionsRef(firestore: Firestore) {
  return getCollection<ProductSuggestion>(firestore, 'productSuggestions');
}
