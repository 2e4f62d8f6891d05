import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import type { AddPoint } from '../pointStore';
import { formatStreetName } from './formatStreetName';

const MAX_SAMPLE_SPACING_METERS = 20;

/** Adds evenly spaced points along a street's centre line. */
export function sampleStreet(
  name: string,
  vertices: readonly Coordinates[],
  addPoint: AddPoint,
): void {
  const street = formatStreetName(name);
  const segments = vertices.slice(1).map((end, index) => {
    const start = vertices[index]!;
    return { start, end, length: getDistanceMeters(start, end) };
  });
  const totalLength = segments.reduce((sum, { length }) => sum + length, 0);
  const spacing =
    totalLength / Math.ceil(totalLength / MAX_SAMPLE_SPACING_METERS);

  // Starting half a step in keeps junctions, which belong to two streets, free.
  let offset = spacing / 2;
  for (const { start, end, length } of segments) {
    for (; offset < length; offset += spacing) {
      const fraction = offset / length;
      addPoint({
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
        street,
        houseNumber: '',
        locality: '',
      });
    }
    offset -= length;
  }
}
