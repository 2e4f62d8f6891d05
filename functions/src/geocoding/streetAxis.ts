import {
  getDistanceBetween,
  getDistanceToSegment,
  type Vector,
} from './planeGeometry';
import {
  getNearer,
  type NearbyPoint,
  type StreetEvidence,
} from './streetEvidence';

/** Overlapping sources sample one line twice, and samples this close give no direction. */
const MIN_SEGMENT_LENGTH_METERS = 8;

/** A street's centre line beside the point being looked up. Lengths are in metres. */
export interface StreetAxis {
  lineDistance: number;
  pointSetback: number;
  /** A unit vector across the street, from the point towards the centre line. */
  direction: Vector;
  /** Across the street from the centre line; positive on the point's side. */
  getSetback(house: NearbyPoint): number;
  /** Along the street from the point; the sign tells the direction. */
  getOffset(house: NearbyPoint): number;
}

/** Returns null when `street` has too few samples to give a direction. */
export function findStreetAxis(street: StreetEvidence): StreetAxis | null {
  const start = street.nearestSample;
  let end: NearbyPoint | null = null;
  for (const sample of street.samples) {
    if (
      start &&
      getDistanceBetween(start, sample) > MIN_SEGMENT_LENGTH_METERS
    ) {
      end = getNearer(end, sample);
    }
  }
  if (!start || !end) {
    return null;
  }
  const length = getDistanceBetween(start, end);
  const unitX = (end.x - start.x) / length;
  const unitY = (end.y - start.y) / length;
  const signedSetback = start.y * unitX - start.x * unitY;
  const side = signedSetback < 0 ? -1 : 1;
  return {
    lineDistance: getDistanceToSegment(start, end),
    pointSetback: Math.abs(signedSetback),
    direction: { x: -side * unitY, y: side * unitX },
    getSetback: ({ x, y }) => side * (signedSetback + x * unitY - y * unitX),
    getOffset: ({ x, y }) => x * unitX + y * unitY,
  };
}
