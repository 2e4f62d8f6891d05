import {
  formatCompactMoney,
  formatDistance,
  formatMoney,
  formatVolume,
  formatWeight,
} from './formatNumber.utils';

test.each([
  [9, 'pl', '9,00\u00A0zł'],
  [9, 'en', '9.00\u00A0PLN'],
  [12345.5, 'pl', '12\u00A0345,50\u00A0zł'],
  [12345.5, 'en', '12,345.50\u00A0PLN'],
])('formatMoney(%d, %s) is %s', (amount, language, expectedText) => {
  expect(formatMoney(amount, language)).toBe(expectedText);
});

test.each([
  [9, '9\u00A0zł'],
  [14.5, '14,50\u00A0zł'],
])('formatCompactMoney(%d) is %s', (amount, expectedText) => {
  expect(formatCompactMoney(amount, 'pl')).toBe(expectedText);
});

test.each([
  [347, '350\u00A0m'],
  [996, '1\u00A0km'],
  [1440, '1,4\u00A0km'],
  [25_400, '25\u00A0km'],
])('formatDistance(%d) is %s', (meters, expectedText) => {
  expect(formatDistance(meters, 'pl')).toBe(expectedText);
});

test.each([
  [45, '45\u00A0g'],
  [58_700, '58,7\u00A0kg'],
])('formatWeight(%d) is %s', (grams, expectedText) => {
  expect(formatWeight(grams, 'pl')).toBe(expectedText);
});

test('formatVolume converts millilitres to litres', () => {
  expect(formatVolume(330, 'pl')).toBe('0,33\u00A0l');
});
