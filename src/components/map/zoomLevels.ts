export { MAX_ZOOM } from '../../device/map/tileLayers';

/** The closest view with town names outside the cities that have streets. */
export const TOWN_ZOOM = 11;
/** About 9 km across a phone. */
export const CITY_ZOOM = 12;
/** The closest view in which the enlarged roads outside those cities stay legible. */
export const MAIN_ROAD_ZOOM = 13;
/** The widest whole zoom level at which those cities show pins instead of counts. */
export const DISTRICT_ZOOM = 14;
/** About 1 km across a phone, with buildings and street names. */
export const NEIGHBORHOOD_ZOOM = 15;
