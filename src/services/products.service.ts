import {
  type Product,
  type ProductRemoval,
  productRemovalSchema,
  productSchema,
} from '@kapsel/domain/products';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Backend } from './backend.service';
import type { SyncCursor } from './products/productCache';
import {
  type Observer,
  subscribeToDocument,
  type Unsubscribe,
} from './subscription.service';

export const SYNC_PAGE_SIZE = 1000;

export interface ChangePage<Document> {
  documents: Document[];
  /** The position of the page's last document, or null for an empty page. */
  cursor: SyncCursor | null;
}

export function subscribeToProduct(
  { firestore }: Backend,
  barcode: string,
  observer: Observer<Product | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'depositProducts', barcode),
    productSchema,
    observer,
  );
}

/** Orders by barcode too, because an import gives many products one `updatedAt`. */
async function fetchChangePage<Document>(
  source: Query,
  schema: z.ZodType<Document>,
  cursor: SyncCursor | null,
): Promise<ChangePage<Document>> {
  const { docs } = await getDocsFromServer(
    query(
      source,
      orderBy('updatedAt'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(cursor.updatedAt, cursor.barcode)] : []),
      limit(SYNC_PAGE_SIZE),
    ),
  );
  const lastDocument = docs.at(-1);
  return {
    documents: docs.flatMap(item => schema.safeParse(item.data()).data ?? []),
    cursor: lastDocument
      ? { updatedAt: lastDocument.get('updatedAt'), barcode: lastDocument.id }
      : null,
  };
}

export function fetchVerifiedProducts(
  { firestore }: Backend,
  cursor: SyncCursor | null,
): Promise<ChangePage<Product>> {
  const products = collection(firestore, 'depositProducts');
  const verifiedProducts = query(products, where('verified', '==', true));
  return fetchChangePage(verifiedProducts, productSchema, cursor);
}

export function fetchProductRemovals(
  { firestore }: Backend,
  cursor: SyncCursor | null,
): Promise<ChangePage<ProductRemoval>> {
  const removals = collection(firestore, 'depositProductRemovals');
  return fetchChangePage(removals, productRemovalSchema, cursor);
}
