import {
  type CellBatch,
  type CountsByCell,
  isBatchRequired,
  type LayerEvent,
  listStaleCells,
  planBatches,
} from '@kapsel/domain/mapQuery';
import { toFailure } from '../failure.service';
import type { Unsubscribe } from '../subscription.service';
import type { CellSource } from './cellSource.types';
import { listenToBatch } from './listenToBatch';

interface OpenBatch extends CellBatch {
  hasFailed: boolean;
  unsubscribe: Unsubscribe;
}

/** Loads one layer for the map and the lists together, so that they share listeners. */
export interface LayerLoader {
  /** Keeps the documents of `cells` current until the result is called. */
  watchCells(cells: readonly string[]): Unsubscribe;
  /** Counts those of `cells` that have no recent count. Never rejects. */
  refreshCounts(cells: readonly string[], known: CountsByCell): Promise<void>;
  /** Reopens the listeners that failed or timed out. */
  retry(): void;
  stop(): void;
}

export function createLayerLoader<Pin>(
  source: CellSource<Pin>,
  emit: (event: LayerEvent<Pin>) => void,
): LayerLoader {
  const watchers = new Set<{ cells: readonly string[] }>();
  const batches = new Set<OpenBatch>();
  const cellsBeingCounted = new Set<string>();

  function getRequiredCells() {
    return new Set([...watchers].flatMap(watcher => watcher.cells));
  }

  function openBatch(cells: string[]) {
    const batch: OpenBatch = {
      cells,
      lastRequiredAt: Date.now(),
      hasFailed: false,
      unsubscribe: listenToBatch(source, cells, {
        onPins(answeredCells, pins, status) {
          emit({ type: 'pinsReceived', cells: answeredCells, pins, status });
        },
        onFailure(failedCells, failure) {
          batch.hasFailed = true;
          emit({ type: 'loadingFailed', cells: failedCells, failure });
        },
      }),
    };
    batches.add(batch);
  }

  function closeBatch(batch: OpenBatch) {
    batch.unsubscribe();
    batches.delete(batch);
  }

  function releaseBatch(batch: OpenBatch) {
    closeBatch(batch);
    emit({ type: 'cellsReleased', cells: batch.cells });
  }

  function updateBatches() {
    emit({ type: 'loadingStarted' });
    const failedBatches = [...batches].filter(batch => batch.hasFailed);
    failedBatches.forEach(closeBatch);
    const plan = planBatches([...batches], getRequiredCells(), Date.now());
    plan.batchesToClose.forEach(releaseBatch);
    plan.cellGroupsToOpen.forEach(openBatch);
  }

  function watchCells(cells: readonly string[]) {
    const watcher = { cells };
    watchers.add(watcher);
    updateBatches();
    return () => {
      watchers.delete(watcher);
      const watchedCells = new Set(cells);
      for (const batch of batches) {
        if (isBatchRequired(batch, watchedCells)) {
          batch.lastRequiredAt = Date.now();
        }
      }
    };
  }

  async function refreshCounts(cells: readonly string[], known: CountsByCell) {
    const now = Date.now();
    const staleCells = listStaleCells(cells, known, now).filter(
      cell => !cellsBeingCounted.has(cell),
    );
    if (staleCells.length === 0) {
      return;
    }
    emit({ type: 'loadingStarted' });
    staleCells.forEach(cell => cellsBeingCounted.add(cell));
    try {
      const counts = await Promise.all(
        staleCells.map(cell => source.countCell(cell, now)),
      );
      emit({ type: 'countsReceived', counts });
    } catch (error) {
      emit({ type: 'loadingFailed', cells: [], failure: toFailure(error) });
    } finally {
      staleCells.forEach(cell => cellsBeingCounted.delete(cell));
    }
  }

  return {
    watchCells,
    refreshCounts,
    retry: updateBatches,
    stop: () => batches.forEach(releaseBatch),
  };
}
