import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Deserializer, Serializer } from 'node:v8';
import type { AreasData, Cell, SearchData } from './gazetteerData.types';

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
  [name: `cell-${number}`]: Cell;
}

function getDataFilePath(directory: string, name: keyof DataFiles): string {
  return path.join(directory, `${name}.bin`);
}

export function getDataFileSize(
  directory: string,
  name: keyof DataFiles,
): number {
  return statSync(getDataFilePath(directory, name)).size;
}

// V8's format stores typed arrays as raw bytes, so reading parses almost
// nothing. Newer versions of Node read what older ones wrote. The
// `deserialize` shorthand would keep the whole file in memory beside its copies.
export function readDataFile<Name extends keyof DataFiles>(
  directory: string,
  name: Name,
): DataFiles[Name] {
  const deserializer = new Deserializer(
    readFileSync(getDataFilePath(directory, name)),
  );
  deserializer.readHeader();
  return deserializer.readValue();
}

export function writeDataFile<Name extends keyof DataFiles>(
  directory: string,
  name: Name,
  data: DataFiles[Name],
): void {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(data);
  writeFileSync(getDataFilePath(directory, name), serializer.releaseBuffer());
}

export function readManifest(directory: string): Manifest {
  if (!existsSync(getDataFilePath(directory, 'manifest'))) {
    const message = `No gazetteer in ${directory}. Run "npm run geodata:build".`;
    throw Object.assign(new Error(message), { code: 'ENOENT' });
  }
  return readDataFile(directory, 'manifest');
}
