import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { readDataFile } from './dataFiles';
import type { CellData } from './gazetteerData.types';

/** About 80 MB, whatever the size of the gazetteer. */
const MAX_CACHED_POINT_COUNT = 3_000_000;

export interface Cell extends Omit<CellData, 'index'> {
  index: KDBush;
}

/** Returns undefined for a cell without streets or addresses. */
export type GetCell = (cellId: number) => Cell | undefined;

export function createCellCache(
  directory: string,
  cellIds: readonly number[],
): GetCell {
  const existingCellIds = new Set(cellIds);
  const cache = new LRUCache<number, Cell>({
    maxSize: MAX_CACHED_POINT_COUNT,
    sizeCalculation: cell => cell.lats.length,
    memoMethod: cellId => {
      const data = readDataFile(directory, `cell-${cellId}`);
      return { ...data, index: KDBush.from(data.index) };
    },
  });
  return cellId =>
    existingCellIds.has(cellId) ? cache.memo(cellId) : undefined;
}
