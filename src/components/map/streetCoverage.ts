import manifest from '../../../assets/tiles/manifest.json';
import type { MapCamera } from '../../device/map/map.types';
import { CITY_ZOOM, NEIGHBORHOOD_ZOOM, TOWN_ZOOM } from './zoomLevels';

/** Whether the camera is close enough for streets where the pack has none. */
export function isOutsideStreetCoverage({ center, zoom }: MapCamera): boolean {
  return (
    zoom >= CITY_ZOOM &&
    !manifest.regions.some(
      ({ bounds }) =>
        center.lat >= bounds.south &&
        center.lat <= bounds.north &&
        center.lng >= bounds.west &&
        center.lng <= bounds.east,
    )
  );
}

/** The closest view of `center` in which the tiles are sharp and labelled. */
export function getLegibleCamera(center: MapCamera['center']): MapCamera {
  const camera = { center, zoom: NEIGHBORHOOD_ZOOM };
  return isOutsideStreetCoverage(camera) ? { center, zoom: TOWN_ZOOM } : camera;
}
