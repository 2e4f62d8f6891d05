import { type Coordinates, getDistanceMeters } from '@kapsel/domain/geo';
import {
  getSearchOrigin,
  listCellsInRadius,
  sortByDistance,
} from '@kapsel/domain/mapQuery';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/location.slice';
import type { MapLayer, PinByLayer } from '../../store/map/map.slice';
import { useLayerQuery } from '../../store/map/useLayerQuery';

const FIRST_RADIUS_METERS = 2000;
const MAX_RADIUS_METERS = 30_000;
const WIDER_RADII_METERS = [5000, 15_000, MAX_RADIUS_METERS];
/** Rounding keeps the query stable while the user moves. */
const RADIUS_STEP_METERS = 1000;
/** With fewer usable pins than this the radius grows by itself. */
const MIN_PIN_COUNT = 5;
/** With more pins than this a wider search would read thousands. */
const MAX_PIN_COUNT_TO_WIDEN = 200;

interface NearbyOptions<Pin> {
  mapCenter: Coordinates;
  getCoordinates: (pin: Pin) => Coordinates;
  /** Replaces the growing radius. */
  fixedRadiusMeters?: number | null;
  /** The search also covers the first radius around each of these. */
  coveredPoints?: readonly Coordinates[];
  isUsable: (pin: Pin, origin: Coordinates) => boolean;
  now: number;
}

function getCoveringRadius(
  origin: Coordinates,
  points: readonly Coordinates[],
) {
  const distances = points.map(point => getDistanceMeters(origin, point));
  const stepCount = Math.ceil(Math.max(0, ...distances) / RADIUS_STEP_METERS);
  return Math.min(
    FIRST_RADIUS_METERS + stepCount * RADIUS_STEP_METERS,
    MAX_RADIUS_METERS,
  );
}

/** The pins around the user or the map's centre, nearest first, whatever the map's zoom. */
export function useNearbyPins<Layer extends MapLayer>(
  layer: Layer,
  {
    mapCenter,
    getCoordinates,
    fixedRadiusMeters,
    coveredPoints = [],
    isUsable,
    now,
  }: NearbyOptions<PinByLayer[Layer]>,
) {
  const position = useAppSelector(selectPosition);
  const origin = getSearchOrigin(position, mapCenter);
  const [grownRadius, setGrownRadius] = useState(FIRST_RADIUS_METERS);
  const radiusMeters =
    fixedRadiusMeters ??
    Math.max(grownRadius, getCoveringRadius(origin, coveredPoints));
  const cells = useMemo(
    () => listCellsInRadius(origin, radiusMeters),
    [origin, radiusMeters],
  );
  const query = useLayerQuery(layer, { mode: 'pins', cells }, now);

  const entries = useMemo(
    () =>
      sortByDistance(
        Object.values(query.pinsById),
        origin,
        getCoordinates,
      ).filter(entry => entry.distanceMeters <= radiusMeters),
    [query.pinsById, origin, getCoordinates, radiusMeters],
  );

  const canWiden =
    !fixedRadiusMeters &&
    query.isComplete &&
    entries.length <= MAX_PIN_COUNT_TO_WIDEN;
  const widerRadius = canWiden
    ? WIDER_RADII_METERS.find(radius => radius > radiusMeters)
    : undefined;
  const usableEntries = entries.filter(({ pin }) => isUsable(pin, origin));
  if (widerRadius && usableEntries.length < MIN_PIN_COUNT) {
    setGrownRadius(widerRadius);
  }

  return {
    entries,
    usableEntries,
    search: {
      isAroundUser: origin === position,
      radiusMeters,
      query,
      widerRadius,
      setRadius: setGrownRadius,
    },
  };
}

export type NearbySearch = ReturnType<typeof useNearbyPins<MapLayer>>['search'];
