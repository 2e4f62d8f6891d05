import type { Language } from '@kapsel/domain/common';

const CURRENCY_SYMBOLS: Record<Language, string> = { pl: 'zł', en: 'PLN' };

// Constructing an Intl.NumberFormat is slow on Hermes, so they are reused.
function createNumberFormats(options: Intl.NumberFormatOptions) {
  return {
    pl: new Intl.NumberFormat('pl-PL', options),
    en: new Intl.NumberFormat('en-GB', options),
  };
}

const DECIMAL_FORMATS = createNumberFormats({ maximumFractionDigits: 2 });
const MONEY_FORMATS = createNumberFormats({
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Joins with a no-break space, so that a line never starts with `unit`. */
export function appendUnit(value: string | number, unit: string): string {
  return `${value}\u00A0${unit}`;
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function formatNumber(value: number, language: Language): string {
  return DECIMAL_FORMATS[language].format(value);
}

export function formatMoney(amount: number, language: Language): string {
  const digits = MONEY_FORMATS[language].format(amount);
  return appendUnit(digits, CURRENCY_SYMBOLS[language]);
}

/** Omits the fraction of a whole amount. */
export function formatCompactMoney(amount: number, language: Language): string {
  return Number.isInteger(amount)
    ? appendUnit(formatNumber(amount, language), CURRENCY_SYMBOLS[language])
    : formatMoney(amount, language);
}

export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = roundToMultiple(meters, 10);
  if (roundedMeters < 1000) {
    return appendUnit(roundedMeters, 'm');
  }
  const stepMeters = meters < 10_000 ? 100 : 1000;
  const kilometers = roundToMultiple(meters, stepMeters) / 1000;
  return appendUnit(formatNumber(kilometers, language), 'km');
}

export function formatWeight(grams: number, language: Language): string {
  if (grams < 1000) {
    return appendUnit(formatNumber(grams, language), 'g');
  }
  const kilograms = roundToMultiple(grams, 100) / 1000;
  return appendUnit(formatNumber(kilograms, language), 'kg');
}

export function formatVolume(milliliters: number, language: Language): string {
  return appendUnit(formatNumber(milliliters / 1000, language), 'l');
}
