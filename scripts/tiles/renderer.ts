import path from 'node:path';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import {
  COLOR_SCHEMES,
  TILE_SIZE_PIXELS,
  TILE_SIZE_POINTS,
  type ColorScheme,
} from '../../src/device/map/tileLayers';
import type { TileLevel } from './coverage';
import type { MapFeature } from './mapFeature';
import { createMapStyle } from './mapStyle';
import { startRenderServer } from './renderServer';
import {
  getPosition,
  getTileRange,
  type Tile,
  type TileRange,
} from './tileGrid';

const PIXEL_RATIO = TILE_SIZE_PIXELS / TILE_SIZE_POINTS;

// Defined by renderPage.js.
declare function showArea(options: object): Promise<void>;
declare function changeColors(style: object): Promise<void>;
declare function postPixels(pixelRatio: number): Promise<void>;

export interface RenderedTile extends Tile {
  colorScheme: ColorScheme;
  image: ReturnType<typeof sharp>;
}

export type Renderer = Awaited<ReturnType<typeof startRenderer>>;

/** Cuts `tile` out of the pixels of `range`, which run from the bottom row up. */
function extractTile(pixels: Buffer, range: TileRange, { x, y }: Tile) {
  const size = TILE_SIZE_PIXELS;
  const width = (range.right - range.left) * size;
  const height = (range.bottom - range.top) * size;
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .extract({
      left: (x - range.left) * size,
      top: (range.bottom - 1 - y) * size,
      width: size,
      height: size,
    })
    .flip()
    .removeAlpha();
}

export async function startRenderer(chromiumPath: string) {
  const browser = await chromium.launch({
    executablePath: chromiumPath,
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
  const server = await startRenderServer();
  const page = await browser.newPage();
  await page.goto(server.origin);
  await page.addScriptTag({ path: require.resolve('maplibre-gl') });
  await page.addScriptTag({ path: path.join(__dirname, 'renderPage.js') });

  /** Renders the tiles of `metatile` as one image, once in each colour scheme. */
  async function renderMetatile(
    metatile: TileLevel,
    features: readonly MapFeature[],
  ): Promise<RenderedTile[]> {
    const range = getTileRange(metatile.tiles);
    const { left, top, right, bottom } = range;
    const camera = {
      center: getPosition(
        { x: (left + right) / 2, y: (top + bottom) / 2 },
        metatile.zoom,
      ),
      // MapLibre counts zoom levels for tiles of 512 points.
      zoom: metatile.zoom - 1,
      width: (right - left) * TILE_SIZE_POINTS,
      height: (bottom - top) * TILE_SIZE_POINTS,
    };
    const featureList = features.map(feature => feature.json).join();
    server.exchange.geoJson = `{"type":"FeatureCollection","features":[${featureList}]}`;

    const renderedTiles: RenderedTile[] = [];
    for (const [index, colorScheme] of COLOR_SCHEMES.entries()) {
      const style: object = createMapStyle(
        colorScheme,
        metatile,
        `${server.origin}/features`,
      );
      await (index === 0
        ? page.evaluate(options => showArea(options), { ...camera, style })
        : page.evaluate(nextStyle => changeColors(nextStyle), style));
      await page.evaluate(ratio => postPixels(ratio), PIXEL_RATIO);

      for (const tile of metatile.tiles) {
        const image = extractTile(server.exchange.pixels, range, tile);
        renderedTiles.push({ ...tile, colorScheme, image });
      }
    }
    return renderedTiles;
  }

  async function closeRenderer() {
    await browser.close();
    server.close();
  }

  return { renderMetatile, close: closeRenderer };
}
