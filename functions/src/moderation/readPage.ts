import {
  type Cursor,
  MODERATION_PAGE_SIZE,
  type Page,
} from '@kapsel/domain/moderation';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';

/** Pages by value, so resolving items between two calls skips none. */
export async function readPage<Document>(
  query: Query<Document>,
  sortField: keyof Document & string,
  direction: OrderByDirection,
  cursor: Cursor | null,
): Promise<Page<Document>> {
  const orderedQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor
    ? orderedQuery.startAfter(cursor.sortValue, cursor.id)
    : orderedQuery;
  const { docs } = await pageQuery.limit(MODERATION_PAGE_SIZE + 1).get();
  const lastDocument = docs[MODERATION_PAGE_SIZE - 1];
  return {
    items: docs.slice(0, MODERATION_PAGE_SIZE).map(item => item.data()),
    nextCursor:
      lastDocument && docs.length > MODERATION_PAGE_SIZE
        ? { sortValue: lastDocument.get(sortField), id: lastDocument.id }
        : null,
  };
}
