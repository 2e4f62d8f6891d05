import { useState } from 'react';
import { createDocumentId } from '../utils/documentId.utils';

/** An id that stays the same across retries, so that a repeated create has one effect. */
export function useDocumentId(): string {
  const [id] = useState(createDocumentId);
  return id;
}
