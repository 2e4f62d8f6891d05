/** Metres east and north. As a position, it is relative to the point being looked up. */
export interface Vector {
  x: number;
  y: number;
}

export function getDistanceBetween(first: Vector, second: Vector): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** From the origin to the nearest point of the segment. */
export function getDistanceToSegment(start: Vector, end: Vector): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    -(start.x * deltaX + start.y * deltaY) /
    (deltaX * deltaX + deltaY * deltaY);
  // `projection` is NaN for a segment of length 0.
  const fraction = projection > 0 ? Math.min(projection, 1) : 0;
  const x = start.x + fraction * deltaX;
  const y = start.y + fraction * deltaY;
  return Math.sqrt(x * x + y * y);
}
