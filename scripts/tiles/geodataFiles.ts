import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export type SourceFeature = Feature<Geometry, Partial<Record<string, string>>>;

export function readGzipText(directory: string, fileName: string): string {
  return gunzipSync(readFileSync(path.join(directory, fileName))).toString();
}

/** Reads `poland-<subject>.geojson.gz`. */
export function readCountryFile(
  directory: string,
  subject: string,
): SourceFeature[] {
  const collection: FeatureCollection<Geometry, SourceFeature['properties']> =
    JSON.parse(readGzipText(directory, `poland-${subject}.geojson.gz`));
  return collection.features;
}
