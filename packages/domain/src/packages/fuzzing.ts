import { type Coordinates, getDistanceMeters } from '../geo';
import { FUZZ_RADIUS_METERS } from './limits';

// Half of the cell's diagonal, 141 m, is within FUZZ_RADIUS_METERS.
const CELL_SIZE_METERS = 200;
const METERS_PER_LATITUDE_DEGREE = 111_195;
const LATITUDE_STEP = CELL_SIZE_METERS / METERS_PER_LATITUDE_DEGREE;

function roundToCellCenter(degrees: number, step: number): number {
  return (Math.floor(degrees / step) + 0.5) * step;
}

function getCellCenter(exactPoint: Coordinates): Coordinates {
  const lat = roundToCellCenter(exactPoint.lat, LATITUDE_STEP);
  const longitudeStep = LATITUDE_STEP / Math.cos((lat * Math.PI) / 180);
  return { lat, lng: roundToCellCenter(exactPoint.lng, longitudeStep) };
}

/**
 * The centre of a fixed grid cell, so that reposts cannot be averaged. The
 * first of the giver's `earlierPublicPoints` within the radius takes precedence,
 * so that GPS noise does not reveal an address at the edge of a cell.
 */
export function getPublicPoint(
  exactPoint: Coordinates,
  earlierPublicPoints: readonly Coordinates[],
): Coordinates {
  return (
    earlierPublicPoints.find(
      point => getDistanceMeters(point, exactPoint) <= FUZZ_RADIUS_METERS,
    ) ?? getCellCenter(exactPoint)
  );
}
