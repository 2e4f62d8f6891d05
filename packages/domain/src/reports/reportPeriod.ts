import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachQuarterOfInterval } from 'date-fns/eachQuarterOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

export const MAX_REPORT_DAY_COUNT = 731;

/** Calendar days in Poland, written `YYYY-MM-DD`. Both ends are included. */
export interface ReportPeriod {
  from: string;
  to: string;
}

export const CALENDAR_UNITS = ['month', 'quarter', 'year'] as const;

export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export const bucketUnitSchema = z.enum(['day', 'week', 'month', 'quarter']);

export type BucketUnit = z.infer<typeof bucketUnitSchema>;

const MONTH_COUNTS: Record<CalendarUnit, number> = {
  month: 1,
  quarter: 3,
  year: 12,
};

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function countDays({ from, to }: ReportPeriod): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

export const reportPeriodSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(period => countDays(period) >= 1, 'period_reversed')
  .refine(
    period => countDays(period) <= MAX_REPORT_DAY_COUNT,
    'period_too_long',
  );

/** The month, quarter or year that lies `offset` units from the one containing `date`. */
export function getCalendarPeriod(
  unit: CalendarUnit,
  date: Date,
  offset: number,
): ReportPeriod {
  const monthCount = MONTH_COUNTS[unit];
  const unitIndex = Math.floor(date.getMonth() / monthCount) + offset;
  const start = new Date(date.getFullYear(), unitIndex * monthCount, 1);
  return {
    from: formatIsoDate(start),
    to: formatIsoDate(subDays(addMonths(start, monthCount), 1)),
  };
}

/** The unit that gives a chart of `period` at most 13 bars. */
export function getBucketUnit(period: ReportPeriod): BucketUnit {
  const dayCount = countDays(period);
  if (dayCount <= 10) {
    return 'day';
  }
  if (dayCount <= 45) {
    return 'week';
  }
  return dayCount <= 366 ? 'month' : 'quarter';
}

/** Consecutive calendar buckets, with the first and the last cut to `period`. */
export function splitPeriod(period: ReportPeriod): ReportPeriod[] {
  const interval = { start: parseISO(period.from), end: parseISO(period.to) };
  const listStarts = {
    day: () => eachDayOfInterval(interval),
    week: () => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
    month: () => eachMonthOfInterval(interval),
    quarter: () => eachQuarterOfInterval(interval),
  }[getBucketUnit(period)];

  return listStarts().map((start, index, starts) => {
    const nextStart = starts[index + 1];
    return {
      from: index === 0 ? period.from : formatIsoDate(start),
      to: nextStart ? formatIsoDate(subDays(nextStart, 1)) : period.to,
    };
  });
}
