import { z } from 'zod';

/** A Firestore document id that cannot alter the path it is inserted into. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Milliseconds since the Unix epoch: the form of every time in Kapsel. */
export const timestampSchema = z.number().int().nonnegative();

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed user text. Issue messages are keys of the `validation` texts. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength, {
      error: ({ input }) => (input === '' ? 'required' : 'too_short'),
    })
    .max(maxLength, { error: 'too_long', abort: true })
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters');
}
