import type { LineString } from 'geojson';
import { z } from 'zod';
import type { AddPoint } from '../pointStore';
import { formatStreetName } from './formatStreetName';
import { readOsmFile } from './readOsmFile';
import { sampleStreet } from './sampleStreet';
import {
  numericColumnSchema,
  readCsvRows,
  readFeatures,
  type SourceFiles,
} from './sourceFiles';
import type { SourceSink } from './sourceSink.types';

const addressRowSchema = z.object({
  lat: numericColumnSchema,
  lng: numericColumnSchema,
  street: z.string(),
  housenumber: z.string(),
  locality: z.string().default(''),
});

function readAddressFile(filePath: string, addPoint: AddPoint): Promise<void> {
  return readCsvRows(filePath, addressRowSchema, row => {
    // Registers write "brak" or "-" for a plot without a number.
    if (/\d/.test(row.housenumber)) {
      addPoint({
        lat: row.lat,
        lng: row.lng,
        street: formatStreetName(row.street),
        houseNumber: row.housenumber,
        locality: row.locality,
      });
    }
  });
}

/** Passes every address, street sample and wall of `files` to `sink`. */
export async function readPoints(
  files: SourceFiles,
  sink: SourceSink,
): Promise<void> {
  for (const filePath of files.osm) {
    await readOsmFile(filePath, sink);
  }
  for (const filePath of files.addresses) {
    await readAddressFile(filePath, sink.addPoint);
  }
  const streets = await readFeatures<LineString, { name: string }>(
    files.streets,
  );
  for (const { properties, geometry } of streets) {
    const vertices = geometry.coordinates.map(([lng, lat]) => ({
      lat: lat!,
      lng: lng!,
    }));
    sampleStreet(properties.name, vertices, sink.addPoint);
  }
}
