import { parseProductFile } from './parseProductFile';

const WATER = {
  barcode: '5900552012344',
  name: 'Woda Źródlana',
  material: 'plastic',
  volumeMl: 1500,
  deposit: 0.5,
};

function parseProducts(overrides, allowsInvalidCheckDigit = false) {
  const rows = overrides.map(fields =>
    Object.values({ ...WATER, ...fields }).join(';'),
  );
  const text = [Object.keys(WATER).join(';'), ...rows].join('\n');
  return parseProductFile(text, { allowsInvalidCheckDigit });
}

test('reads Polish column names in any order', () => {
  const text =
    'Kaucja (zł);Nazwa;Kod kreskowy;Pojemność [ml];Materiał\n0,50;Woda Źródlana;5900552012344;1 500;PET';

  expect(
    parseProductFile(text, { allowsInvalidCheckDigit: false }).items,
  ).toEqual([WATER]);
});

test.each([
  ['barcode', '5 900552 012344', '5900552012344'],
  ['barcode', '="5900552012344"', '5900552012344'],
  ['barcode', '5900552012344,00', '5900552012344'],
  ['barcode', '50000463916', '0050000463916'],
  ['barcode', '4963406', '0049000006346'],
  ['volumeMl', '1,5 l', 1500],
  ['volumeMl', '1.500', 1500],
  ['volumeMl', '500,0', 500],
  ['deposit', '0,50 zł', 0.5],
  ['deposit', '50 gr', 0.5],
  ['deposit', 'TAK', 0.5],
  ['deposit', 'nie', 0],
])('reads the %s %s', (column, text, expected) => {
  expect(parseProducts([{ [column]: text }]).items).toEqual([
    { ...WATER, [column]: expected },
  ]);
});

test('takes glass with a deposit for reusable', () => {
  const { items } = parseProducts([{ material: 'Szkło', deposit: '1,00' }]);

  expect(items[0].material).toBe('glass_reusable');
});

test.each([
  [{ barcode: '5,9E+12' }, 'Format the column as Text'],
  [{ barcode: '5900550000000' }, 'Format the column as Text'],
  [{ barcode: '5900552012345' }, 'wrong check digit'],
  [{ barcode: 'abc' }, '8 to 14 digits'],
  [{ name: 'x'.repeat(121) }, 'name must have 2 to 120'],
  [{ material: 'wood' }, 'material "wood"'],
  [{ material: 'glass', deposit: 0 }, 'ambiguous'],
  [{ volumeMl: '1,5' }, 'volumeMl "1,5"'],
  [{ volumeMl: 3001 }, '3000 ml limit'],
  [{ material: 'can', volumeMl: 1001 }, '1000 ml limit'],
  [{ material: 'glass_reusable', volumeMl: 1501, deposit: 1 }, '1500 ml limit'],
  [{ deposit: '' }, 'deposit is empty'],
  [{ deposit: 1 }, 'must be 0 or 0.5 for plastic'],
  [{ material: 'other', deposit: 'tak' }, 'must be 0 for other'],
])('rejects %j', (fields, cause) => {
  expect(parseProducts([fields])).toMatchObject({
    items: [],
    rejections: [{ location: 'line 2', cause: expect.stringContaining(cause) }],
  });
});

test('accepts a container above the limit that has no deposit', () => {
  expect(parseProducts([{ volumeMl: 5000, deposit: 0 }]).items).toHaveLength(1);
});

test('accepts a misprinted barcode on request', () => {
  expect(
    parseProducts([{ barcode: '5900552012345' }], true).items,
  ).toHaveLength(1);
});

test('imports a repeated row once', () => {
  expect(parseProducts([{}, {}])).toMatchObject({
    items: [WATER],
    rejections: [],
  });
});

test('rejects both rows that disagree about a barcode', () => {
  const { items, rejections } = parseProducts([{}, { deposit: 0 }]);

  expect(items).toEqual([]);
  expect(rejections.map(rejection => rejection.location)).toEqual([
    'line 2',
    'line 3',
  ]);
});
