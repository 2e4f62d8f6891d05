import { getNextReminderTime } from './weeklyReminder';

const wednesdayNoon = new Date(2027, 0, 13, 12).getTime();

test.each([
  ['a later weekday', 'sunday', 9, new Date(2027, 0, 17, 9)],
  ['an earlier weekday', 'monday', 9, new Date(2027, 0, 18, 9)],
  ['a later hour today', 'wednesday', 13, new Date(2027, 0, 13, 13)],
  ['the current minute', 'wednesday', 12, new Date(2027, 0, 20, 12)],
] as const)(
  'the next reminder for %s is in the future',
  (_name, weekday, hour, expected) => {
    expect(
      getNextReminderTime({ weekday, minuteOfDay: hour * 60 }, wednesdayNoon),
    ).toBe(expected.getTime());
  },
);
