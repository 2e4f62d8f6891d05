import { LRUCache } from 'lru-cache';
import { getDataFileSize, readDataFile } from './dataFiles';
import type { Cell } from './gazetteerData.types';

/** Counted by file size. It bounds memory whatever the size of the gazetteer. */
const MAX_CACHED_BYTE_COUNT = 120_000_000;

/** Returns undefined for a cell without streets or addresses. */
export type GetCell = (cellId: number) => Cell | undefined;

export function createCellCache(
  directory: string,
  cellIds: readonly number[],
): GetCell {
  const existingCellIds = new Set(cellIds);
  const cache = new LRUCache<number, Cell>({
    maxSize: MAX_CACHED_BYTE_COUNT,
    sizeCalculation: (_cell, cellId) =>
      getDataFileSize(directory, `cell-${cellId}`),
    memoMethod: cellId => readDataFile(directory, `cell-${cellId}`),
  });
  return cellId =>
    existingCellIds.has(cellId) ? cache.memo(cellId) : undefined;
}
