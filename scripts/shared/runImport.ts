import { promisify } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { CommandError } from './CommandError';
import { connectFirestore } from './connectFirestore';
import { readTextFile } from './readTextFile';
import type { Rejection } from './sourceRow';
import type { ReportProgress } from './writeInBatches';

const PARTIAL_IMPORT_EXIT_CODE = 2;

/** The `parseArgs` options that every import takes. */
export const IMPORT_OPTIONS = {
  project: { type: 'string' },
  'dry-run': { type: 'boolean', default: false },
  encoding: { type: 'string', default: 'utf-8' },
} as const;

interface ImportArguments {
  positionals: string[];
  values: { project?: string; 'dry-run': boolean; encoding: string };
}

export interface ParsedFile<Item> {
  items: Item[];
  rejections: Rejection[];
  /** Counts of the rows that are valid and left out, by reason. */
  skippedCounts: Record<string, number>;
}

interface Importer<Item> {
  usage: string;
  parse(text: string): ParsedFile<Item>;
  /** Returns counts by outcome. */
  save(
    firestore: Firestore,
    items: Item[],
    reportProgress: ReportProgress,
  ): Promise<Record<string, number>>;
}

function printParseReport<Item>(file: ParsedFile<Item>): void {
  for (const { location, cause } of file.rejections) {
    console.error(`Rejected ${location}: ${cause}`);
  }
  for (const [reason, count] of Object.entries(file.skippedCounts)) {
    if (count > 0) {
      console.error(`Skipped ${count}: ${reason}`);
    }
  }
  console.error(
    `Valid: ${file.items.length}, rejected: ${file.rejections.length}.`,
  );
}

/** Waits for the write, because exiting discards what a pipe has not taken yet. */
function printJsonLines(items: unknown[]): Promise<void> {
  const write = promisify<string>(process.stdout.write.bind(process.stdout));
  return write(items.map(item => `${JSON.stringify(item)}\n`).join(''));
}

/** Imports the valid rows of a file, and returns the exit code. */
export async function runImport<Item>(
  { positionals, values }: ImportArguments,
  importer: Importer<Item>,
): Promise<number> {
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new CommandError(importer.usage);
  }
  const firestore = values['dry-run']
    ? null
    : await connectFirestore(values.project);

  const file = importer.parse(await readTextFile(filePath, values.encoding));
  printParseReport(file);
  if (file.items.length === 0) {
    throw new CommandError(`${filePath} has nothing to import.`);
  }

  if (firestore) {
    const counts = await importer.save(
      firestore,
      file.items,
      (doneCount, totalCount) =>
        console.error(`Saved ${doneCount} of ${totalCount}`),
    );
    const summary = Object.entries(counts).map(entry => entry.join(': '));
    console.log(summary.join(', '));
  } else {
    await printJsonLines(file.items);
  }
  return file.rejections.length > 0 ? PARTIAL_IMPORT_EXIT_CODE : 0;
}
