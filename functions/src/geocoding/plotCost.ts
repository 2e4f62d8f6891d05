import type { Cell } from './data/cellCache';
import {
  getGapDensity,
  getLetterGapDensity,
  getVacancyDistance,
  listNumberedHouses,
} from './houseNumbering';
import { getObstruction, measureRoadside, UNKNOWN_ROADSIDE } from './roadside';
import { findStreetAxis } from './streetAxis';
import { getStreetCost } from './streetCost';
import {
  getDistanceBetween,
  type NearbyPoint,
  type StreetEvidence,
} from './streetEvidence';

// A conditional logit, fitted on held-out addresses (see docs/gazetteer.md).
// A positive weight means that a larger value makes the street less likely.
const WEIGHTS = {
  streetCost: 1.08,
  lineDistance: 0.94,
  // An estate has no centre line, so this offsets `lineDistance`.
  isEstate: -1.74,
  secondHouseDistance: 1.28,
  houseSpacing: -0.56,
  vacancyDistance: 0.78,
  gapDensity: -0.35,
  letterGapDensity: -0.85,
  // Distant houses leave room for a plot; `streetCost` already rewards close ones.
  sameSideDistance: -0.56,
  oppositeSideDistance: -0.67,
  setbackDifference: 0.49,
  precedesFirstHouse: -0.55,
  obstruction: 0.94,
};
const FEATURE_NAMES = Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[];
/** Added to each distance, since differences below the data's precision mean little. */
const SMOOTHING_METERS = 5;
const MIN_DENSITY = 1e-5;
const ESTATE_PREFIX = 'os. ';

function getLogDistance(distance: number): number {
  return Math.log(distance + SMOOTHING_METERS);
}

/** From the nearest house to its closest neighbour. */
function getHouseSpacing([nearest, ...others]: readonly NearbyPoint[]):
  number | undefined {
  return nearest && others.length > 0
    ? Math.min(...others.map(other => getDistanceBetween(nearest, other)))
    : undefined;
}

/**
 * Low when the point could be a plot of `street` that the data lacks. It decides
 * corners, where distances alone do not, and is slower than `getStreetCost`.
 * Evidence that is missing counts as lying at `radiusMeters`.
 */
export function getPlotCost(
  cell: Cell,
  street: StreetEvidence,
  nearbyStreets: readonly StreetEvidence[],
  radiusMeters: number,
): number {
  const houses = listNumberedHouses(cell, street);
  const axis = findStreetAxis(street);
  const roadside = axis ? measureRoadside(axis, houses) : UNKNOWN_ROADSIDE;
  const otherStreets = nearbyStreets.filter(other => other !== street);
  const features: typeof WEIGHTS = {
    streetCost: Math.log(getStreetCost(street, radiusMeters)),
    lineDistance: getLogDistance(
      axis?.lineDistance ?? street.nearestSample?.distance ?? radiusMeters,
    ),
    isEstate: Number(cell.texts[street.streetId]!.startsWith(ESTATE_PREFIX)),
    secondHouseDistance: getLogDistance(houses[1]?.distance ?? radiusMeters),
    houseSpacing: getLogDistance(getHouseSpacing(houses) ?? radiusMeters),
    vacancyDistance: getLogDistance(getVacancyDistance(houses)),
    gapDensity: Math.log(getGapDensity(houses) + MIN_DENSITY),
    letterGapDensity: Math.log(getLetterGapDensity(houses) + MIN_DENSITY),
    sameSideDistance: getLogDistance(roadside.sameSideDistance ?? radiusMeters),
    oppositeSideDistance: getLogDistance(
      roadside.oppositeSideDistance ?? radiusMeters,
    ),
    setbackDifference: getLogDistance(roadside.setbackDifference),
    precedesFirstHouse: Number(roadside.precedesFirstHouse),
    obstruction: axis ? getObstruction(axis, otherStreets) : 0,
  };
  return Math.exp(
    FEATURE_NAMES.reduce(
      (sum, name) => sum + WEIGHTS[name] * features[name],
      0,
    ),
  );
}
