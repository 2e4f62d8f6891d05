import { tiles as coverWithTiles } from '@mapbox/tile-cover';
import type { BBox, Geometry } from 'geojson';

/** The number of tiles along each side of one rendered image. */
const METATILE_SIZE = 8;

export interface Tile {
  x: number;
  y: number;
}

/** A rectangle of tiles. `right` and `bottom` are exclusive. */
export interface TileRange {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Converts tile coordinates, which may be fractional, to `[lng, lat]`. */
export function getPosition({ x, y }: Tile, zoom: number): [number, number] {
  const tileCount = 2 ** zoom;
  const latRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tileCount)));
  return [(x / tileCount) * 360 - 180, (latRadians * 180) / Math.PI];
}

export function getCoveringTiles(geometry: Geometry, zoom: number): Tile[] {
  return coverWithTiles(geometry, { min_zoom: zoom, max_zoom: zoom }).map(
    ([x = 0, y = 0]) => ({ x, y }),
  );
}

export function getTileRange(tiles: readonly Tile[], margin = 0): TileRange {
  const columns = tiles.map(tile => tile.x);
  const rows = tiles.map(tile => tile.y);
  return {
    left: Math.min(...columns) - margin,
    top: Math.min(...rows) - margin,
    right: Math.max(...columns) + 1 + margin,
    bottom: Math.max(...rows) + 1 + margin,
  };
}

export function listTiles({ left, top, right, bottom }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let x = left; x < right; x++) {
    for (let y = top; y < bottom; y++) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}

export function getRangeBounds(range: TileRange, zoom: number): BBox {
  return [
    ...getPosition({ x: range.left, y: range.bottom }, zoom),
    ...getPosition({ x: range.right, y: range.top }, zoom),
  ];
}

export function groupIntoMetatiles(tiles: readonly Tile[]): Tile[][] {
  const { left, top } = getTileRange(tiles);
  const metatiles = new Map<string, Tile[]>();
  for (const tile of tiles) {
    const column = Math.floor((tile.x - left) / METATILE_SIZE);
    const row = Math.floor((tile.y - top) / METATILE_SIZE);
    const key = `${column}/${row}`;
    metatiles.set(key, [...(metatiles.get(key) ?? []), tile]);
  }
  return [...metatiles.values()];
}
