import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { createI18n } from '../i18n/createI18n';
import {
  formatAge,
  formatDayTime,
  formatDeadline,
  formatDuration,
  formatMonth,
} from './formatTime.utils';

const POLISH = { language: 'pl', t: createI18n('pl').t };
const ENGLISH = { language: 'en', t: createI18n('en').t };

// Date-times without an offset are parsed in the local time zone.
const NOW = Date.parse('2027-01-10T23:30');

test.each([
  ['2027-01-10T23:45', 'do 23:45'],
  ['2027-01-11T00:15', 'do jutra, 0:15'],
  ['2027-01-12T18:00', 'do 12 stycznia, 18:00'],
])('formatDeadline(%s) is "%s"', (dateTime, expectedText) => {
  expect(formatDeadline(Date.parse(dateTime), NOW, POLISH)).toBe(expectedText);
});

test('English times use the 24-hour clock', () => {
  expect(formatDeadline(Date.parse('2027-01-11T18:00'), NOW, ENGLISH)).toBe(
    'until tomorrow, 18:00',
  );
});

test.each([
  ['2027-01-10T09:29', 'dziś, 9:29'],
  ['2027-01-09T20:05', 'wczoraj, 20:05'],
  ['2027-01-07T12:00', '7 stycznia, 12:00'],
  ['2026-12-31T12:00', '31 grudnia 2026, 12:00'],
])('formatDayTime(%s) is "%s"', (dateTime, expectedText) => {
  expect(formatDayTime(Date.parse(dateTime), NOW, POLISH)).toBe(expectedText);
});

test('formatMonth uses the capitalised nominative in Polish', () => {
  expect(formatMonth(Date.parse('2026-12-15T12:00'), 'pl')).toBe(
    'Grudzień 2026',
  );
});

test.each([
  [-MINUTE_MS, '0\u00A0min'],
  [1, '1\u00A0min'],
  [159 * MINUTE_MS, '2\u00A0h 39\u00A0min'],
  [3 * HOUR_MS - 1, '3\u00A0h'],
])('formatDuration(%d) is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-MINUTE_MS, 'przed chwilą'],
  [12.9 * MINUTE_MS, '12\u00A0min temu'],
  [7.5 * HOUR_MS, '7\u00A0h temu'],
  [25 * HOUR_MS, '1\u00A0dzień temu'],
  [49 * HOUR_MS, '2\u00A0dni temu'],
])('an age of %d ms is "%s"', (ageMs, expectedText) => {
  expect(formatAge(NOW - ageMs, NOW, POLISH)).toBe(expectedText);
});
