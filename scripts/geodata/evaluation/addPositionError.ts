import type { Coordinates } from '@kapsel/domain/geo';
import {
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from '../../../functions/src/geocoding/data/cellGrid';

// Multiples of an irrational number spread evenly over [0, 1), and replace random numbers.
const ANGLE_STEP = (Math.sqrt(5) - 1) / 2;
const RADIUS_STEP = Math.SQRT2;

/** Adds a normally distributed error, with a standard deviation of `errorMeters` on each axis. */
export function addPositionError<Point extends Coordinates>(
  points: readonly Point[],
  errorMeters: number,
): Point[] {
  return points.map((point, index) => {
    // The Box-Muller transform.
    const angle = 2 * Math.PI * index * ANGLE_STEP;
    const quantile = (index * RADIUS_STEP) % 1;
    const radius = errorMeters * Math.sqrt(-2 * Math.log(1 - quantile));
    const northMeters = radius * Math.sin(angle);
    const eastMeters = radius * Math.cos(angle);
    return {
      ...point,
      lat: point.lat + northMeters / METERS_PER_DEGREE_LAT,
      lng: point.lng + eastMeters / getMetersPerDegreeLng(point.lat),
    };
  });
}
