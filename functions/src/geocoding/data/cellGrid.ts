import type { Bounds, Coordinates } from '@kapsel/domain/geo';

/** About 22 km by 14 km. Each cell is a file, so a lookup reads only one. */
const CELL_SIZE_DEGREES = 0.2;
/** About 2.2 km by 1.4 km: the unit in which the data is dense or sparse. */
const SQUARE_SIZE_DEGREES = 0.02;

export const METERS_PER_DEGREE_LAT = 111_200;

export function getMetersPerDegreeLng(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function getBoundsAround(
  { lat, lng }: Coordinates,
  radiusMeters: number,
): Bounds {
  const latRadius = radiusMeters / METERS_PER_DEGREE_LAT;
  const lngRadius = radiusMeters / getMetersPerDegreeLng(lat);
  return {
    south: lat - latRadius,
    west: lng - lngRadius,
    north: lat + latRadius,
    east: lng + lngRadius,
  };
}

export function getGridId(
  { lat, lng }: Coordinates,
  sizeDegrees: number,
): number {
  const row = Math.floor((lat + 90) / sizeDegrees);
  const column = Math.floor((lng + 180) / sizeDegrees);
  return row * Math.round(360 / sizeDegrees) + column;
}

export function getCellId(coordinates: Coordinates): number {
  return getGridId(coordinates, CELL_SIZE_DEGREES);
}

export function getSquareId(coordinates: Coordinates): number {
  return getGridId(coordinates, SQUARE_SIZE_DEGREES);
}

/** The cells that `bounds` touches. It must be smaller than a cell. */
export function getCellIdsInBounds(bounds: Bounds): Set<number> {
  return new Set([
    getCellId({ lat: bounds.south, lng: bounds.west }),
    getCellId({ lat: bounds.south, lng: bounds.east }),
    getCellId({ lat: bounds.north, lng: bounds.west }),
    getCellId({ lat: bounds.north, lng: bounds.east }),
  ]);
}
