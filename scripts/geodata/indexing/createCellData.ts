import type { CellData } from '../../../functions/src/geocoding/data/gazetteerData.types';
import type { SourcePoint } from '../pointStore';
import { TextPool } from '../textPool';
import { createPointIndex, serializePointIndex } from './createPointIndex';
import { findDenseSquares } from './findDenseSquares';

const MAX_TEXT_COUNT = 2 ** 16;

/** In the order of a k-d tree, so that a lookup reads adjacent memory. */
function sortSpatially(points: readonly SourcePoint[]): SourcePoint[] {
  return Array.from(createPointIndex(points).ids, index => points[index]!);
}

export function createCellData(cellPoints: readonly SourcePoint[]): CellData {
  const points = sortSpatially(cellPoints);
  const pool = new TextPool();
  const data = {
    index: serializePointIndex(points),
    lngs: Float32Array.from(points, point => point.lng),
    lats: Float32Array.from(points, point => point.lat),
    streetIds: Uint16Array.from(points, point => pool.getId(point.street)),
    houseNumberIds: Uint16Array.from(points, point =>
      pool.getId(point.houseNumber),
    ),
    localityIds: Uint16Array.from(points, point => pool.getId(point.locality)),
    texts: pool.texts,
    denseSquareIds: findDenseSquares(points),
  };
  if (pool.texts.length > MAX_TEXT_COUNT) {
    throw new Error(
      `A cell has ${pool.texts.length} distinct texts; the limit is ${MAX_TEXT_COUNT}.`,
    );
  }
  return data;
}
