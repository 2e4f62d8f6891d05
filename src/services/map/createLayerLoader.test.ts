import {
  COUNT_MAX_AGE_MS,
  EMPTY_LAYER,
  QUERY_LIMIT,
  reduceLayer,
} from '@kapsel/domain/mapQuery';
import { createLayerLoader } from './createLayerLoader';
import { REPLY_TIMEOUT_MS } from './listenToBatch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPins(count: number, geohash6: string) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${geohash6}-${index}`,
    geohash6,
  }));
}

function setUpLoader() {
  const listeners = new Set();
  const source = {
    subscribeToCells: jest.fn((cells, observer) => {
      const listener = { cells, ...observer };
      listeners.add(listener);
      return () => listeners.delete(listener);
    }),
    countCell: jest.fn(async (cell, countedAt) => ({
      cell,
      count: 0,
      centroid: null,
      countedAt,
    })),
  };
  let state = EMPTY_LAYER;
  const loader = createLayerLoader(source, event => {
    state = reduceLayer(state, event);
  });
  return {
    loader,
    source,
    getListeners: () => [...listeners],
    getState: () => state,
  };
}

test('a pan back to recently seen cells opens no listener', () => {
  const { loader, source } = setUpLoader();
  loader.watchCells(['u3qcn0'])();
  loader.watchCells(['u3qcn1'])();

  loader.watchCells(['u3qcn0']);

  expect(source.subscribeToCells).toHaveBeenCalledTimes(2);
});

test('a full batch is replaced by its halves', () => {
  const { loader, getListeners, getState } = setUpLoader();
  loader.watchCells(['u3qcn0', 'u3qcn1', 'u3qcn2']);

  getListeners()[0].onData(createPins(QUERY_LIMIT, 'u3qcn0'));

  expect(getListeners().map(({ cells }) => cells)).toEqual([
    ['u3qcn0', 'u3qcn1'],
    ['u3qcn2'],
  ]);
  expect(getState().statusByCell).toEqual({});
});

test('a single full cell is reported as truncated', () => {
  const { loader, getListeners, getState } = setUpLoader();
  loader.watchCells(['u3qcn0']);

  getListeners()[0].onData(createPins(QUERY_LIMIT, 'u3qcn0'));

  expect(getState().statusByCell).toEqual({ u3qcn0: 'truncated' });
});

test('stopping closes every listener, the halves of a split batch included', () => {
  const { loader, getListeners } = setUpLoader();
  loader.watchCells(['u3qcn0', 'u3qcn1']);
  getListeners()[0].onData(createPins(QUERY_LIMIT, 'u3qcn0'));

  loader.stop();

  expect(getListeners()).toEqual([]);
});

test('a listener without a reply times out', () => {
  const { loader, getState } = setUpLoader();
  loader.watchCells(['u3qcn0']);

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(getState().failure).toEqual({ code: 'timeout' });
});

test('a retry reopens a failed listener', () => {
  const { loader, getListeners, getState } = setUpLoader();
  loader.watchCells(['u3qcn0']);
  const [failedListener] = getListeners();
  failedListener.onFailure({ code: 'internal' });

  loader.retry();

  expect(getListeners()).toHaveLength(1);
  expect(getListeners()).not.toContain(failedListener);
  expect(getState().failure).toBeNull();
});

test('a cell is counted again only once its count is stale', async () => {
  const { loader, source, getState } = setUpLoader();
  const refreshCounts = () =>
    loader.refreshCounts(['u3qcn'], getState().countsByCell);
  await Promise.all([refreshCounts(), refreshCounts()]);
  await refreshCounts();
  expect(source.countCell).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(COUNT_MAX_AGE_MS);
  await refreshCounts();

  expect(source.countCell).toHaveBeenCalledTimes(2);
});

test('a failed count is reported', async () => {
  const { loader, source, getState } = setUpLoader();
  source.countCell.mockRejectedValue({ code: 'unavailable' });

  await loader.refreshCounts(['u3qcn'], {});

  expect(getState().failure).toEqual({ code: 'unreachable' });
});
