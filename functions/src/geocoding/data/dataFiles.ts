import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { AreasData, CellData, SearchData } from './gazetteerData.types';

export interface Manifest {
  cellIds: number[];
  localityCount: number;
  streetCount: number;
  addressCount: number;
  streetSampleCount: number;
}

interface DataFiles {
  manifest: Manifest;
  areas: AreasData;
  search: SearchData;
  [name: `cell-${number}`]: CellData;
}

function getDataFilePath(directory: string, name: keyof DataFiles): string {
  return path.join(directory, `${name}.bin`);
}

// V8's format stores typed arrays as raw bytes, so reading parses almost
// nothing. Newer versions of Node read what older ones wrote.
export function readDataFile<Name extends keyof DataFiles>(
  directory: string,
  name: Name,
): DataFiles[Name] {
  return deserialize(readFileSync(getDataFilePath(directory, name)));
}

export function writeDataFile<Name extends keyof DataFiles>(
  directory: string,
  name: Name,
  data: DataFiles[Name],
): void {
  writeFileSync(getDataFilePath(directory, name), serialize(data));
}

export function readManifest(directory: string): Manifest {
  if (!existsSync(getDataFilePath(directory, 'manifest'))) {
    const message = `No gazetteer in ${directory}. Run "npm run geodata:build".`;
    throw Object.assign(new Error(message), { code: 'ENOENT' });
  }
  return readDataFile(directory, 'manifest');
}
