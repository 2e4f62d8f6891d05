import type { Coordinates } from '@kapsel/domain/geo';
import { getRow } from '../../../functions/src/geocoding/data/pointRows';

/** Sorts by row and then from west to east. `unsortedPoints` must not be empty. */
export function sortIntoRows<Point extends Coordinates>(
  unsortedPoints: readonly Point[],
) {
  const points = [...unsortedPoints].sort(
    (first, second) =>
      getRow(first.lat) - getRow(second.lat) || first.lng - second.lng,
  );
  const firstRow = getRow(points[0]!.lat);
  const rowStarts: number[] = [];
  points.forEach(({ lat }, index) => {
    while (firstRow + rowStarts.length <= getRow(lat)) {
      rowStarts.push(index);
    }
  });
  return {
    points,
    firstRow,
    rowStarts: Uint32Array.from([...rowStarts, points.length]),
  };
}
