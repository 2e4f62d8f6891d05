import { addWeeks } from 'date-fns/addWeeks';
import { setISODay } from 'date-fns/setISODay';
import { z } from 'zod';
import { setMinuteOfDay } from '../../libs/utils/minuteOfDay.utils';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export const weeklyReminderSchema = z.object({
  weekday: z.enum(WEEKDAYS),
  minuteOfDay: z.number().int(),
});

export type WeeklyReminder = z.infer<typeof weeklyReminderSchema>;

/** The first occurrence after `now`, in the phone's time zone. */
export function getNextReminderTime(
  { weekday, minuteOfDay }: WeeklyReminder,
  now: number,
): number {
  const day = setISODay(now, WEEKDAYS.indexOf(weekday) + 1);
  const timeThisWeek = setMinuteOfDay(day, minuteOfDay);
  return (
    timeThisWeek.getTime() > now ? timeThisWeek : addWeeks(timeThisWeek, 1)
  ).getTime();
}
