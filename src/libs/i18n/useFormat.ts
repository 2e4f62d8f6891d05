import type { Language } from '@kapsel/domain/common';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatCompactMoney,
  formatDistance,
  formatMoney,
  formatNumber,
  formatVolume,
  formatWeight,
} from '../utils/formatNumber.utils';
import {
  formatAge,
  formatDate,
  formatDayMonth,
  formatDayTime,
  formatDeadline,
  formatDuration,
  formatMonth,
  formatRelativeDay,
  formatTime,
} from '../utils/formatTime.utils';
import { useLanguage } from './useLanguage';

function createFormat(language: Language, t: TFunction) {
  const locale = { language, t };
  return {
    number: (value: number) => formatNumber(value, language),
    money: (amount: number) => formatMoney(amount, language),
    compactMoney: (amount: number) => formatCompactMoney(amount, language),
    distance: (meters: number) => formatDistance(meters, language),
    weight: (grams: number) => formatWeight(grams, language),
    volume: (milliliters: number) => formatVolume(milliliters, language),
    time: formatTime,
    duration: formatDuration,
    date: (time: number) => formatDate(time, language),
    dayMonth: (time: number) => formatDayMonth(time, language),
    month: (time: number) => formatMonth(time, language),
    relativeDay: (time: number, now: number) =>
      formatRelativeDay(time, now, locale),
    dayTime: (time: number, now: number) => formatDayTime(time, now, locale),
    deadline: (time: number, now: number) => formatDeadline(time, now, locale),
    age: (time: number, now: number) => formatAge(time, now, locale),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** The formatters, bound to the current language. */
export function useFormat(): Format {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormat(language, t), [language, t]);
}
