const NO_BREAK_SPACE = '\u00a0';
const SHORT_WORDS = /(^|\s)((?:(?:[aiouwz]|ok\.|np\.) )+)/gi;

function bindText(text: string): string {
  return text
    .replace(
      SHORT_WORDS,
      (_, before: string, words: string) =>
        before + words.replaceAll(' ', NO_BREAK_SPACE),
    )
    .replaceAll('{{count}} ', `{{count}}${NO_BREAK_SPACE}`);
}

/** Polish typography ends no line with a one-letter word, an abbreviation or a count. */
export function bindShortWords<Texts extends object>(texts: Texts): Texts {
  return JSON.parse(JSON.stringify(texts), (_, value) =>
    typeof value === 'string' ? bindText(value) : value,
  );
}
