import type { Coordinates } from '@kapsel/domain/geo';
import {
  getGridId,
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from './cellGrid';

/** About 220 m by 140 m: few enough walls for a linear scan. */
export const TILE_SIZE_DEGREES = 0.002;
/** A tile holds every wall that is within this distance of it. */
export const WALL_RADIUS_METERS = 6;
export const UNITS_PER_METER = 10;
export const VALUES_PER_WALL = 4;

/**
 * The walls of buildings by tile id. A wall is the x and y of its start and of
 * its end (see `projectToTile`), and has its building on the left.
 */
export type WallTiles = Map<number, Int16Array>;

export function getTileId(coordinates: Coordinates): number {
  return getGridId(coordinates, TILE_SIZE_DEGREES);
}

/** Decimetres east and north of the tile's south-west corner. */
export function projectToTile(
  tileId: number,
  { lat, lng }: Coordinates,
): [x: number, y: number] {
  const columnCount = Math.round(360 / TILE_SIZE_DEGREES);
  const south = Math.floor(tileId / columnCount) * TILE_SIZE_DEGREES - 90;
  const west = (tileId % columnCount) * TILE_SIZE_DEGREES - 180;
  return [
    (lng - west) * getMetersPerDegreeLng(south) * UNITS_PER_METER,
    (lat - south) * METERS_PER_DEGREE_LAT * UNITS_PER_METER,
  ];
}
