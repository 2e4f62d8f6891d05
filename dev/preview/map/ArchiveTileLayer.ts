import { unzipSync, type Unzipped } from 'fflate';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import {
  FALLBACK_LEVEL_COUNT,
  TILE_SIZE_PIXELS,
  getTileSetName,
  type ColorScheme,
  type TileLayer,
} from '../../../src/device/map/tileLayers';

const archivesByName = new Map<string, Promise<Unzipped>>();

async function fetchArchive(name: string): Promise<Unzipped> {
  const response = await fetch(`/tiles/${name}.zip`);
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}.`);
  }
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function loadArchive(name: string): Promise<Unzipped> {
  const archive = archivesByName.get(name) ?? fetchArchive(name);
  archivesByName.set(name, archive);
  return archive;
}

/** Draws one layer of the tile pack the way react-native-maps does. */
export class ArchiveTileLayer extends GridLayer {
  private readonly layer: TileLayer;
  private readonly archiveName: string;

  constructor(layer: TileLayer, colorScheme: ColorScheme, zIndex: number) {
    // Leaflet rounds a fractional zoom before it compares it with these limits.
    super({ minZoom: layer.minZoom, maxZoom: layer.maxZoom, zIndex });
    this.layer = layer;
    this.archiveName = getTileSetName(colorScheme, layer.name);
  }

  protected createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE_PIXELS;
    canvas.height = TILE_SIZE_PIXELS;
    // Hides the hairline gaps between tiles at a fractional zoom.
    canvas.style.mixBlendMode = 'plus-lighter';
    this.drawTile(canvas, tile).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { x, y, z }: Coords) {
    const archive = await loadArchive(this.archiveName);
    const highestZoom = Math.min(z, this.layer.maxNativeZoom);
    const lowestZoom = Math.min(highestZoom, z - FALLBACK_LEVEL_COUNT);

    for (let zoom = highestZoom; zoom >= lowestZoom; zoom--) {
      const scale = 2 ** (z - zoom);
      const file =
        archive[`${zoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`];
      if (file) {
        const image = await createImageBitmap(new Blob([file.slice()]));
        const size = TILE_SIZE_PIXELS;
        canvas
          .getContext('2d')
          ?.drawImage(
            image,
            -(x % scale) * size,
            -(y % scale) * size,
            size * scale,
            size * scale,
          );
        image.close();
        return;
      }
    }
  }
}
