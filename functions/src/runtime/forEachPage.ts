import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Passes the results of the ordered `query` to `handlePage`, one page at a time. */
export async function forEachPage<Document>(
  query: Query<Document>,
  pageSize: number,
  handlePage: (page: QueryDocumentSnapshot<Document>[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery = query;
  for (;;) {
    const { docs } = await pageQuery.limit(pageSize).get();
    await handlePage(docs);
    if (docs.length < pageSize) {
      return;
    }
    pageQuery = query.startAfter(docs.at(-1));
  }
}
