import { memo } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import { getTileSetDirectory } from '../tileStore/tileDirectories';
import {
  MAX_ZOOM,
  TILE_LAYERS,
  TILE_SIZE_PIXELS,
  getTileSetName,
  type ColorScheme,
} from './tileLayers';

/** Any age stops the library from rewriting a file's date on every read. */
const TILE_CACHE_MAX_AGE_SECONDS = 1;

interface PhoneTileLayersProps {
  colorScheme: ColorScheme;
  zoomLevel: number;
}

export const PhoneTileLayers = memo(function PhoneTileLayersView({
  colorScheme,
  zoomLevel,
}: PhoneTileLayersProps) {
  return TILE_LAYERS.map((layer, index) => {
    // Android ignores `minimumZ` for tiles on disk, and would draw the backdrop
    // over the labelled overview.
    if (Platform.OS === 'android' && zoomLevel < layer.minZoom) {
      return null;
    }
    const directory = getTileSetDirectory(
      getTileSetName(colorScheme, layer.name),
    );
    return (
      <UrlTile
        key={layer.name}
        offlineMode
        tileCachePath={directory}
        tileCacheMaxAge={TILE_CACHE_MAX_AGE_SECONDS}
        // Required, but never requested in offline mode.
        urlTemplate={`file://${directory}/{z}/{x}/{y}`}
        tileSize={TILE_SIZE_PIXELS}
        minimumZ={layer.minZoom}
        // A pinch on iOS overshoots the zoom limit before the map springs back.
        maximumZ={layer.maxZoom < MAX_ZOOM ? layer.maxZoom : undefined}
        maximumNativeZ={layer.maxNativeZoom}
        shouldReplaceMapContent={layer.isOpaque}
        zIndex={index}
      />
    );
  });
});
