import type { CellData } from '../../../functions/src/geocoding/data/gazetteerData.types';
import type { SourcePoint } from '../pointStore';
import { TextPool } from '../textPool';
import { serializePointIndex } from './createPointIndex';
import { findDenseSquares } from './findDenseSquares';

const MAX_TEXT_COUNT = 2 ** 16;

export function createCellData(points: readonly SourcePoint[]): CellData {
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
