import { getDistanceToSegment } from './planeGeometry';
import type { StreetEvidence } from './streetEvidence';

// The constants were chosen with `npm run geodata:evaluate`.
const SECOND_HOUSE_WEIGHT = 0.25;
const LINE_DISTANCE_EXPONENT = 1.7;
/** Houses stand far back from some streets, and housing estates have no line. */
const MAX_LINE_DISTANCE_METERS = 50;
/** Nearer than this to an address point, the point is probably that house. */
export const HOUSE_RADIUS_METERS = 4;

/**
 * Low when both the street's houses and its centre line are close. A point
 * between two houses is close to their row, even when it is close to neither.
 * Evidence that is missing counts as lying at `radiusMeters`.
 */
export function getStreetCost(
  { addresses, nearestAddress, nearestSample }: StreetEvidence,
  radiusMeters: number,
): number {
  const houseDistance = nearestAddress?.distance ?? radiusMeters;
  let rowDistance = houseDistance;
  let secondHouseDistance = radiusMeters;
  for (const address of addresses) {
    if (nearestAddress && address !== nearestAddress) {
      rowDistance = Math.min(
        rowDistance,
        getDistanceToSegment(nearestAddress, address),
      );
      secondHouseDistance = Math.min(secondHouseDistance, address.distance);
    }
  }
  const lineDistance = Math.min(
    nearestSample?.distance ?? radiusMeters,
    MAX_LINE_DISTANCE_METERS,
  );
  const houseCost = rowDistance + SECOND_HOUSE_WEIGHT * secondHouseDistance;
  const discount = Math.min(1, houseDistance / HOUSE_RADIUS_METERS) ** 2;
  return discount * houseCost * lineDistance ** LINE_DISTANCE_EXPONENT;
}
