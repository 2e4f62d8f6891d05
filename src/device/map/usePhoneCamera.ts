import { getDistanceMeters } from '@kapsel/domain/geo';
import { useImperativeHandle, useRef, useState } from 'react';
import type NativeMapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import {
  clampToBounds,
  convertCameraToRegion,
  convertRegionToViewport,
  getFittingCamera,
  type MapSize,
} from './camera.utils';
import type { MapCamera, MapViewProps } from './map.types';
import { MAP_BOUNDS } from './tileLayers';

const MOVE_DURATION_MS = 350;
const BOUNDS_TOLERANCE_METERS = 100;

type CameraRequest = (size: MapSize) => MapCamera;

/** Drives the native map's region. `size` is null before the first layout. */
export function usePhoneCamera(
  { ref, initialCamera, onViewportChange }: MapViewProps,
  size: MapSize | null,
) {
  const mapRef = useRef<NativeMapView>(null);
  const isMapReady = useRef(false);
  // A region's centre differs from the camera's at low zoom, so the map is sent
  // back into bounds once, not until the two agree.
  const isReturning = useRef(false);
  // The native map drops commands until it is ready.
  const pendingRequest = useRef<CameraRequest>(null);
  const [startCamera] = useState(initialCamera);
  const [zoomLevel, setZoomLevel] = useState(Math.floor(initialCamera.zoom));

  function moveCamera(request: CameraRequest) {
    if (isMapReady.current && size) {
      const region = convertCameraToRegion(request(size), size);
      mapRef.current?.animateToRegion(region, MOVE_DURATION_MS);
    } else {
      pendingRequest.current = request;
    }
  }

  useImperativeHandle(ref, () => ({
    moveTo: camera => moveCamera(() => camera),
    fitCoordinates(points) {
      if (points.length > 0) {
        moveCamera(mapSize => getFittingCamera(points, mapSize));
      }
    },
  }));

  if (!size) {
    return null;
  }
  const initialRegion = convertCameraToRegion(startCamera, size);

  const trackZoomLevel = (region: Region) =>
    setZoomLevel(Math.floor(convertRegionToViewport(region, size).zoom));

  const reportRegion = (region: Region) => {
    const viewport = convertRegionToViewport(region, size);
    trackZoomLevel(region);
    onViewportChange?.(viewport);

    const center = clampToBounds(viewport.center, MAP_BOUNDS);
    const excessMeters = getDistanceMeters(viewport.center, center);
    if (excessMeters > BOUNDS_TOLERANCE_METERS && !isReturning.current) {
      isReturning.current = true;
      moveCamera(() => ({ center, zoom: viewport.zoom }));
    } else {
      isReturning.current = false;
    }
  };

  const handleMapReady = () => {
    // The initial region is current only the first time the event fires.
    if (isMapReady.current) {
      return;
    }
    isMapReady.current = true;
    reportRegion(initialRegion);
    if (pendingRequest.current) {
      moveCamera(pendingRequest.current);
    }
  };

  return {
    zoomLevel,
    nativeProps: {
      ref: mapRef,
      initialRegion,
      onMapReady: handleMapReady,
      onRegionChange: trackZoomLevel,
      onRegionChangeComplete: reportRegion,
    },
  };
}
