import type { Failure } from '../common';
import type { CellCount, CountsByCell } from './cellCounts';

const MAX_STORED_COUNTS = 400;

/** A document that the map draws. */
export interface MapPin {
  id: string;
  geohash6: string;
}

/** `truncated` means that the cell holds more documents than one query returns. */
export type CellStatus = 'complete' | 'truncated';

export interface LayerState<Pin> {
  pinsById: Readonly<Record<string, Pin>>;
  /** The cells for which a listener has the server's answer. */
  statusByCell: Readonly<Record<string, CellStatus>>;
  countsByCell: CountsByCell;
  failure: Failure | null;
}

export type LayerEvent<Pin> =
  | {
      type: 'pinsReceived';
      cells: readonly string[];
      pins: readonly Pin[];
      status: CellStatus;
    }
  | { type: 'cellsReleased'; cells: readonly string[] }
  | { type: 'countsReceived'; counts: readonly CellCount[] }
  | { type: 'cacheRestored'; pins: Pin[]; counts: CellCount[] }
  | { type: 'loadingStarted' }
  | { type: 'loadingFailed'; cells: readonly string[]; failure: Failure };

export const EMPTY_LAYER: LayerState<never> = {
  pinsById: {},
  statusByCell: {},
  countsByCell: {},
  failure: null,
};

function createCellMatcher(cells: readonly string[]) {
  const cellSet = new Set(cells);
  const precisions = [...new Set(cells.map(cell => cell.length))];
  return (pin: MapPin) =>
    precisions.some(precision => cellSet.has(pin.geohash6.slice(0, precision)));
}

function indexPins<Pin extends MapPin>(pins: readonly Pin[]) {
  const pinsById: Record<string, Pin> = {};
  for (const pin of pins) {
    pinsById[pin.id] = pin;
  }
  return pinsById;
}

/** Keeps the newest count of each cell, for at most `MAX_STORED_COUNTS` cells. */
function indexCounts(counts: readonly CellCount[]): CountsByCell {
  return Object.fromEntries(
    [...counts]
      .sort((first, second) => first.countedAt - second.countedAt)
      .slice(-MAX_STORED_COUNTS)
      .map(count => [count.cell, count]),
  );
}

function omitCells(
  statusByCell: Readonly<Record<string, CellStatus>>,
  cells: readonly string[],
) {
  return Object.fromEntries(
    Object.entries(statusByCell).filter(([cell]) => !cells.includes(cell)),
  );
}

function receivePins<Pin extends MapPin>(
  state: LayerState<Pin>,
  event: Extract<LayerEvent<Pin>, { type: 'pinsReceived' }>,
): LayerState<Pin> {
  const { cells, pins, status } = event;
  // A truncated answer does not prove that a pin it lacks is gone.
  const isReplaced = createCellMatcher(status === 'complete' ? cells : []);
  const otherPins = Object.values(state.pinsById).filter(
    pin => !isReplaced(pin),
  );
  const hasNewStatus = cells.some(cell => state.statusByCell[cell] !== status);
  return {
    ...state,
    pinsById: indexPins([...otherPins, ...pins]),
    statusByCell: hasNewStatus
      ? {
          ...state.statusByCell,
          ...Object.fromEntries(cells.map(cell => [cell, status])),
        }
      : state.statusByCell,
  };
}

/** Drops the pins that no listener keeps current. Cached pins of unanswered cells stay. */
function releaseCells<Pin extends MapPin>(
  state: LayerState<Pin>,
  cells: readonly string[],
): LayerState<Pin> {
  const statusByCell = omitCells(state.statusByCell, cells);
  const isReleased = createCellMatcher(
    cells.filter(cell => cell in state.statusByCell),
  );
  const isListened = createCellMatcher(Object.keys(statusByCell));
  const pins = Object.values(state.pinsById).filter(
    pin => !isReleased(pin) || isListened(pin),
  );
  return { ...state, statusByCell, pinsById: indexPins(pins) };
}

/** The server's answers take precedence over the cache, whichever arrives first. */
function restoreCache<Pin extends MapPin>(
  state: LayerState<Pin>,
  { pins, counts }: Extract<LayerEvent<Pin>, { type: 'cacheRestored' }>,
): LayerState<Pin> {
  const isAnswered = createCellMatcher(Object.keys(state.statusByCell));
  return {
    ...state,
    pinsById: {
      ...indexPins(pins.filter(pin => !isAnswered(pin))),
      ...state.pinsById,
    },
    countsByCell: indexCounts([
      ...counts,
      ...Object.values(state.countsByCell),
    ]),
  };
}

export function reduceLayer<Pin extends MapPin>(
  state: LayerState<Pin>,
  event: LayerEvent<Pin>,
): LayerState<Pin> {
  switch (event.type) {
    case 'pinsReceived':
      return receivePins(state, event);
    case 'cellsReleased':
      return releaseCells(state, event.cells);
    case 'cacheRestored':
      return restoreCache(state, event);
    case 'countsReceived': {
      const counts = [...Object.values(state.countsByCell), ...event.counts];
      return { ...state, countsByCell: indexCounts(counts) };
    }
    case 'loadingStarted':
      return state.failure ? { ...state, failure: null } : state;
    case 'loadingFailed': {
      const statusByCell = omitCells(state.statusByCell, event.cells);
      return { ...state, statusByCell, failure: event.failure };
    }
  }
}
