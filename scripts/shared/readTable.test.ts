import { readTable } from './readTable';

const COLUMNS = { name: ['name', 'nazwa'], price: ['price'] };

const readValues = text =>
  readTable(text, COLUMNS).map(row => Object.fromEntries(row.fields));

test.each([
  ['commas', 'name,price\nCola,5\n'],
  ['semicolons and CRLF', 'name;price\r\nCola;5\r\n'],
  ['tabs', 'name\tprice\nCola\t5'],
  ['quotes and spaces', '"Name", "Price"\n"Cola", " 5 "'],
  ['a sep= line', 'sep=;\nname;price\nCola;5'],
  ['title rows', 'Cennik "Lato, 2026;\n;\nname;price\nCola;5'],
  ['empty rows', 'name;price\n\n;\n ; \nCola;5\n;\n'],
  ['a repeated header', 'name,price\nCola,5\nname,price'],
])('reads a table with %s', (_description, text) => {
  expect(readValues(text)).toEqual([{ name: 'Cola', price: '5' }]);
});

test('keeps an empty cell between tabs in its column', () => {
  expect(readValues('name\tnote\tprice\nCola\t\t5')).toEqual([
    { name: 'Cola', note: '', price: '5' },
  ]);
});

test('locates a row by its first line in the file', () => {
  const rows = readTable(
    'Title\r\nname,price\r\n\r\n"Cola\r\nZero",5\r\nTea,3',
    COLUMNS,
  );

  expect(rows.map(row => row.location)).toEqual(['line 4', 'line 6']);
});

test('marks a row that an unquoted decimal comma has shifted', () => {
  const [row] = readTable('name,price\nCola,0,50', COLUMNS);

  expect(row.syntaxError).toContain('more values');
});

test('marks a row whose open quote takes in the next row', () => {
  const [row] = readTable('name,price\n"Cola,5\n"Tea",3', COLUMNS);

  expect(row.syntaxError).toContain('quote');
});

test('names the missing column', () => {
  expect(() => readTable('nazwa;cost\nCola;5', COLUMNS)).toThrow(
    'Missing: price.',
  );
});

test('refuses two columns of one name', () => {
  expect(() => readTable('name,price,Price\nCola,5,6', COLUMNS)).toThrow(
    'two "price" columns',
  );
});
