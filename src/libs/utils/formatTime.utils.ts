import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Language,
} from '@kapsel/domain/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import type { TFunction } from 'i18next';
import { appendUnit } from './formatNumber.utils';
import { capitalizeText } from './text.utils';

const DATE_LOCALES = { pl, en: enGB };

interface TextLocale {
  language: Language;
  t: TFunction;
}

/** 24-hour time in the phone's time zone. */
export function formatTime(time: number): string {
  return format(time, 'H:mm');
}

export function formatDate(time: number, language: Language): string {
  return format(time, 'd MMMM yyyy', { locale: DATE_LOCALES[language] });
}

export function formatDayMonth(time: number, language: Language): string {
  return format(time, 'd MMMM', { locale: DATE_LOCALES[language] });
}

export function formatMonth(time: number, language: Language): string {
  const month = format(time, 'LLLL yyyy', { locale: DATE_LOCALES[language] });
  return capitalizeText(month);
}

export function formatRelativeDay(
  time: number,
  now: number,
  { language, t }: TextLocale,
): string {
  switch (differenceInCalendarDays(time, now)) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return isSameYear(time, now)
        ? formatDayMonth(time, language)
        : formatDate(time, language);
  }
}

export function formatDayTime(
  time: number,
  now: number,
  locale: TextLocale,
): string {
  return `${formatRelativeDay(time, now, locale)}, ${formatTime(time)}`;
}

export function formatDeadline(
  time: number,
  now: number,
  { language, t }: TextLocale,
): string {
  const timeOfDay = formatTime(time);
  switch (differenceInCalendarDays(time, now)) {
    case 0:
      return t('time.until', { time: timeOfDay });
    case 1:
      return t('time.untilTomorrow', { time: timeOfDay });
    default:
      return t('time.until', {
        time: `${formatDayMonth(time, language)}, ${timeOfDay}`,
      });
  }
}

/** Rounds up, so that a running countdown never shows 0 min. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(Math.ceil(durationMs / MINUTE_MS), 0);
  const hours = appendUnit(Math.floor(totalMinutes / 60), 'h');
  const minutes = appendUnit(totalMinutes % 60, 'min');
  if (totalMinutes < 60) {
    return minutes;
  }
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

export function formatAge(
  time: number,
  now: number,
  { t }: TextLocale,
): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) {
    return t('time.justNow');
  }
  if (ageMs >= DAY_MS) {
    return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }
  const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return t('time.ago', { duration: formatDuration(ageMs - (ageMs % unitMs)) });
}
