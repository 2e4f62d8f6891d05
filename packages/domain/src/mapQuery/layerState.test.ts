import { EMPTY_LAYER, reduceLayer } from './layerState';

const PIN = { id: 'first', geohash6: 'u3qcn0' };
const OTHER_CELL_PIN = { id: 'second', geohash6: 'u3qcn1' };

function createPinsEvent(cell, pins, status = 'complete') {
  return { type: 'pinsReceived', cells: [cell], pins, status };
}

function createCacheEvent(pins) {
  return { type: 'cacheRestored', pins, counts: [] };
}

function createReleaseEvent(cell) {
  return { type: 'cellsReleased', cells: [cell] };
}

function getPinsAfter(...events) {
  return Object.values(events.reduce(reduceLayer, EMPTY_LAYER).pinsById);
}

test('a cached pin vanishes once the server answers for its cell', () => {
  const pins = getPinsAfter(
    createCacheEvent([PIN, OTHER_CELL_PIN]),
    createPinsEvent('u3qcn0', []),
  );

  expect(pins).toEqual([OTHER_CELL_PIN]);
});

test('a cache that is read after the answer does not revive a pin', () => {
  expect(
    getPinsAfter(createPinsEvent('u3qcn0', []), createCacheEvent([PIN])),
  ).toEqual([]);
});

test('an answer for a coarse cell replaces the pins inside it', () => {
  expect(
    getPinsAfter(createCacheEvent([PIN]), createPinsEvent('u3qcn', [])),
  ).toEqual([]);
});

test('a truncated answer removes no pin', () => {
  expect(
    getPinsAfter(
      createCacheEvent([PIN]),
      createPinsEvent('u3qcn0', [], 'truncated'),
    ),
  ).toEqual([PIN]);
});

test('a pin that moved survives the late answer for its former cell', () => {
  const movedPin = { ...PIN, geohash6: 'u3qcn1' };

  const pins = getPinsAfter(
    createPinsEvent('u3qcn0', [PIN]),
    createPinsEvent('u3qcn1', [movedPin]),
    createPinsEvent('u3qcn0', []),
  );

  expect(pins).toEqual([movedPin]);
});

test('releasing a cell drops its pins', () => {
  expect(
    getPinsAfter(
      createPinsEvent('u3qcn0', [PIN]),
      createReleaseEvent('u3qcn0'),
    ),
  ).toEqual([]);
});

test('releasing a cell keeps the pins that another listener covers', () => {
  const pins = getPinsAfter(
    createPinsEvent('u3qcn0', [PIN]),
    createPinsEvent('u3qcn', [PIN]),
    createReleaseEvent('u3qcn'),
  );

  expect(pins).toEqual([PIN]);
});

test('releasing an unanswered cell keeps its cached pins', () => {
  expect(
    getPinsAfter(createCacheEvent([PIN]), createReleaseEvent('u3qcn0')),
  ).toEqual([PIN]);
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
