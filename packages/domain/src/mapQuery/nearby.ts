import { type Coordinates, getDistanceMeters } from '../geo';

const MAX_ORIGIN_OFFSET_METERS = 3000;

export interface NearbyPin<Pin> {
  pin: Pin;
  distanceMeters: number;
}

/** Distances start at the user, unless the map shows another area. */
export function getSearchOrigin(
  position: Coordinates | null,
  mapCenter: Coordinates,
): Coordinates {
  return position &&
    getDistanceMeters(position, mapCenter) <= MAX_ORIGIN_OFFSET_METERS
    ? position
    : mapCenter;
}

export function sortByDistance<Pin>(
  pins: readonly Pin[],
  origin: Coordinates,
  getCoordinates: (pin: Pin) => Coordinates,
): NearbyPin<Pin>[] {
  return pins
    .map(pin => ({
      pin,
      distanceMeters: getDistanceMeters(origin, getCoordinates(pin)),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
