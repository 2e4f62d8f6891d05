import { getSquareId } from '../../../functions/src/geocoding/data/cellGrid';
import { NUMBER_STEP } from '../../../functions/src/geocoding/houseNumbering';
import type { SourcePoint } from '../pointStore';
import { groupBy } from '../../shared/groupBy';

const MIN_ADDRESS_COUNT = 100;
const MIN_STREET_SAMPLE_COUNT = 150;
/** A register has about 0.6; a list of shelters in a city centre has under 0.25. */
const MIN_CONSECUTIVE_SHARE = 0.25;

/** The share of house numbers that the next number on their side of the street follows. */
function getConsecutiveShare(addresses: readonly SourcePoint[]): number {
  const getKeys = (step: number) =>
    new Set(
      addresses.map(
        ({ street, houseNumber }) =>
          `${street} ${parseInt(houseNumber, 10) + step}`,
      ),
    );
  const keys = getKeys(0);
  const nextKeys = [...getKeys(NUMBER_STEP)];
  return nextKeys.filter(key => keys.has(key)).length / keys.size;
}

function isDense(points: readonly SourcePoint[]): boolean {
  const addresses = points.filter(point => point.houseNumber !== '');
  return (
    addresses.length >= MIN_ADDRESS_COUNT &&
    points.length - addresses.length >= MIN_STREET_SAMPLE_COUNT &&
    getConsecutiveShare(addresses) >= MIN_CONSECUTIVE_SHARE
  );
}

/** Squares with both a street map and an address register. */
export function findDenseSquares(points: readonly SourcePoint[]): Set<number> {
  const squareIds = new Set<number>();
  for (const [squareId, squarePoints] of groupBy(points, getSquareId)) {
    if (isDense(squarePoints)) {
      squareIds.add(squareId);
    }
  }
  return squareIds;
}
