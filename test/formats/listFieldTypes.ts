import type { RawDocument } from '../faults/support/database';

const UUID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** `value` is in the form of Firestore's REST API, such as `{ stringValue: 'a' }`. */
function listValueTypes(fieldPath: string, value: object): string[] {
  const [[type, content]] = Object.entries(value);
  switch (type) {
    case 'mapValue':
      return Object.entries<object>(content.fields ?? {}).flatMap(
        ([key, field]) =>
          listValueTypes(`${fieldPath}.${key.replace(UUID, '*')}`, field),
      );
    case 'arrayValue':
      return (content.values ?? []).flatMap(item =>
        listValueTypes(`${fieldPath}[]`, item),
      );
    default:
      return [`${fieldPath}: ${type.replace(/integer|double/, 'number')}`];
  }
}

/** The distinct fields of `documents`, such as `users/blocks.createdAt: numberValue`. */
export function listFieldTypes(documents: RawDocument[]): string[] {
  const fieldTypes = documents.flatMap(({ name, fields }) => {
    const segments = name.split('/documents/')[1].split('/');
    const collectionIds = segments.filter((_, index) => index % 2 === 0);
    return listValueTypes(collectionIds.join('/'), { mapValue: { fields } });
  });
  return [...new Set(fieldTypes)];
}
