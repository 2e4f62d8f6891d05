import { MAX_QUERY_LIMIT } from '../common';
import type { Bounds, Coordinates } from '../geo';
import { getBoundsAround } from './bounds';
import { type CellPrecision, countCells, listCells } from './cellGrid';

/** The limit of a cell query. It also caps a count. */
export const QUERY_LIMIT = MAX_QUERY_LIMIT;

/** About 3.4 km by 6 km at precision 6. */
const MAX_VIEWPORT_AREA_SQUARE_DEGREES = 0.0028;
const MAX_LISTENED_CELL_COUNT = 90;
const MAX_COUNTED_CELL_COUNT = 48;

export interface QueryPlan {
  /** `pins` listens to the documents of `cells`; `counts` only counts them. */
  mode: 'pins' | 'counts';
  cells: string[];
}

function listFinestCells(
  bounds: Bounds,
  precisions: readonly CellPrecision[],
  maxCellCount: number,
): string[] {
  const precision = precisions.find(
    candidate => countCells(bounds, candidate) <= maxCellCount,
  );
  return listCells(bounds, precision ?? 3);
}

export function planViewportQuery(bounds: Bounds): QueryPlan {
  // The area, unlike the cell count, stays the same during a pan.
  const area = (bounds.north - bounds.south) * (bounds.east - bounds.west);
  return area <= MAX_VIEWPORT_AREA_SQUARE_DEGREES
    ? { mode: 'pins', cells: listCells(bounds, 6) }
    : {
        mode: 'counts',
        cells: listFinestCells(bounds, [5, 4], MAX_COUNTED_CELL_COUNT),
      };
}

/** The cells whose documents include everything within `radiusMeters`. */
export function listCellsInRadius(
  center: Coordinates,
  radiusMeters: number,
): string[] {
  const bounds = getBoundsAround(center, 2 * radiusMeters);
  return listFinestCells(bounds, [6, 5, 4], MAX_LISTENED_CELL_COUNT);
}
