import manifest from '../../../assets/tiles/manifest.json';
import type { MapCamera } from '../../device/map/map.types';
import { CITY_ZOOM } from './zoomLevels';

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
