import { en } from './en';
import { pl } from './pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const PLURAL_FORMS = {
  en: ['one', 'other'],
  pl: ['one', 'few', 'many', 'other'],
};

function flattenTexts(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenTexts(child, [...path, key]),
      );
}

/** Maps each key, without its plural suffix, to its placeholder names. */
function getPlaceholdersByKey(texts) {
  const placeholdersByKey = {};
  for (const [key, text] of flattenTexts(texts)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    // A plural form may spell its number out or omit it.
    const names = [...text.matchAll(/{{\s*(\w+)/g)]
      .map(match => match[1])
      .filter(name => key === baseKey || name !== 'count');
    placeholdersByKey[baseKey] = new Set([
      ...(placeholdersByKey[baseKey] ?? []),
      ...names,
    ]);
  }
  return placeholdersByKey;
}

test.each(Object.keys({ ...en, ...pl }))(
  'namespace %s has the same keys and placeholders in both languages',
  namespace => {
    expect(getPlaceholdersByKey(pl[namespace])).toEqual(
      getPlaceholdersByKey(en[namespace]),
    );
  },
);

test.each(Object.entries({ en, pl }))(
  'every plural in %s has all forms of the language',
  (language, texts) => {
    const keys = flattenTexts(texts).map(([key]) => key);
    const expectedKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        PLURAL_FORMS[language].map(form =>
          key.replace(PLURAL_SUFFIX, `_${form}`),
        ),
      );

    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  },
);
