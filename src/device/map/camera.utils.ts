import type { Bounds, Coordinates } from '@kapsel/domain/geo';
import type { LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapViewport } from './map.types';
import { FIT_PADDING_POINTS, MAX_FIT_ZOOM } from './mapSettings';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE_POINTS } from './tileLayers';

export interface MapSize {
  width: number;
  height: number;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampToBounds(point: Coordinates, bounds: Bounds): Coordinates {
  return {
    lat: clampNumber(point.lat, bounds.south, bounds.north),
    lng: clampNumber(point.lng, bounds.west, bounds.east),
  };
}

/** Web Mercator stretches distances by the inverse of this factor. */
function getLatitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

function getZoom(degreesPerPoint: number): number {
  return Math.log2(360 / (TILE_SIZE_POINTS * degreesPerPoint));
}

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Apple's map has no zoom level, so both platforms are driven by regions. */
export function convertCameraToRegion(
  { center, zoom }: MapCamera,
  size: MapSize,
): Region {
  const degreesPerPoint =
    360 / (TILE_SIZE_POINTS * 2 ** clampNumber(zoom, MIN_ZOOM, MAX_ZOOM));
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: degreesPerPoint * size.height * getLatitudeScale(center.lat),
    longitudeDelta: degreesPerPoint * size.width,
  };
}

export function convertRegionToViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: MapSize,
): MapViewport {
  const zoom = getZoom(longitudeDelta / size.width);
  return {
    center: { lat: latitude, lng: longitude },
    // The platforms round regions, which would report zoom 17 as 16.9996.
    zoom: Math.round(zoom * 100) / 100,
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
  };
}

/** Returns the closest camera that shows all of `points`, which is not empty. */
export function getFittingCamera(
  points: readonly Coordinates[],
  size: MapSize,
): MapCamera {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };

  const padding = Math.min(FIT_PADDING_POINTS, size.width / 4, size.height / 4);
  const degreesPerPoint = Math.max(
    (east - west) / (size.width - 2 * padding),
    (north - south) /
      getLatitudeScale(center.lat) /
      (size.height - 2 * padding),
  );
  return {
    center,
    zoom: clampNumber(getZoom(degreesPerPoint), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
