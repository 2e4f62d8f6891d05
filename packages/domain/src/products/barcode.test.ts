import { barcodeSchema, newBarcodeSchema, normalizeBarcode } from './barcode';

const KEYS = [
  ['an EAN-13', '5900552012344', '5900552012344'],
  ['an EAN-8', '20858049', '20858049'],
  ['a UPC-A read by Android', '050000463916', '0050000463916'],
  ['a UPC-A read by iOS', '0050000463916', '0050000463916'],
  ['a UPC-A that lost its leading zero', '50000463916', '0050000463916'],
  ['a UPC-E', '04963406', '0049000006346'],
  ['an EAN-13 padded to 14 digits', '05900552012344', '5900552012344'],
  ['an EAN-8 padded to 13 digits', '0000020858049', '20858049'],
  ['a GTIN-14', '15900552012341', '15900552012341'],
];

test.each(KEYS)('normalises %s', (_, digits, expectedKey) => {
  expect(normalizeBarcode(digits)).toBe(expectedKey);
});

test.each(KEYS)('leaves the key of %s unchanged', (_name, _digits, key) => {
  expect(normalizeBarcode(key)).toBe(key);
});

test('ignores spaces and hyphens', () => {
  expect(barcodeSchema.parse(' 5 900552-012344 ')).toBe('5900552012344');
});

test.each(['', '1234567', '123456789012345', '59005520123ab', '5,90055E+12'])(
  'rejects "%s"',
  text => {
    expect(barcodeSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'invalid_barcode' },
    ]);
  },
);

test('accepts a wrong check digit for a lookup', () => {
  expect(barcodeSchema.parse('5900552012345')).toBe('5900552012345');
});

test('requires the check digit of a new barcode', () => {
  expect(newBarcodeSchema.parse('3564700010846')).toBe('3564700010846');
  expect(
    newBarcodeSchema.safeParse('3564700010546').error?.issues,
  ).toMatchObject([{ message: 'invalid_check_digit' }]);
});
