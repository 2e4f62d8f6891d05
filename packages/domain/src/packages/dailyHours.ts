import { z } from 'zod';
import { MINUTE_MS, SERVICE_TIME_ZONE } from '../common';

const MINUTES_PER_DAY = 24 * 60;

const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - 1);

/** Daily hours in Polish time. The range wraps past midnight when from > to. */
export const pickupHoursSchema = z
  .object({ fromMinute: minuteOfDaySchema, toMinute: minuteOfDaySchema })
  .refine(hours => hours.fromMinute !== hours.toMinute, 'invalid');

export type PickupHours = z.infer<typeof pickupHoursSchema>;

// TZDate depends on `timeZoneName: 'longOffset'`, which Hermes does not guarantee.
const POLISH_CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: SERVICE_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function getMinuteOfDay(time: number): number {
  const [hour, minute] = POLISH_CLOCK_FORMAT.format(time).split(':');
  return Number(hour) * 60 + Number(minute);
}

export function isWithinHours(
  { fromMinute, toMinute }: PickupHours,
  time: number,
): boolean {
  const minute = getMinuteOfDay(time);
  return fromMinute < toMinute
    ? minute >= fromMinute && minute < toMinute
    : minute >= fromMinute || minute < toMinute;
}

/** The first time within `hours` from `time` on. It ignores a change of the clocks in between. */
export function getEarliestTimeWithin(
  hours: PickupHours,
  time: number,
): number {
  if (isWithinHours(hours, time)) {
    return time;
  }
  const minuteCount =
    (hours.fromMinute - getMinuteOfDay(time) + MINUTES_PER_DAY) %
    MINUTES_PER_DAY;
  return (Math.floor(time / MINUTE_MS) + minuteCount) * MINUTE_MS;
}
