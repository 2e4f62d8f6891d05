import type { Bounds } from '@kapsel/domain/geo';
import type { Cell } from './gazetteerData.types';

/** About 55 m. */
const ROW_HEIGHT_DEGREES = 0.0005;

export function getRow(lat: number): number {
  return Math.floor(lat / ROW_HEIGHT_DEGREES);
}

/** Binary search for the first index from `start` whose value is at least `min`; else `end`. */
function findLowerBound(
  values: Float32Array,
  start: number,
  end: number,
  min: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (values[middle]! < min) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Visits every point in `bounds`, and some just north and south of it. This
 * reads adjacent memory, which makes it faster than a k-d tree.
 */
export function visitPoints(
  { firstRow, rowStarts, lngs }: Cell,
  { south, west, north, east }: Bounds,
  visit: (index: number) => void,
): void {
  const startRow = Math.max(getRow(south) - firstRow, 0);
  const endRow = Math.min(getRow(north) - firstRow + 1, rowStarts.length - 1);
  for (let row = startRow; row < endRow; row++) {
    const end = rowStarts[row + 1]!;
    let index = findLowerBound(lngs, rowStarts[row]!, end, west);
    for (; index < end && lngs[index]! <= east; index++) {
      visit(index);
    }
  }
}
