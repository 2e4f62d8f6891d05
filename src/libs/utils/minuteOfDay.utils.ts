import { set } from 'date-fns/set';

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** The start of `minuteOfDay` on the day of `time`, in the phone's time zone. */
export function setMinuteOfDay(time: number | Date, minuteOfDay: number): Date {
  return set(time, {
    hours: Math.floor(minuteOfDay / 60),
    minutes: minuteOfDay % 60,
    seconds: 0,
    milliseconds: 0,
  });
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${Math.floor(minuteOfDay / 60)}:${minutes}`;
}
