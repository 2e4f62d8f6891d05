import { isVacant, NUMBER_STEP, type NumberedHouse } from './houseNumbering';
import type { NearbyWall } from './nearestWall';
import type { StreetAxis } from './streetAxis';
import type { StreetEvidence } from './streetEvidence';

const ROW_HOUSE_COUNT = 16;
const SETBACK_HOUSE_COUNT = 4;
const DEFAULT_SETBACK_DIFFERENCE_METERS = 30;
/** Setbacks that differ by less than this belong to one row of houses. */
const ROW_DEPTH_METERS = 5;
const PLOT_WIDTH_METERS = 15;
/** An entrance is about this close to its wall. */
const ENTRANCE_DEPTH_METERS = 3;

/** Where the point being looked up lies among the houses along one street. */
export interface Roadside {
  /** Near 0 when the point is in line with a neighbouring house. */
  setbackDifference: number;
  /** The log of how many times further back the point is than the nearest houses; at least 0. */
  excessSetback: number;
  /** The numbers start next to the point, and the one before them is vacant. */
  precedesFirstHouse: boolean;
}

export const UNKNOWN_ROADSIDE: Roadside = {
  setbackDifference: DEFAULT_SETBACK_DIFFERENCE_METERS,
  excessSetback: 0,
  precedesFirstHouse: false,
};

function isBeforeFirstHouse(
  axis: StreetAxis,
  row: readonly NumberedHouse[],
  houses: readonly NumberedHouse[],
): boolean {
  const first = row[0]!;
  const direction = Math.sign(axis.getOffset(first));
  return (
    isVacant(first.number - NUMBER_STEP, houses) &&
    row.every(
      house =>
        house.number >= first.number &&
        Math.sign(axis.getOffset(house)) === direction,
    )
  );
}

function getExcessSetback(
  axis: StreetAxis,
  houses: readonly NumberedHouse[],
): number {
  if (houses.length === 0) {
    return 0;
  }
  const setbacks = houses
    .slice(0, SETBACK_HOUSE_COUNT)
    .map(house => Math.abs(axis.getSetback(house)));
  const ratio =
    (axis.pointSetback + ROW_DEPTH_METERS) /
    (Math.max(...setbacks) + ROW_DEPTH_METERS);
  return Math.max(0, Math.log(ratio));
}

/** `houses` must be sorted nearest first. */
export function measureRoadside(
  axis: StreetAxis,
  houses: readonly NumberedHouse[],
): Roadside {
  const nearest = houses.slice(0, ROW_HOUSE_COUNT);
  const row = nearest.filter(house => axis.getSetback(house) > 0);
  const excessSetback = getExcessSetback(axis, houses);
  if (row.length === 0) {
    return { ...UNKNOWN_ROADSIDE, excessSetback };
  }
  const differences = row
    .slice(0, SETBACK_HOUSE_COUNT)
    .map(house => Math.abs(axis.getSetback(house) - axis.pointSetback));
  return {
    setbackDifference: Math.min(...differences),
    excessSetback,
    precedesFirstHouse: isBeforeFirstHouse(axis, row, houses),
  };
}

/** From 0 to 1, where a house of `otherStreets` stands right between the point and the street. */
export function getObstruction(
  axis: StreetAxis,
  otherStreets: readonly StreetEvidence[],
): number {
  let minOffset = Infinity;
  for (const { addresses } of otherStreets) {
    for (const house of addresses) {
      const setback = axis.getSetback(house);
      if (setback > 0 && setback < axis.pointSetback - ROW_DEPTH_METERS) {
        minOffset = Math.min(minOffset, Math.abs(axis.getOffset(house)));
      }
    }
  }
  return Math.exp(-((minOffset / PLOT_WIDTH_METERS) ** 2));
}

/** From 0 to 1, where the point is on a wall that faces the street, as an entrance is. */
export function getFrontage(
  { direction }: StreetAxis,
  { distance, normal }: NearbyWall,
): number {
  const cosine = normal.x * direction.x + normal.y * direction.y;
  const closeness = Math.exp(-((distance / ENTRANCE_DEPTH_METERS) ** 2));
  return Math.max(0, cosine) ** 2 * closeness;
}
