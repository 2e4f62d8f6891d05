import { type Coordinates, getDistanceMeters } from '@kapsel/domain/geo';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getPinCamera } from '../../components/map/streetCoverage';
import { DISTRICT_ZOOM, TOWN_ZOOM } from '../../components/map/zoomLevels';
import type {
  MapCamera,
  MapHandle,
  MapViewport,
} from '../../device/map/map.types';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cameraMoved, selectCamera } from '../../store/map/map.slice';

const ZOOM_IN_STEP = 2.5;
const UNMOVED_TOLERANCE_METERS = 50;
/** The band above the sheet, as fractions of the map's height from its top. */
const UNCOVERED_BAND = { top: 0.24, middle: 0.3, bottom: 0.34 };

function getCityCamera(center: Coordinates): MapCamera {
  return { center, zoom: Math.min(getPinCamera(center).zoom, DISTRICT_ZOOM) };
}

/** Starts where the map was last, and moves to the user's first fix or a newly chosen city. */
export function useMapCamera() {
  const dispatch = useAppDispatch();
  const { position, city, referencePoint } = useUserLocation();
  const lastCamera = useAppSelector(selectCamera);
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [initialCamera] = useState<MapCamera>(() =>
    position
      ? getPinCamera(position)
      : (lastCamera ?? getCityCamera(referencePoint)),
  );

  const isAwaitingFixRef = useRef(position === null);
  useEffect(() => {
    if (isAwaitingFixRef.current && position && viewport) {
      isAwaitingFixRef.current = false;
      const offset = getDistanceMeters(viewport.center, initialCamera.center);
      // A late fix does not take the map away from where the user has moved it.
      if (offset < UNMOVED_TOLERANCE_METERS) {
        mapRef.current?.moveTo(getPinCamera(position));
      }
    }
  }, [position, viewport, initialCamera]);

  const shownCityRef = useRef(city);
  useEffect(() => {
    if (city && city !== shownCityRef.current) {
      shownCityRef.current = city;
      mapRef.current?.moveTo(getCityCamera(city.coordinates));
    }
  }, [city]);

  const handleViewportChange = useCallback(
    (nextViewport: MapViewport) => {
      const { center, zoom } = nextViewport;
      setViewport(nextViewport);
      dispatch(cameraMoved({ center, zoom }));
    },
    [dispatch],
  );

  const { center, zoom } = viewport ?? initialCamera;

  function centerOn(point: Coordinates) {
    mapRef.current?.moveTo({
      center: point,
      zoom: Math.max(zoom, getPinCamera(point).zoom),
    });
  }

  function zoomInOn(point: Coordinates) {
    mapRef.current?.moveTo({ center: point, zoom: zoom + ZOOM_IN_STEP });
  }

  function zoomOutToTowns() {
    mapRef.current?.moveTo({ center, zoom: TOWN_ZOOM });
  }

  function moveAboveSheet(point: Coordinates) {
    if (!viewport) {
      return;
    }
    const { north, south } = viewport.bounds;
    const fraction = (north - point.lat) / (north - south);
    if (fraction < UNCOVERED_BAND.top || fraction > UNCOVERED_BAND.bottom) {
      const lat = point.lat - (0.5 - UNCOVERED_BAND.middle) * (north - south);
      mapRef.current?.moveTo({ center: { lat, lng: point.lng }, zoom });
    }
  }

  return {
    mapRef,
    initialCamera,
    viewport,
    center,
    zoom,
    handleViewportChange,
    centerOn,
    zoomInOn,
    zoomOutToTowns,
    moveAboveSheet,
  };
}

export type MapCameraControls = ReturnType<typeof useMapCamera>;
