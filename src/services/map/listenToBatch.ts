import { type Failure, SECOND_MS } from '@kapsel/domain/common';
import { type CellStatus, QUERY_LIMIT } from '@kapsel/domain/mapQuery';
import type { Unsubscribe } from '../subscription.service';
import type { CellSource } from './cellSource.types';

export const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

interface BatchObserver<Pin> {
  onPins(cells: readonly string[], pins: Pin[], status: CellStatus): void;
  /** After a `timeout` the listener stays open and may still deliver pins. */
  onFailure(cells: readonly string[], failure: Failure): void;
}

/** Listens to `cells`. A query that fills its limit is replaced by one for each half. */
export function listenToBatch<Pin>(
  source: CellSource<Pin>,
  cells: readonly string[],
  observer: BatchObserver<Pin>,
): Unsubscribe {
  const timer = setTimeout(
    () => observer.onFailure(cells, { code: 'timeout' }),
    REPLY_TIMEOUT_MS,
  );
  let unsubscribes = [source.subscribeToCells(cells, { onData, onFailure })];

  function stopListening() {
    clearTimeout(timer);
    unsubscribes.forEach(unsubscribe => unsubscribe());
  }

  function splitBatch() {
    stopListening();
    const middleIndex = Math.ceil(cells.length / 2);
    unsubscribes = [cells.slice(0, middleIndex), cells.slice(middleIndex)].map(
      half => listenToBatch(source, half, observer),
    );
  }

  function onData(pins: Pin[]) {
    clearTimeout(timer);
    const isFull = pins.length >= QUERY_LIMIT;
    if (isFull && cells.length > 1) {
      splitBatch();
    } else {
      observer.onPins(cells, pins, isFull ? 'truncated' : 'complete');
    }
  }

  function onFailure(failure: Failure) {
    clearTimeout(timer);
    observer.onFailure(cells, failure);
  }

  return stopListening;
}
