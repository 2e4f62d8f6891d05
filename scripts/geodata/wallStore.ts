import type { Coordinates } from '@kapsel/domain/geo';
import { getCellIdsInBounds } from '../../functions/src/geocoding/data/cellGrid';
import { VALUES_PER_WALL } from '../../functions/src/geocoding/data/wallTiles';
import { NumberColumn } from './numberColumn';
import { getWallBounds, type Wall } from './wall';

/** Holds the walls of all buildings, grouped by grid cell, in 16 bytes a wall. */
export class WallStore {
  private readonly columnsByCellId = new Map<number, NumberColumn>();

  add(wall: Wall): void {
    for (const cellId of getCellIdsInBounds(getWallBounds(wall))) {
      const column =
        this.columnsByCellId.get(cellId) ?? new NumberColumn(Float32Array);
      this.columnsByCellId.set(cellId, column);
      for (const { lat, lng } of [wall.start, wall.end]) {
        column.push(lat);
        column.push(lng);
      }
    }
  }

  *getCellWalls(cellId: number): Iterable<Wall> {
    const column = this.columnsByCellId.get(cellId);
    if (!column) {
      return;
    }
    const readVertex = (offset: number): Coordinates => ({
      lat: column.get(offset),
      lng: column.get(offset + 1),
    });
    for (let offset = 0; offset < column.length; offset += VALUES_PER_WALL) {
      yield { start: readVertex(offset), end: readVertex(offset + 2) };
    }
  }
}
