import { map as createMap, type Map as LeafletMap } from 'leaflet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { clampToBounds } from '../../../src/device/map/camera.utils';
import type {
  MapCamera,
  MapViewProps,
  MapViewport,
} from '../../../src/device/map/map.types';
import {
  MAP_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../src/device/map/tileLayers';

function getViewport(map: LeafletMap): MapViewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}

/** Creates a Leaflet map in `container` and tracks its viewport. */
export function useLeafletMap(
  container: HTMLElement | null,
  { initialCamera, isInteractive, onPress, onViewportChange }: MapViewProps,
) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const startCamera = useRef(initialCamera);
  const handlePress = useEffectEvent(() => onPress?.());
  const handleMoveEnd = useEffectEvent((movedMap: LeafletMap) => {
    const nextViewport = getViewport(movedMap);
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  });

  useEffect(() => {
    if (!container) {
      return;
    }
    const { center, zoom } = startCamera.current;
    const createdMap = createMap(container, {
      center,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      // A zoom animation that outlives its map throws in Leaflet.
      zoomAnimation: false,
      fadeAnimation: false,
      trackResize: false,
      dragging: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
      keyboard: isInteractive,
      boxZoom: false,
    })
      .on('click', () => handlePress())
      .on('moveend', () => handleMoveEnd(createdMap))
      .on('dragend', () => {
        const draggedCenter = createdMap.getCenter();
        const allowedCenter = clampToBounds(draggedCenter, MAP_BOUNDS);
        if (!draggedCenter.equals(allowedCenter)) {
          createdMap.panTo(allowedCenter);
        }
      });

    // A screen in the background has no size, and its viewport stays as it was.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        createdMap.invalidateSize();
        handleMoveEnd(createdMap);
      }
    });
    resizeObserver.observe(container);
    setMap(createdMap);

    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [container, isInteractive]);

  const moveTo = useCallback(
    (camera: MapCamera) => {
      startCamera.current = camera;
      map?.setView(camera.center, camera.zoom);
    },
    [map],
  );

  return { map, viewport, moveTo };
}
