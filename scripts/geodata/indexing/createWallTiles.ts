import type { Bounds } from '@kapsel/domain/geo';
import { getSquareId } from '../../../functions/src/geocoding/data/cellGrid';
import {
  getTileId,
  projectToTile,
  TILE_SIZE_DEGREES,
  type WallTiles,
} from '../../../functions/src/geocoding/data/wallTiles';
import { getWallBounds, type Wall } from '../wall';

function listSteps(min: number, max: number): number[] {
  const steps = [max];
  for (let value = min; value < max; value += TILE_SIZE_DEGREES) {
    steps.push(value);
  }
  return steps;
}

function getTileIdsInBounds({ south, west, north, east }: Bounds): Set<number> {
  const tileIds = new Set<number>();
  for (const lat of listSteps(south, north)) {
    for (const lng of listSteps(west, east)) {
      tileIds.add(getTileId({ lat, lng }));
    }
  }
  return tileIds;
}

/** Drops the walls outside `denseSquareIds`, since only corners in dense squares use them. */
export function createWallTiles(
  walls: Iterable<Wall>,
  denseSquareIds: ReadonlySet<number>,
): WallTiles {
  const valuesByTileId = new Map<number, number[]>();
  for (const wall of walls) {
    if (!denseSquareIds.has(getSquareId(wall.start))) {
      continue;
    }
    for (const tileId of getTileIdsInBounds(getWallBounds(wall))) {
      const values = valuesByTileId.get(tileId) ?? [];
      valuesByTileId.set(tileId, values);
      values.push(
        ...projectToTile(tileId, wall.start),
        ...projectToTile(tileId, wall.end),
      );
    }
  }
  return new Map(
    [...valuesByTileId].map(([tileId, values]) => [
      tileId,
      Int16Array.from(values, Math.round),
    ]),
  );
}
