import type { Bounds, Coordinates } from '@kapsel/domain/geo';
import { getBoundsAround } from '../../functions/src/geocoding/data/cellGrid';
import { WALL_RADIUS_METERS } from '../../functions/src/geocoding/data/wallTiles';

/** An edge of a building's outline. The building is on its left. */
export interface Wall {
  start: Coordinates;
  end: Coordinates;
}

/** Contains every point from which a lookup can find the wall. */
export function getWallBounds({ start, end }: Wall): Bounds {
  const first = getBoundsAround(start, WALL_RADIUS_METERS);
  const second = getBoundsAround(end, WALL_RADIUS_METERS);
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}
