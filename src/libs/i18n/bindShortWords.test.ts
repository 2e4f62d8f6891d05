import { bindShortWords } from './bindShortWords';

test.each([
  ['Sprawdź adres i spróbuj', 'Sprawdź adres i\u00a0spróbuj'],
  ['W automacie', 'W\u00a0automacie'],
  ['Tu i w sklepie', 'Tu i\u00a0w\u00a0sklepie'],
  ['{{count}} opakowań', '{{count}}\u00a0opakowań'],
  ['Torba do zwrotu', 'Torba do zwrotu'],
])('binds the short words of "%s"', (text, expectedText) => {
  expect(bindShortWords({ group: { text } }).group.text).toBe(expectedText);
});
