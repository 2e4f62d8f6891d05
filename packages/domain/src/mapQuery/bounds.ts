import {
  METERS_PER_DEGREE_LATITUDE,
  metersToLongitudeDegrees,
} from 'geofire-common';
import type { Bounds, Coordinates } from '../geo';

export function isInsideBounds(point: Coordinates, bounds: Bounds): boolean {
  return (
    point.lat >= bounds.south &&
    point.lat <= bounds.north &&
    point.lng >= bounds.west &&
    point.lng <= bounds.east
  );
}

export function getBoundsAround(
  center: Coordinates,
  widthMeters: number,
  heightMeters = widthMeters,
): Bounds {
  const latRadius = heightMeters / 2 / METERS_PER_DEGREE_LATITUDE;
  const lngRadius = metersToLongitudeDegrees(widthMeters / 2, center.lat);
  return {
    south: center.lat - latRadius,
    west: center.lng - lngRadius,
    north: center.lat + latRadius,
    east: center.lng + lngRadius,
  };
}

/** Adds `ratio` of the width and of the height on each side. */
export function padBounds(bounds: Bounds, ratio: number): Bounds {
  const latPadding = (bounds.north - bounds.south) * ratio;
  const lngPadding = (bounds.east - bounds.west) * ratio;
  return {
    south: bounds.south - latPadding,
    west: bounds.west - lngPadding,
    north: bounds.north + latPadding,
    east: bounds.east + lngPadding,
  };
}
