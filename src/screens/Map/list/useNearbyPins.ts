import type { Coordinates } from '@kapsel/domain/geo';
import {
  getSearchOrigin,
  listCellsInRadius,
  sortByDistance,
} from '@kapsel/domain/mapQuery';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/location.slice';
import type { MapLayer, PinByLayer } from '../../../store/map/map.slice';
import { useLayerQuery } from '../../../store/map/useLayerQuery';
import type { GetCoordinates } from '../layers/layer.types';

const FIRST_RADIUS_METERS = 2000;
const WIDER_RADII_METERS = [5000, 15_000, 30_000];
/** With fewer pins than this the radius grows by itself. */
const MIN_PIN_COUNT = 5;
/** With more pins than this a wider search would read thousands. */
const MAX_PIN_COUNT_TO_WIDEN = 200;

interface NearbyOptions<Pin> {
  mapCenter: Coordinates;
  getCoordinates: GetCoordinates<Pin>;
  /** Replaces the growing radius. */
  fixedRadiusMeters?: number | null;
  now: number;
}

/** The pins around the user or the map's centre, nearest first, whatever the map's zoom. */
export function useNearbyPins<Layer extends MapLayer>(
  layer: Layer,
  {
    mapCenter,
    getCoordinates,
    fixedRadiusMeters,
    now,
  }: NearbyOptions<PinByLayer[Layer]>,
) {
  const position = useAppSelector(selectPosition);
  const origin = getSearchOrigin(position, mapCenter);
  const [grownRadius, setGrownRadius] = useState(FIRST_RADIUS_METERS);
  const radiusMeters = fixedRadiusMeters ?? grownRadius;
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
    ? WIDER_RADII_METERS.find(radius => radius > grownRadius)
    : undefined;
  if (widerRadius && entries.length < MIN_PIN_COUNT) {
    setGrownRadius(widerRadius);
  }

  return {
    entries,
    search: {
      origin,
      isAroundUser: origin === position,
      radiusMeters,
      query,
      widerRadius,
      setRadius: setGrownRadius,
    },
  };
}

export type NearbySearch = ReturnType<typeof useNearbyPins<MapLayer>>['search'];
