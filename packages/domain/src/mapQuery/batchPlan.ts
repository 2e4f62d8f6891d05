import { MINUTE_MS } from '../common';

/** Below the 30 values that `in` allows, so that a city centre rarely fills a batch. */
export const BATCH_CELL_COUNT = 16;
/** Two layers together stay below the 100 listeners that Firestore advises. */
export const MAX_BATCH_COUNT = 40;
export const MAX_BATCH_IDLE_MS = 15 * MINUTE_MS;

/** Cells of one precision that share a listener. */
export interface CellBatch {
  cells: readonly string[];
  lastRequiredAt: number;
}

export interface BatchPlan<Batch> {
  cellGroupsToOpen: string[][];
  batchesToClose: Batch[];
}

export function isBatchRequired(
  batch: CellBatch,
  requiredCells: ReadonlySet<string>,
): boolean {
  return batch.cells.some(cell => requiredCells.has(cell));
}

function groupCells(cells: readonly string[]): string[][] {
  const groups: string[][] = [];
  const openGroupByPrecision = new Map<number, string[]>();
  for (const cell of cells) {
    let group = openGroupByPrecision.get(cell.length);
    if (!group || group.length === BATCH_CELL_COUNT) {
      group = [];
      groups.push(group);
      openGroupByPrecision.set(cell.length, group);
    }
    group.push(cell);
  }
  return groups;
}

/**
 * Opens listeners only for cells that have none. A batch that is no longer
 * required stays open while it is recent, so that a pan back reads nothing.
 */
export function planBatches<Batch extends CellBatch>(
  openBatches: readonly Batch[],
  requiredCells: ReadonlySet<string>,
  now: number,
): BatchPlan<Batch> {
  const openCells = new Set(openBatches.flatMap(batch => batch.cells));
  const cellGroupsToOpen = groupCells(
    [...requiredCells].filter(cell => !openCells.has(cell)),
  );
  const excessCount =
    openBatches.length + cellGroupsToOpen.length - MAX_BATCH_COUNT;
  const batchesToClose = openBatches
    .filter(batch => !isBatchRequired(batch, requiredCells))
    .sort((first, second) => first.lastRequiredAt - second.lastRequiredAt)
    .filter(
      (batch, index) =>
        index < excessCount || now - batch.lastRequiredAt > MAX_BATCH_IDLE_MS,
    );
  return { cellGroupsToOpen, batchesToClose };
}
