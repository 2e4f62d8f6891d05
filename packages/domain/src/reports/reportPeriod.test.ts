import {
  getCalendarPeriod,
  reportPeriodSchema,
  splitPeriod,
} from './reportPeriod';

test.each([
  ['month', 0, '2028-02-01', '2028-02-29'],
  ['month', -2, '2027-12-01', '2027-12-31'],
  ['quarter', -1, '2027-10-01', '2027-12-31'],
  ['year', 0, '2028-01-01', '2028-12-31'],
])(
  'the %s at offset %d from February 2028 is %s to %s',
  (unit, offset, from, to) => {
    expect(getCalendarPeriod(unit, new Date(2028, 1, 15), offset)).toEqual({
      from,
      to,
    });
  },
);

test('splits a month into weeks that start on Monday', () => {
  expect(splitPeriod({ from: '2026-12-01', to: '2026-12-31' })).toEqual([
    { from: '2026-12-01', to: '2026-12-06' },
    { from: '2026-12-07', to: '2026-12-13' },
    { from: '2026-12-14', to: '2026-12-20' },
    { from: '2026-12-21', to: '2026-12-27' },
    { from: '2026-12-28', to: '2026-12-31' },
  ]);
});

test.each([
  ['2026-02-02', '2026-02-01', 'period_reversed'],
  ['2020-01-01', '2026-01-01', 'period_too_long'],
])('refuses %s to %s with %s', (from, to, message) => {
  expect(
    reportPeriodSchema.safeParse({ from, to }).error.issues[0].message,
  ).toBe(message);
});
