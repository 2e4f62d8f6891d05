import { TILE_LAYERS } from './tileLayers';

/** The tile layers take the indexes from 0, in their order. */
export const Z_INDEXES = {
  shape: TILE_LAYERS.length,
  markerBelowPins: TILE_LAYERS.length + 1,
  clusteredMarker: TILE_LAYERS.length + 2,
  marker: TILE_LAYERS.length + 3,
};
