import { parse } from 'csv-parse';
import type { FeatureCollection, Geometry } from 'geojson';
import { createReadStream, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { CommandError } from '../../shared/CommandError';

const FILE_SUFFIXES = {
  osm: '.osm.pbf',
  addresses: 'address-points.csv.gz',
  streets: 'streets.geojson.gz',
  localities: 'localities.csv.gz',
  gminas: 'gminas.geojson.gz',
  border: 'country.geojson.gz',
} as const;

export type SourceFiles = Record<keyof typeof FILE_SUFFIXES, string[]>;

export const NO_SOURCE_FILES = groupByKind([]);

function groupByKind(filePaths: string[]): SourceFiles {
  const filterBySuffix = (suffix: string) =>
    filePaths.filter(filePath => filePath.endsWith(suffix));
  return {
    osm: filterBySuffix(FILE_SUFFIXES.osm),
    addresses: filterBySuffix(FILE_SUFFIXES.addresses),
    streets: filterBySuffix(FILE_SUFFIXES.streets),
    localities: filterBySuffix(FILE_SUFFIXES.localities),
    gminas: filterBySuffix(FILE_SUFFIXES.gminas),
    border: filterBySuffix(FILE_SUFFIXES.border),
  };
}

export function findSourceFiles(directory: string): SourceFiles {
  const fileNames = readdirSync(directory).sort();
  const files = groupByKind(fileNames.map(name => path.join(directory, name)));
  if (Object.values(files).flat().length === 0) {
    const suffixes = Object.values(FILE_SUFFIXES).join(', ');
    throw new CommandError(
      `${directory} has no file whose name ends in: ${suffixes}`,
    );
  }
  return files;
}

/** Runs `read`, and names `filePath` in any error. */
export async function readSourceFile<Result>(
  filePath: string,
  read: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new CommandError(`Cannot read ${filePath}: ${reason}`, {
      cause: error,
    });
  }
}

export const numericColumnSchema = z
  .string()
  .min(1)
  .transform(Number)
  .pipe(z.number());

export function readCsvRows<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
  onRow: (row: Row) => void,
): Promise<void> {
  async function consumeRows(rows: AsyncIterable<unknown>) {
    let rowNumber = 0;
    for await (const row of rows) {
      rowNumber += 1;
      const result = rowSchema.safeParse(row);
      if (!result.success) {
        throw new CommandError(
          `row ${rowNumber}: ${z.prettifyError(result.error)}`,
        );
      }
      onRow(result.data);
    }
  }
  return readSourceFile(filePath, () =>
    pipeline(
      createReadStream(filePath),
      createGunzip(),
      parse({ columns: true, bom: true, trim: true }),
      consumeRows,
    ),
  );
}

export async function readFeatures<Shape extends Geometry, Properties>(
  filePaths: string[],
) {
  const collections: FeatureCollection<Shape, Properties>[] = await Promise.all(
    filePaths.map(filePath =>
      readSourceFile(filePath, () =>
        JSON.parse(gunzipSync(readFileSync(filePath)).toString()),
      ),
    ),
  );
  return collections.flatMap(collection => collection.features);
}
