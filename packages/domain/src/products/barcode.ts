import { isValid, upcE } from 'gtin';
import { z } from 'zod';

export const BARCODE_MAX_LENGTH = 14;

const BARCODE_PATTERN = /^\d{8,14}$/;

/** EAN-8 has the same length, but no retail EAN-8 starts with 0. */
function isUpcE(digits: string): boolean {
  return /^0\d{7}$/.test(digits) && isValid(upcE.expand(digits));
}

/**
 * The registry key of 8 to 14 `digits`: 8 digits for EAN-8, 13 for EAN-13,
 * UPC-A and UPC-E, and 14 only for a GTIN-14 that is not a padded shorter code.
 */
export function normalizeBarcode(digits: string): string {
  const gtin = isUpcE(digits) ? upcE.expand(digits) : digits;
  const gtin14 = gtin.padStart(BARCODE_MAX_LENGTH, '0');
  const isEan8 = /^0{6}[1-9]/.test(gtin14);
  return isEan8 ? gtin14.slice(6) : gtin14.replace(/^0/, '');
}

/** `barcode` is a registry key. */
export function hasValidCheckDigit(barcode: string): boolean {
  return isValid(barcode);
}

/**
 * Parses a barcode, with any spaces and hyphens, into its registry key. The
 * check digit is not verified, because the registry may hold a misprinted code.
 */
export const barcodeSchema = z
  .string()
  .max(64, { error: 'invalid_barcode', abort: true })
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(BARCODE_PATTERN, 'invalid_barcode'))
  .transform(normalizeBarcode);

/** A barcode that is new to the registry, where a typing mistake is likely. */
export const newBarcodeSchema = barcodeSchema.pipe(
  z.string().refine(hasValidCheckDigit, 'invalid_check_digit'),
);
