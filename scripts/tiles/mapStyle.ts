import type { StyleSpecification } from 'maplibre-gl';
import type { ColorScheme } from '../../src/device/map/tileLayers';
import type { TileLevel } from './coverage';
import { SOURCE_ID, createGeometryLayers } from './geometryLayers';
import { createLabelLayers } from './labelLayers';
import { PALETTES } from './stylePalettes';

const BACKDROP_WIDTH_SCALE = 0.55;

export function createMapStyle(
  colorScheme: ColorScheme,
  { layerName, zoom }: TileLevel,
  dataUrl: string,
): StyleSpecification {
  const palette = PALETTES[colorScheme];
  return {
    version: 8,
    transition: { duration: 0, delay: 0 },
    sources: { [SOURCE_ID]: { type: 'geojson', data: dataUrl, buffer: 32 } },
    layers:
      layerName === 'backdrop'
        ? createGeometryLayers(palette, zoom, BACKDROP_WIDTH_SCALE)
        : [
            ...createGeometryLayers(palette, zoom, 1),
            ...createLabelLayers(palette, zoom),
          ],
  };
}
