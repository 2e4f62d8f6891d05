/** Returns the replacements for the field `key`, which holds the valid `value`. */
export type GetReplacements = (value: unknown, key: string) => unknown[];

export interface Mutation {
  /** The path of the replaced field and the start of its replacement. */
  label: string;
  request: unknown;
}

/** Copies of `value` in which one field, at any depth, or `value` itself is replaced. */
export function listMutations(
  value: unknown,
  getReplacements: GetReplacements,
  path = ['request'],
): Mutation[] {
  const ownMutations = getReplacements(value, path.at(-1)).map(replacement => ({
    label: `${path.join('.')} = ${String(replacement).slice(0, 12)}`,
    request: replacement,
  }));
  const fields = value instanceof Object ? Object.entries(value) : [];
  const nestedMutations = fields.flatMap(([key, field]) =>
    listMutations(field, getReplacements, [...path, key]).map(
      ({ label, request }) => ({
        label,
        request: Object.assign(Array.isArray(value) ? [] : {}, value, {
          [key]: request,
        }),
      }),
    ),
  );
  return [...ownMutations, ...nestedMutations];
}
