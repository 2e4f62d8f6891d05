import { barcodeSchema, hasValidCheckDigit } from '@kapsel/domain/products';
import { RowError } from '../shared/sourceRow';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
/** What remains when 5,90055E+12 is formatted as a number again. */
const ROUNDED_NUMBER = /^[1-9]\d{4,6}0{7}$/;
const UPC_E_LENGTH = 8;

/** Removes what spreadsheets add: `'590…`, `="590…"` and `590…,00`. */
function removeCellFormatting(text: string): string {
  return text.replace(/^['=]?"?|"$/g, '').replace(/[.,]0{1,2}$/, '');
}

/** Returns the registry key, which restores the leading zeros that a number cell drops. */
export function parseBarcode(
  text: string,
  allowsInvalidCheckDigit: boolean,
): string {
  if (SCIENTIFIC_NOTATION.test(text) || ROUNDED_NUMBER.test(text)) {
    throw new RowError(
      `barcode "${text}" was rounded by a spreadsheet. Format the column as Text, enter the barcodes again and save.`,
    );
  }
  const digits = removeCellFormatting(text);
  const hasLostZero = /^\d{7}$/.test(digits);
  const { data: barcode } = barcodeSchema.safeParse(
    hasLostZero ? digits.padStart(UPC_E_LENGTH, '0') : digits,
  );
  if (!barcode) {
    throw new RowError(`barcode "${text}" must have 8 to 14 digits.`);
  }
  if (!allowsInvalidCheckDigit && !hasValidCheckDigit(barcode)) {
    throw new RowError(
      `barcode "${text}" has a wrong check digit. Correct it, or pass --allow-invalid-check-digit if it is printed that way.`,
    );
  }
  return barcode;
}
