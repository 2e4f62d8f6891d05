import type { Bounds } from '@kapsel/domain/geo';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;

/** A tile covers 256 points of the screen with an image of 512 pixels. */
export const TILE_SIZE_POINTS = 256;
export const TILE_SIZE_PIXELS = 512;

/** How many levels react-native-maps descends to replace a missing tile. */
export const FALLBACK_LEVEL_COUNT = 3;

/** The area within which the centre of the map stays. */
export const MAP_BOUNDS: Bounds = {
  south: 49,
  west: 14.1,
  north: 54.9,
  east: 24.2,
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export interface TileLayer {
  name: 'overview' | 'backdrop' | 'city';
  /** The layer is visible from `minZoom` to `maxZoom`. */
  minZoom: number;
  maxZoom: number;
  /** The highest zoom with tile files. Above it, those tiles are enlarged. */
  maxNativeZoom: number;
  /** Whether the layer has a tile everywhere within `MAP_BOUNDS`. */
  isOpaque: boolean;
}

/**
 * Bottom to top. The map library replaces a missing tile only with one from at
 * most three levels below, so an opaque layer lies under the cities at every
 * zoom. The backdrop has no labels, because it is enlarged up to 128 times.
 */
export const TILE_LAYERS: readonly TileLayer[] = [
  {
    name: 'overview',
    minZoom: MIN_ZOOM,
    maxZoom: 11,
    maxNativeZoom: 11,
    isOpaque: true,
  },
  {
    name: 'backdrop',
    minZoom: 12,
    maxZoom: MAX_ZOOM,
    maxNativeZoom: 10,
    isOpaque: true,
  },
  {
    name: 'city',
    minZoom: 12,
    maxZoom: MAX_ZOOM,
    maxNativeZoom: 16,
    isOpaque: false,
  },
];

/** Names a layer's archive in the pack, and its directory once installed. */
export function getTileSetName(
  colorScheme: ColorScheme,
  layerName: TileLayer['name'],
): string {
  return `${colorScheme}-${layerName}`;
}
