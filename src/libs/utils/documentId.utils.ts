import { v4 as createUuid } from 'uuid';

export function createDocumentId(): string {
  return createUuid();
}
