import type { Coordinates } from '@kapsel/domain/geo';
import {
  getTileId,
  projectToTile,
  UNITS_PER_METER,
  VALUES_PER_WALL,
  WALL_RADIUS_METERS,
  type WallTiles,
} from './data/wallTiles';
import {
  getDistanceBetween,
  getDistanceToSegment,
  type Vector,
} from './planeGeometry';

/** The wall of a building next to the point being looked up. */
export interface NearbyWall {
  distance: number;
  /** A unit vector that points out of the building. */
  normal: Vector;
}

/** Whether the interval from `start` to `end` stays more than `radius` from 0. */
function isOutside(start: number, end: number, radius: number): boolean {
  return (start > radius && end > radius) || (start < -radius && end < -radius);
}

/** `start` and `end` are in the units of a tile. */
function measureWall(start: Vector, end: Vector): NearbyWall {
  const length = getDistanceBetween(start, end);
  return {
    distance: getDistanceToSegment(start, end) / UNITS_PER_METER,
    normal: { x: (end.y - start.y) / length, y: (start.x - end.x) / length },
  };
}

/** Returns null when no wall is within `WALL_RADIUS_METERS` of `center`. */
export function findNearestWall(
  wallTiles: WallTiles,
  center: Coordinates,
): NearbyWall | null {
  const tileId = getTileId(center);
  const values = wallTiles.get(tileId);
  if (!values) {
    return null;
  }
  const [centerX, centerY] = projectToTile(tileId, center);
  const radius = WALL_RADIUS_METERS * UNITS_PER_METER;
  const stride = VALUES_PER_WALL;

  let nearest: NearbyWall | null = null;
  for (let offset = 0; offset < values.length; offset += stride) {
    const startX = values[offset]! - centerX;
    const startY = values[offset + 1]! - centerY;
    const endX = values[offset + 2]! - centerX;
    const endY = values[offset + 3]! - centerY;
    if (isOutside(startX, endX, radius) || isOutside(startY, endY, radius)) {
      continue;
    }
    const wall = measureWall({ x: startX, y: startY }, { x: endX, y: endY });
    if (wall.distance < (nearest?.distance ?? WALL_RADIUS_METERS)) {
      nearest = wall;
    }
  }
  return nearest;
}
