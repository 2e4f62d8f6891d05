import { EMPTY_LAYER, reduceLayer } from './layerState';

const PIN = { id: 'first', geohash6: 'u3qcn0' };
const OTHER_CELL_PIN = { id: 'second', geohash6: 'u3qcn1' };

function answer(cell, pins, status = 'complete') {
  return { type: 'pinsReceived', cells: [cell], pins, status };
}

function restore(pins) {
  return { type: 'cacheRestored', pins, counts: [] };
}

function release(cell) {
  return { type: 'cellsReleased', cells: [cell] };
}

function getPinsAfter(...events) {
  return Object.values(events.reduce(reduceLayer, EMPTY_LAYER).pinsById);
}

test('a cached pin vanishes once the server answers for its cell', () => {
  const pins = getPinsAfter(
    restore([PIN, OTHER_CELL_PIN]),
    answer('u3qcn0', []),
  );

  expect(pins).toEqual([OTHER_CELL_PIN]);
});

test('a cache that is read after the answer does not revive a pin', () => {
  expect(getPinsAfter(answer('u3qcn0', []), restore([PIN]))).toEqual([]);
});

test('an answer for a coarse cell replaces the pins inside it', () => {
  expect(getPinsAfter(restore([PIN]), answer('u3qcn', []))).toEqual([]);
});

test('a truncated answer removes no pin', () => {
  expect(
    getPinsAfter(restore([PIN]), answer('u3qcn0', [], 'truncated')),
  ).toEqual([PIN]);
});

test('a pin that moved survives the late answer for its former cell', () => {
  const movedPin = { ...PIN, geohash6: 'u3qcn1' };

  const pins = getPinsAfter(
    answer('u3qcn0', [PIN]),
    answer('u3qcn1', [movedPin]),
    answer('u3qcn0', []),
  );

  expect(pins).toEqual([movedPin]);
});

test('releasing a cell drops its pins', () => {
  expect(getPinsAfter(answer('u3qcn0', [PIN]), release('u3qcn0'))).toEqual([]);
});

test('releasing a cell keeps the pins that another listener covers', () => {
  const pins = getPinsAfter(
    answer('u3qcn0', [PIN]),
    answer('u3qcn', [PIN]),
    release('u3qcn'),
  );

  expect(pins).toEqual([PIN]);
});

test('releasing an unanswered cell keeps its cached pins', () => {
  expect(getPinsAfter(restore([PIN]), release('u3qcn0'))).toEqual([PIN]);
});

test('a cached count does not replace a newer one', () => {
  const count = { cell: 'u3qcn', count: 5, centroid: null, countedAt: 2 };
  const cachedCount = { ...count, count: 9, countedAt: 1 };

  const state = [
    { type: 'countsReceived', counts: [count] },
    { type: 'cacheRestored', pins: [], counts: [cachedCount] },
  ].reduce(reduceLayer, EMPTY_LAYER);

  expect(state.countsByCell).toEqual({ u3qcn: count });
});
