import type { Action } from '../scenario.types';

/** Replaces `search` with `replacement` in the JSON of Firestore's new requests. */
export function rewriteFirestoreRequests(
  search: string,
  replacement: string,
): Action {
  return ({ page }) =>
    page.route('**/google.firestore.v1.Firestore/**', route =>
      route.continue({
        postData: route
          .request()
          .postData()
          ?.replaceAll(
            encodeURIComponent(search),
            encodeURIComponent(replacement),
          ),
      }),
    );
}
