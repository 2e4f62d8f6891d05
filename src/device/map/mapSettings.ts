/** Markers closer than this on the screen merge into a cluster. */
export const CLUSTER_RADIUS_POINTS = 52;

/** The space that `fitCoordinates` leaves around the points. */
export const FIT_PADDING_POINTS = 64;
/** `fitCoordinates` stops at the highest zoom whose tiles are not enlarged. */
export const MAX_FIT_ZOOM = 16;

export const CIRCLE_STROKE_WIDTH = 1.5;
export const LINE_STROKE_WIDTH = 4;
