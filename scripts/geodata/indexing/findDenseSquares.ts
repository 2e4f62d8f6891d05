import { getSquareId } from '../../../functions/src/geocoding/data/cellGrid';
import type { SourcePoint } from '../pointStore';
import { groupBy } from '../../shared/groupBy';

const MIN_ADDRESS_COUNT = 100;
const MIN_STREET_SAMPLE_COUNT = 150;

/** Squares with both a street map and an address register. */
export function findDenseSquares(points: readonly SourcePoint[]): Set<number> {
  const squareIds = new Set<number>();
  for (const [squareId, squarePoints] of groupBy(points, getSquareId)) {
    const sampleCount = squarePoints.filter(
      point => point.houseNumber === '',
    ).length;
    const addressCount = squarePoints.length - sampleCount;
    if (
      addressCount >= MIN_ADDRESS_COUNT &&
      sampleCount >= MIN_STREET_SAMPLE_COUNT
    ) {
      squareIds.add(squareId);
    }
  }
  return squareIds;
}
