import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  COLOR_SCHEMES,
  getTileSetName,
  type ColorScheme,
} from '../../src/device/map/tileLayers';
import type { TileLevel } from './coverage';
import { createLabelBarrier } from './labelBarrier';
import { selectFeatures, type MapFeature } from './mapFeature';
import type { RenderedTile, Renderer } from './renderer';
import {
  getRangeBounds,
  getTileRange,
  groupIntoMetatiles,
  type Tile,
} from './tileGrid';

const WEBP_QUALITY = 55;
/** For the backdrop and the street zoom, where enlarging shows every artefact. */
const HIGH_WEBP_QUALITY = 80;
const STREET_ZOOM = 16;
/** Includes the lines whose width reaches into the image, in fractions of a tile. */
const FEATURE_MARGIN = 1 / 16;

export interface RenderJob {
  name: string;
  levels: readonly TileLevel[];
  loadFeatures(): Promise<MapFeature[]>;
}

function getTilePath(
  tileDirectory: string,
  { layerName, zoom }: TileLevel,
  { x, y, colorScheme }: Tile & { colorScheme: ColorScheme },
): string {
  const setName = getTileSetName(colorScheme, layerName);
  return path.join(tileDirectory, setName, `${zoom}/${x}/${y}`);
}

function isRendered(tileDirectory: string, metatile: TileLevel): boolean {
  return metatile.tiles.every(tile =>
    COLOR_SCHEMES.every(colorScheme =>
      existsSync(
        getTilePath(tileDirectory, metatile, { ...tile, colorScheme }),
      ),
    ),
  );
}

function getWebpQuality({ layerName, zoom }: TileLevel): number {
  return layerName === 'backdrop' || zoom >= STREET_ZOOM
    ? HIGH_WEBP_QUALITY
    : WEBP_QUALITY;
}

async function saveTile(
  file: string,
  { image }: RenderedTile,
  quality: number,
) {
  const bytes = await image.webp({ quality }).toBuffer();
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, bytes);
}

/** Renders the tiles of `job` that `tileDirectory` does not hold yet. */
export async function runRenderJob(
  job: RenderJob,
  renderer: Renderer,
  tileDirectory: string,
): Promise<void> {
  const metatiles = job.levels
    .flatMap(level =>
      groupIntoMetatiles(level.tiles).map(tiles => ({ ...level, tiles })),
    )
    .filter(metatile => !isRendered(tileDirectory, metatile));
  if (metatiles.length === 0) {
    return;
  }

  const features = await job.loadFeatures();
  let pendingSave: Promise<unknown> = Promise.resolve();
  for (const [index, metatile] of metatiles.entries()) {
    const { layerName, zoom, tiles } = metatile;
    console.log(
      `${job.name}: image ${index + 1} of ${metatiles.length} (${layerName}, zoom ${zoom})`,
    );
    const bounds = getRangeBounds(getTileRange(tiles, FEATURE_MARGIN), zoom);
    // The previous image is encoded while this one renders.
    const [renderedTiles] = await Promise.all([
      renderer.renderMetatile(metatile, [
        ...selectFeatures(features, bounds, zoom),
        ...createLabelBarrier(tiles, zoom),
      ]),
      pendingSave,
    ]);
    pendingSave = Promise.all(
      renderedTiles.map(tile =>
        saveTile(
          getTilePath(tileDirectory, metatile, tile),
          tile,
          getWebpQuality(metatile),
        ),
      ),
    );
  }
  await pendingSave;
}
