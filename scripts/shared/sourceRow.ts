import { foldText } from '@kapsel/domain/geocoding';

/** Trimmed values by column name, as `toKey` spells it. */
export type Fields = ReadonlyMap<string, string>;

/** A line of a table, or a feature of a JSON file. */
export interface SourceRow {
  /** Where it is in the file, such as "line 12". */
  location: string;
  fields: Fields;
  /** Why its values cannot be matched to the columns. */
  syntaxError?: string;
}

export interface Rejection {
  location: string;
  cause: string;
}

export interface ParsedRow<Value> {
  location: string;
  value: Value;
}

/** Rejects one row. The import continues with the others. */
export class RowError extends Error {}

/** "Pojemność (ml)" gives "pojemnoscml", and "addr:street" gives "addrstreet". */
export function toKey(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

export function createFields(entries: [string, string][]): Fields {
  return new Map(
    entries.map(([name, value]) => [
      toKey(name),
      value.normalize().replace(/\s+/g, ' ').trim(),
    ]),
  );
}

/** The first value among `keys` that is not empty, or an empty string. */
export function getField(fields: Fields, keys: readonly string[]): string {
  return keys.map(key => fields.get(key)).find(Boolean) ?? '';
}

export function getRequiredField(
  fields: Fields,
  keys: readonly string[],
  label: string,
): string {
  const value = getField(fields, keys);
  if (value === '') {
    throw new RowError(`${label} is empty.`);
  }
  return value;
}

/** Finds the entry of `spellings` that lists `text`, whatever its case and diacritics. */
export function findBySpelling<Value extends string>(
  spellings: Record<Value, readonly string[]>,
  text: string,
): Value | undefined {
  const key = toKey(text);
  const values = Object.keys(spellings) as Value[];
  return values.find(value => spellings[value].includes(key));
}

/** Takes a decimal point or comma. Returns NaN for anything but a plain number. */
export function parseDecimal(text: string): number {
  return /^[+-]?(\d+([.,]\d+)?|[.,]\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

export function parseRows<Value>(
  rows: readonly SourceRow[],
  parseFields: (fields: Fields) => Value,
) {
  const parsedRows: ParsedRow<Value>[] = [];
  const rejections: Rejection[] = [];
  for (const { location, fields, syntaxError } of rows) {
    if (syntaxError) {
      rejections.push({ location, cause: syntaxError });
      continue;
    }
    try {
      parsedRows.push({ location, value: parseFields(fields) });
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      rejections.push({ location, cause: error.message });
    }
  }
  return { parsedRows, rejections };
}
