/** The parts of `google.firestore.v1.ListenResponse` that carry a time. */
export interface ListenResponse {
  targetChange?: { readTime?: ProtoTimestamp };
  documentChange?: { document: { name: string; updateTime: ProtoTimestamp } };
  documentDelete?: { document: string };
}

interface ProtoTimestamp {
  seconds: string;
  nanos?: number;
}

function toMicroseconds({ seconds, nanos = 0 }: ProtoTimestamp): number {
  return Number(seconds) * 1e6 + nanos / 1e3;
}

function toProtoTimestamp(microseconds: number): ProtoTimestamp {
  return {
    seconds: String(Math.floor(microseconds / 1e6)),
    nanos: (microseconds % 1e6) * 1e3,
  };
}

/**
 * Firestore sends every change up to a `readTime` before that `readTime`. When
 * commits overlap, the emulator can send a document's creation afterwards. The
 * SDK then holds the document as missing at `readTime` and discards the older
 * creation for good.
 *
 * Returns a function, for one stream, that dates such a change after `readTime`.
 */
export function createCreationOrderer() {
  const missingDocumentNames = new Set<string>();
  let latestReadTime = 0;

  return function orderCreation(response: ListenResponse): ListenResponse {
    const { targetChange, documentChange, documentDelete } = response;
    if (targetChange?.readTime) {
      const readTime = toMicroseconds(targetChange.readTime);
      latestReadTime = Math.max(latestReadTime, readTime);
    }
    if (documentDelete) {
      missingDocumentNames.add(documentDelete.document);
    }
    const document = documentChange?.document;
    if (document && missingDocumentNames.has(document.name)) {
      document.updateTime = toProtoTimestamp(
        Math.max(toMicroseconds(document.updateTime), latestReadTime + 1),
      );
    }
    return response;
  };
}
