import { unzipSync } from 'fflate';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../assets/tiles/manifest.json';
import {
  COLOR_SCHEMES,
  FALLBACK_LEVEL_COUNT,
  MAP_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_LAYERS,
  getTileSetName,
  type TileLayer,
} from '../../src/device/map/tileLayers';
import { REGIONS } from './regions';
import { getCoveringTiles } from './tileGrid';
import { MAX_PACK_BYTES } from './tilePack';

function getArchivePath(name: string) {
  return path.join(__dirname, '../../assets/tiles', `${name}.zip`);
}

function listEntries(name: string) {
  return Object.keys(unzipSync(readFileSync(getArchivePath(name))));
}

function getEntryName(coordinates: number[], zoom: number) {
  const [tile] = getCoveringTiles({ type: 'Point', coordinates }, zoom);
  return `${zoom}/${tile.x}/${tile.y}`;
}

function listZooms(from: number, to: number) {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

const entriesByLayer = new Map(
  TILE_LAYERS.map(({ name }) => [
    name,
    new Set(listEntries(getTileSetName('light', name))),
  ]),
);

function canDraw(layer: TileLayer, position: number[], zoom: number) {
  const highestZoom = Math.min(zoom, layer.maxNativeZoom);
  const lowestZoom = Math.min(highestZoom, zoom - FALLBACK_LEVEL_COUNT);
  return (
    zoom >= layer.minZoom &&
    zoom <= layer.maxZoom &&
    listZooms(lowestZoom, highestZoom).some(sourceZoom =>
      entriesByLayer.get(layer.name).has(getEntryName(position, sourceZoom)),
    )
  );
}

test('the manifest lists every layer in every colour scheme with its size', () => {
  const expectedArchives = COLOR_SCHEMES.flatMap(colorScheme =>
    TILE_LAYERS.map(layer => getTileSetName(colorScheme, layer.name)),
  )
    .sort()
    .map(name => ({ name, byteCount: statSync(getArchivePath(name)).size }));

  expect(manifest.archives).toEqual(expectedArchives);
});

test('the pack is within its size limit', () => {
  const byteCount = manifest.archives.reduce(
    (sum, archive) => sum + archive.byteCount,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(MAX_PACK_BYTES);
});

test.each(TILE_LAYERS)(
  'the $name layer has the same tiles in both colour schemes',
  ({ name }) => {
    expect(listEntries(getTileSetName('dark', name))).toEqual([
      ...entriesByLayer.get(name),
    ]);
  },
);

test.each(listZooms(MIN_ZOOM, MAX_ZOOM))(
  'no point within the map bounds is blank at zoom %i',
  zoom => {
    const blankPositions = [];
    for (let lng = MAP_BOUNDS.west; lng <= MAP_BOUNDS.east; lng += 0.2) {
      for (let lat = MAP_BOUNDS.south; lat <= MAP_BOUNDS.north; lat += 0.2) {
        if (!TILE_LAYERS.some(layer => canDraw(layer, [lng, lat], zoom))) {
          blankPositions.push([lng, lat]);
        }
      }
    }

    expect(blankPositions).toEqual([]);
  },
);

test.each(REGIONS)('the pack has the streets of $name', ({ dataBounds }) => {
  const [west, south, east, north] = dataBounds;
  const center = [(west + east) / 2, (south + north) / 2];

  expect(entriesByLayer.get('city')).toContain(getEntryName(center, 14));
});
