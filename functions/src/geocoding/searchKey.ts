import { splitIntoWords } from '@kapsel/domain/geocoding';

const STREET_TYPE_WORDS = new Set(
  'ul ulica al aleja aleje pl plac os osiedle'.split(' '),
);

/** The folded words of a name, without "ul.", "aleja" and the like. */
export function getNameWords(name: string): string[] {
  return splitIntoWords(name).filter(word => !STREET_TYPE_WORDS.has(word));
}

/**
 * `" dobra | warszawa "`: the words of the name, then those of the locality
 * that contains it. Spaces surround each word, so `includes` finds word starts.
 */
export function createSearchKey(name: string, locality: string): string {
  const nameWords = [...new Set(getNameWords(name))];
  return ['', ...nameWords, '|', ...getNameWords(locality), ''].join(' ');
}

export interface KeyMatch {
  /** Every query word that is in the key is a whole word there. */
  hasWholeWordsOnly: boolean;
  /** The query contains every word of the name. */
  hasFullName: boolean;
  houseNumber: string | null;
}

export function isNumberWord(word: string): boolean {
  return /^\d/.test(word);
}

/**
 * Every query word must start a word of `key`, at least one of them in the
 * name. One number that is not in the key ("3 Maja 12") is the house number.
 */
export function matchSearchKey(
  key: string,
  queryWords: readonly string[],
): KeyMatch | null {
  const namePart = key.slice(0, key.indexOf('|'));
  let houseNumber: string | null = null;
  let hasWholeWordsOnly = true;
  let nameWordCount = 0;

  for (const word of queryWords) {
    const pattern = isNumberWord(word) ? ` ${word} ` : ` ${word}`;
    if (key.includes(pattern)) {
      hasWholeWordsOnly &&= key.includes(` ${word} `);
      nameWordCount += namePart.includes(pattern) ? 1 : 0;
    } else if (isNumberWord(word)) {
      // A second number is that of a flat.
      houseNumber ??= word;
    } else {
      return null;
    }
  }
  if (nameWordCount === 0) {
    return null;
  }
  const hasFullName = nameWordCount >= namePart.trim().split(' ').length;
  return { hasWholeWordsOnly, hasFullName, houseNumber };
}
