import { geohashForLocation } from 'geofire-common';
import type { Bounds } from '../geo';

export type CellPrecision = 3 | 4 | 5 | 6;

/** Encloses Poland. No document lies outside it, so no cell outside it is read. */
const SERVICE_BOUNDS: Bounds = {
  south: 48.9,
  west: 14.07,
  north: 54.9,
  east: 24.2,
};

/** The cells of one precision that intersect an area, as inclusive index ranges. */
function getCellRange(bounds: Bounds, precision: CellPrecision) {
  // A geohash character holds 5 bits, which alternate starting with longitude.
  const cellWidth = 360 / 2 ** Math.ceil((precision * 5) / 2);
  const cellHeight = 180 / 2 ** Math.floor((precision * 5) / 2);
  const south = Math.max(bounds.south, SERVICE_BOUNDS.south);
  const west = Math.max(bounds.west, SERVICE_BOUNDS.west);
  const north = Math.min(bounds.north, SERVICE_BOUNDS.north);
  const east = Math.min(bounds.east, SERVICE_BOUNDS.east);
  const isEmpty = south > north || west > east;
  const firstRow = Math.floor(south / cellHeight);
  const firstColumn = Math.floor(west / cellWidth);
  return {
    cellWidth,
    cellHeight,
    firstRow,
    firstColumn,
    rowCount: isEmpty ? 0 : Math.floor(north / cellHeight) - firstRow + 1,
    columnCount: isEmpty ? 0 : Math.floor(east / cellWidth) - firstColumn + 1,
  };
}

export function countCells(bounds: Bounds, precision: CellPrecision): number {
  const { rowCount, columnCount } = getCellRange(bounds, precision);
  return rowCount * columnCount;
}

/** The geohashes of the cells that intersect `bounds`, sorted. */
export function listCells(bounds: Bounds, precision: CellPrecision): string[] {
  const range = getCellRange(bounds, precision);
  const cells: string[] = [];
  for (let row = 0; row < range.rowCount; row++) {
    for (let column = 0; column < range.columnCount; column++) {
      const lat = (range.firstRow + row + 0.5) * range.cellHeight;
      const lng = (range.firstColumn + column + 0.5) * range.cellWidth;
      cells.push(geohashForLocation([lat, lng], precision));
    }
  }
  return cells.sort();
}
