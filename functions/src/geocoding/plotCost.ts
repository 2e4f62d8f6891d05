import type { Cell } from './data/cellCache';
import {
  getGapDensity,
  getVacancyDistance,
  listNumberedHouses,
} from './houseNumbering';
import { getDistanceToSegment, getStreetCost } from './streetCost';
import type { NearbyPoint, StreetEvidence } from './streetEvidence';

// A conditional logit, fitted on held-out addresses (see docs/gazetteer.md).
// A positive exponent means that a larger value makes the street less likely.
const EXPONENTS = {
  streetCost: 1.1,
  lineDistance: 0.83,
  secondHouseDistance: 0.75,
  houseSpacing: -0.55,
  vacancyDistance: 0.66,
  gapDensity: -0.45,
  depthRatio: 0.81,
};
/** Added to each distance, since differences below the data's precision mean little. */
const SMOOTHING_METERS = 5;
const MIN_GAP_DENSITY = 1e-5;
const DEPTH_HOUSE_COUNT = 12;

function getLineDistance(street: StreetEvidence): number | undefined {
  const { nearestSample, secondSample } = street;
  return nearestSample && secondSample
    ? getDistanceToSegment(nearestSample, secondSample)
    : nearestSample?.distance;
}

/** From the nearest house to its closest neighbour. */
function getHouseSpacing([nearest, ...others]: readonly NearbyPoint[]):
  number | undefined {
  return nearest && others.length > 0
    ? Math.min(
        ...others.map(({ x, y }) => Math.hypot(x - nearest.x, y - nearest.y)),
      )
    : undefined;
}

/** Above 1 when the point lies further from the street than every house on its side. */
function getDepthRatio(
  { nearestSample: start, secondSample: end }: StreetEvidence,
  houses: readonly NearbyPoint[],
): number {
  if (!start || !end) {
    return 1;
  }
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const length = Math.hypot(deltaX, deltaY) || 1;
  const getSignedSetback = (x: number, y: number) =>
    ((x - start.x) * deltaY - (y - start.y) * deltaX) / length;

  const pointSetback = getSignedSetback(0, 0);
  const side = Math.sign(pointSetback);
  const deepestSetback = Math.max(
    ...houses
      .slice(0, DEPTH_HOUSE_COUNT)
      .map(({ x, y }) => side * getSignedSetback(x, y)),
  );
  const ratio =
    (Math.abs(pointSetback) + SMOOTHING_METERS) /
    (deepestSetback + SMOOTHING_METERS);
  return deepestSetback > 0 ? Math.max(1, ratio) : 1;
}

/**
 * Low when the point could be a plot of `street` that the data lacks. It decides
 * corners, where distances alone do not, and is slower than `getStreetCost`.
 * Evidence that is missing counts as lying at `radiusMeters`.
 */
export function getPlotCost(
  cell: Cell,
  street: StreetEvidence,
  radiusMeters: number,
): number {
  const houses = listNumberedHouses(cell, street);
  const smooth = (distance = radiusMeters) => distance + SMOOTHING_METERS;
  return (
    getStreetCost(street, radiusMeters) ** EXPONENTS.streetCost *
    smooth(getLineDistance(street)) ** EXPONENTS.lineDistance *
    smooth(houses[1]?.distance) ** EXPONENTS.secondHouseDistance *
    smooth(getHouseSpacing(houses)) ** EXPONENTS.houseSpacing *
    smooth(getVacancyDistance(houses)) ** EXPONENTS.vacancyDistance *
    (getGapDensity(houses) + MIN_GAP_DENSITY) ** EXPONENTS.gapDensity *
    getDepthRatio(street, houses) ** EXPONENTS.depthRatio
  );
}
