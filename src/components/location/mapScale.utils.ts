import type { MapCamera } from '../../device/map/map.types';

const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 156_543;

/** The distance that one screen point spans at the camera's centre. */
export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  const latitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return (EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * latitudeScale) / 2 ** zoom;
}
