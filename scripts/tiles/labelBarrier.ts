import { createMapFeature, type MapFeature } from './mapFeature';
import { getPosition, type Tile } from './tileGrid';

const POINTS_PER_EDGE = 32;
/** Keeps the points inside the tile, in fractions of its side. */
const INSET = 1 / 256;

/** The neighbour across each edge, and the point at `offset` along that edge. */
const EDGES = [
  { dx: 0, dy: -1, getPoint: (offset: number) => ({ x: offset, y: INSET }) },
  { dx: 0, dy: 1, getPoint: (offset: number) => ({ x: offset, y: 1 - INSET }) },
  { dx: -1, dy: 0, getPoint: (offset: number) => ({ x: INSET, y: offset }) },
  { dx: 1, dy: 0, getPoint: (offset: number) => ({ x: 1 - INSET, y: offset }) },
];

/**
 * Returns closely spaced points along the outline of `tiles`. The style puts an
 * invisible symbol on each before it places any label, so no label crosses the
 * outline, where the adjacent image would not continue it.
 */
export function createLabelBarrier(
  tiles: readonly Tile[],
  zoom: number,
): MapFeature[] {
  const tileKeys = new Set(tiles.map(({ x, y }) => `${x}/${y}`));

  return tiles.flatMap(({ x, y }) =>
    EDGES.filter(({ dx, dy }) => !tileKeys.has(`${x + dx}/${y + dy}`)).map(
      edge => {
        const coordinates = Array.from(
          { length: POINTS_PER_EDGE },
          (_, index) => {
            const point = edge.getPoint((index + 0.5) / POINTS_PER_EDGE);
            return getPosition({ x: x + point.x, y: y + point.y }, zoom);
          },
        );
        return createMapFeature(
          { type: 'MultiPoint', coordinates },
          { kind: 'labelBarrier', minZoom: 0 },
        );
      },
    ),
  );
}
