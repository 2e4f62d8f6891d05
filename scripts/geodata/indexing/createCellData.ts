import type { Cell } from '../../../functions/src/geocoding/data/gazetteerData.types';
import type { SourcePoint } from '../pointStore';
import { TextPool } from '../textPool';
import type { Wall } from '../wall';
import { createWallTiles } from './createWallTiles';
import { findDenseSquares } from './findDenseSquares';
import { sortIntoRows } from './sortIntoRows';

const MAX_TEXT_COUNT = 2 ** 16;

export function createCellData(
  cellPoints: readonly SourcePoint[],
  walls: Iterable<Wall>,
): Cell {
  const { points, firstRow, rowStarts } = sortIntoRows(cellPoints);
  const denseSquareIds = findDenseSquares(points);
  const pool = new TextPool();
  const data = {
    firstRow,
    rowStarts,
    lngs: Float32Array.from(points, point => point.lng),
    lats: Float32Array.from(points, point => point.lat),
    streetIds: Uint16Array.from(points, point => pool.getId(point.street)),
    houseNumberIds: Uint16Array.from(points, point =>
      pool.getId(point.houseNumber),
    ),
    localityIds: Uint16Array.from(points, point => pool.getId(point.locality)),
    texts: pool.texts,
    denseSquareIds,
    wallTiles: createWallTiles(walls, denseSquareIds),
  };
  if (pool.texts.length > MAX_TEXT_COUNT) {
    throw new Error(
      `A cell has ${pool.texts.length} distinct texts; the limit is ${MAX_TEXT_COUNT}.`,
    );
  }
  return data;
}
