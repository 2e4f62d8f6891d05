import type { Language } from '@kapsel/domain/common';
import { en } from '../../src/libs/i18n/locales/en';
import { pl } from '../../src/libs/i18n/locales/pl';

type Paths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key
    : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & string];

/** A text of the locale files, such as `post.note.label`, or a pattern for data. */
export type Text = Paths<typeof en> | RegExp;

const RESOURCES = { en, pl };

/** Matches a name that starts with the text. A placeholder matches any value. */
export function getTextPattern(text: Text, language: Language): RegExp {
  if (text instanceof RegExp) {
    return text;
  }
  const template = text
    .split('.')
    .reduce<unknown>(
      (texts, key) => (texts as Record<string, unknown>)[key],
      RESOURCES[language],
    );
  const source = String(template)
    .split(/{{\w+}}/)
    .map(part => part.replace(/[.*+?^$()|[\]\\]/g, '\\$&'))
    .join('.+')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${source}(?![a-ząćęłńóśźż])`);
}
