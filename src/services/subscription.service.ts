import type { Failure } from '@kapsel/domain/common';
import {
  type DocumentReference,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { toFailure } from './failure.service';

export interface Observer<Data> {
  onData(data: Data): void;
  /** The subscription has ended when this is called. */
  onFailure(failure: Failure): void;
}

export type Unsubscribe = () => void;

// Offline, Firestore answers from its in-memory cache, where "no documents"
// means "not known". Both functions therefore wait for the server's first reply.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Emits null when the document does not exist. */
export function subscribeToDocument<Document>(
  reference: DocumentReference,
  schema: z.ZodType<Document>,
  observer: Observer<Document | null>,
): Unsubscribe {
  let hasServerReply = false;
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    snapshot => {
      hasServerReply ||= !snapshot.metadata.fromCache;
      if (!hasServerReply) {
        return;
      }
      const result = schema.nullable().safeParse(snapshot.data() ?? null);
      if (result.success) {
        observer.onData(result.data);
      } else {
        observer.onFailure({ code: 'internal' });
      }
    },
    error => observer.onFailure(toFailure(error)),
  );
}

/**
 * An unchanged document keeps its object identity between emissions. A document
 * that `schema` rejects, such as one of a kind added by a later release, is omitted.
 */
export function subscribeToQuery<Document>(
  query: Query,
  schema: z.ZodType<Document>,
  observer: Observer<Document[]>,
): Unsubscribe {
  const documentsById = new Map<string, Document | undefined>();
  let hasEmitted = false;
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    snapshot => {
      const changes = snapshot.docChanges();
      for (const { type, doc } of changes) {
        if (type === 'removed') {
          documentsById.delete(doc.id);
        } else {
          documentsById.set(doc.id, schema.safeParse(doc.data()).data);
        }
      }
      const shouldEmit = hasEmitted
        ? changes.length > 0
        : !snapshot.metadata.fromCache;
      if (shouldEmit) {
        hasEmitted = true;
        observer.onData(
          snapshot.docs.flatMap(doc => documentsById.get(doc.id) ?? []),
        );
      }
    },
    error => observer.onFailure(toFailure(error)),
  );
}
