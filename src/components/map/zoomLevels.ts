export { MAX_ZOOM, MIN_ZOOM } from '../../device/map/tileLayers';

/** All of Poland fits the width of a phone. */
/** The closest view with town names outside the cities that have streets. */
export const TOWN_ZOOM = 11;
/** About 9 km across a phone. */
export const CITY_ZOOM = 12;
/** About 1 km across a phone, with buildings and street names. */
export const NEIGHBORHOOD_ZOOM = 15;
/** About 500 m across a phone. */
export const STREET_ZOOM = 16;
