import type { Coordinates } from '@kapsel/domain/geo';
import { isInsideBounds } from '@kapsel/domain/mapQuery';
import manifest from '../../../assets/tiles/manifest.json';
import type { MapCamera } from '../../device/map/map.types';
import {
  CITY_ZOOM,
  MAIN_ROAD_ZOOM,
  NEIGHBORHOOD_ZOOM,
  TOWN_ZOOM,
} from './zoomLevels';

function hasStreets(point: Coordinates): boolean {
  return manifest.regions.some(({ bounds }) => isInsideBounds(point, bounds));
}

/** Whether the camera is close enough for streets where the pack has none. */
export function isOutsideStreetCoverage({ center, zoom }: MapCamera): boolean {
  return zoom >= CITY_ZOOM && !hasStreets(center);
}

/** The closest view of `center` in which the tiles are sharp and labelled. */
export function getLegibleCamera(center: Coordinates): MapCamera {
  return { center, zoom: hasStreets(center) ? NEIGHBORHOOD_ZOOM : TOWN_ZOOM };
}

/** The default view of the pins around `center`. */
export function getPinCamera(center: Coordinates): MapCamera {
  return {
    center,
    zoom: hasStreets(center) ? NEIGHBORHOOD_ZOOM : MAIN_ROAD_ZOOM,
  };
}
