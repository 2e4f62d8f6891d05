import type { Cell } from './data/gazetteerData.types';
import {
  getGapDensity,
  getLetterGapDensity,
  getVacancyDistance,
  listNumberedHouses,
} from './houseNumbering';
import type { NearbyWall } from './nearestWall';
import { getDistanceBetween } from './planeGeometry';
import {
  getFrontage,
  getObstruction,
  measureRoadside,
  UNKNOWN_ROADSIDE,
} from './roadside';
import { findStreetAxis } from './streetAxis';
import { LOOKUP_RADIUS_METERS, type Candidate } from './streetCandidates';
import {
  isWithin,
  type NearbyPoint,
  type StreetEvidence,
} from './streetEvidence';

/** Added to each distance, since differences below the data's precision mean little. */
const SMOOTHING_METERS = 5;
const TYPICAL_DISTANCE_METERS = 35;
const MIN_DENSITY = 1e-5;
const ESTATE_PREFIX = 'os. ';

/** What the data holds around the point being looked up. */
interface Surroundings {
  cell: Cell;
  streets: readonly StreetEvidence[];
  wall: NearbyWall | null;
}

export type PlotFeatures = ReturnType<typeof getPlotFeatures>;

/** Negative when close and positive when far. Evidence that is missing counts as lying at the edge of the lookup. */
function getLogDistance(distance = LOOKUP_RADIUS_METERS): number {
  return Math.log((distance + SMOOTHING_METERS) / TYPICAL_DISTANCE_METERS);
}

/** From the nearest house to its closest neighbour. */
function getHouseSpacing([nearest, ...others]: readonly NearbyPoint[]):
  number | undefined {
  return nearest && others.length > 0
    ? Math.min(...others.map(other => getDistanceBetween(nearest, other)))
    : undefined;
}

function countNearerLines(
  { nearestSample }: StreetEvidence,
  otherStreets: readonly StreetEvidence[],
): number {
  const distance = nearestSample?.distance ?? LOOKUP_RADIUS_METERS;
  return otherStreets.filter(other => isWithin(other.nearestSample, distance))
    .length;
}

/** The signs that the point is a plot of `street` that the data lacks. */
export function getPlotFeatures(
  { street, cost }: Candidate,
  { cell, streets, wall }: Surroundings,
) {
  const houses = listNumberedHouses(cell, street);
  const axis = findStreetAxis(street);
  const roadside = axis ? measureRoadside(axis, houses) : UNKNOWN_ROADSIDE;
  const otherStreets = streets.filter(other => other !== street);
  const lineDistance = getLogDistance(
    axis?.lineDistance ?? street.nearestSample?.distance,
  );
  const houseDistance = getLogDistance(houses[0]?.distance);
  return {
    streetCost: Math.log(cost),
    lineDistance,
    lineRank: Math.log(1 + countNearerLines(street, otherStreets)),
    houseDistance,
    // A close line makes up for distant houses, and close houses for a distant line.
    distanceProduct: lineDistance * houseDistance,
    // An estate has no centre line, so this offsets `lineDistance`.
    isEstate: Number(cell.texts[street.streetId]!.startsWith(ESTATE_PREFIX)),
    secondHouseDistance: getLogDistance(houses[1]?.distance),
    houseSpacing: getLogDistance(getHouseSpacing(houses)),
    vacancyDistance: getLogDistance(getVacancyDistance(houses)),
    gapDensity: Math.log(getGapDensity(houses) + MIN_DENSITY),
    letterGapDensity: Math.log(getLetterGapDensity(houses) + MIN_DENSITY),
    setbackDifference: getLogDistance(roadside.setbackDifference),
    excessSetback: roadside.excessSetback,
    precedesFirstHouse: Number(roadside.precedesFirstHouse),
    obstruction: axis ? getObstruction(axis, otherStreets) : 0,
    frontage: axis && wall ? getFrontage(axis, wall) : 0,
  };
}
