import { getEarliestTimeWithin } from './dailyHours';

const DAYTIME = { fromMinute: 8 * 60, toMinute: 20 * 60 };
const OVERNIGHT = { fromMinute: 22 * 60, toMinute: 6 * 60 };

test.each([
  [DAYTIME, '2027-01-12T07:30:45+01:00', '2027-01-12T08:00:00+01:00'],
  [DAYTIME, '2027-01-12T19:59:45+01:00', '2027-01-12T19:59:45+01:00'],
  [DAYTIME, '2027-01-12T20:00:00+01:00', '2027-01-13T08:00:00+01:00'],
  [DAYTIME, '2027-07-12T07:30:00+02:00', '2027-07-12T08:00:00+02:00'],
  [OVERNIGHT, '2027-01-12T00:10:00+01:00', '2027-01-12T00:10:00+01:00'],
  [OVERNIGHT, '2027-01-12T06:00:00+01:00', '2027-01-12T22:00:00+01:00'],
])('the earliest time within %j from %s is %s', (hours, time, expected) => {
  expect(getEarliestTimeWithin(hours, Date.parse(time))).toBe(
    Date.parse(expected),
  );
});
