import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import type { Wall } from '../wall';

/** A shorter edge is a porch or a bay, and says little about where the building faces. */
const MIN_WALL_LENGTH_METERS = 3;
/** A longer edge is a mapping error, and could overflow a tile's 16-bit offsets. */
const MAX_WALL_LENGTH_METERS = 1000;

function listEdges(outline: readonly Coordinates[]): Wall[] {
  return outline
    .slice(1)
    .map((end, index) => ({ start: outline[index]!, end }));
}

/** The shoelace formula. */
function isClockwise(outline: readonly Coordinates[]): boolean {
  const signedArea = listEdges(outline).reduce(
    (sum, { start, end }) =>
      sum + (end.lng - start.lng) * (end.lat + start.lat),
    0,
  );
  return signedArea > 0;
}

/** `outline` repeats its first vertex at the end, and may run in either direction. */
export function listWalls(outline: readonly Coordinates[]): Wall[] {
  const vertices = isClockwise(outline) ? [...outline].reverse() : outline;
  return listEdges(vertices).filter(({ start, end }) => {
    const length = getDistanceMeters(start, end);
    return length >= MIN_WALL_LENGTH_METERS && length <= MAX_WALL_LENGTH_METERS;
  });
}
