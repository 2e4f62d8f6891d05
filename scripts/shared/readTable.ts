import { type Info, parse } from 'csv-parse/sync';
import { CommandError } from './CommandError';
import { createFields, type SourceRow, toKey } from './sourceRow';

/** The accepted keys of each column that the header must have. */
export type RequiredColumns = Record<string, readonly string[]>;

interface Header {
  lineIndex: number;
  delimiter: string;
  keys: string[];
}

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 30;

function listMissingColumns({ keys }: Header, columns: RequiredColumns) {
  return Object.entries(columns)
    .filter(([, aliases]) => !aliases.some(alias => keys.includes(alias)))
    .map(([name]) => name);
}

/** The header is the first line that names every required column. */
function findHeader(lines: string[], columns: RequiredColumns): Header {
  let missingColumns = Object.keys(columns);
  const firstLines = lines.slice(0, MAX_TITLE_LINE_COUNT + 1);
  for (const [lineIndex, line] of firstLines.entries()) {
    for (const delimiter of DELIMITERS) {
      // A delimiter inside a quoted name does not end the name.
      const names = line.replace(/"[^"]*"/g, toKey).split(delimiter);
      const header = { lineIndex, delimiter, keys: names.map(toKey) };
      const missingHere = listMissingColumns(header, columns);
      if (missingHere.length === 0) {
        return header;
      }
      if (missingHere.length < missingColumns.length) {
        missingColumns = missingHere;
      }
    }
  }
  throw new CommandError(
    `The header must name the columns ${Object.keys(columns).join(', ')}. Missing: ${missingColumns.join(', ')}.`,
  );
}

function assertDistinctColumns({ keys }: Header, columns: RequiredColumns) {
  const repeatedKey = Object.values(columns)
    .flat()
    .find(key => keys.indexOf(key) !== keys.lastIndexOf(key));
  if (repeatedKey) {
    throw new CommandError(`The header has two "${repeatedKey}" columns.`);
  }
}

function findSyntaxError(cells: string[], { keys, delimiter }: Header) {
  const columnCount = keys.findLastIndex(Boolean) + 1;
  if (cells.slice(columnCount).some(cell => cell.trim() !== '')) {
    return `it has more values than the header's ${columnCount} columns. Put quotes around a value that contains "${delimiter}".`;
  }
  const containsRow = (cell: string) =>
    cell.includes('\n') && cell.split(delimiter).length >= columnCount;
  return cells.some(containsRow)
    ? 'a quote is not closed, so its value runs into the following lines.'
    : undefined;
}

/** Reads delimited text. Title lines, empty rows and repeated headers are left out. */
export function readTable(text: string, columns: RequiredColumns): SourceRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines, columns);
  assertDistinctColumns(header, columns);

  // Emptying the lines above the data keeps the parser's line numbers right.
  const body = lines.fill('', 0, header.lineIndex + 1).join('\n');
  const rows: SourceRow[] = [];
  function addRow(cells: string[], { lines: lastLineNumber }: Info): null {
    const isHeader = cells.every(
      (cell, index) => toKey(cell) === (header.keys[index] ?? ''),
    );
    if (!isHeader) {
      const lineBreakCount = cells.join('').split('\n').length - 1;
      rows.push({
        location: `line ${lastLineNumber - lineBreakCount}`,
        fields: createFields(
          header.keys.map((key, index) => [key, cells[index] ?? '']),
        ),
        syntaxError: findSyntaxError(cells, header),
      });
    }
    return null;
  }
  parse(body, {
    delimiter: header.delimiter,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: addRow,
  });
  return rows;
}
