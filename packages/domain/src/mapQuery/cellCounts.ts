import { z } from 'zod';
import { MINUTE_MS } from '../common';
import { type Coordinates, coordinatesSchema, getDistanceMeters } from '../geo';
import { QUERY_LIMIT } from './queryPlan';

export const COUNT_MAX_AGE_MS = 5 * MINUTE_MS;

export const cellCountSchema = z.object({
  cell: z.string(),
  count: z.number(),
  /** The mean position of the counted documents; null when there are none. */
  centroid: coordinatesSchema.nullable(),
  countedAt: z.number(),
});

export type CellCount = z.infer<typeof cellCountSchema>;
export type CountsByCell = Readonly<Record<string, CellCount>>;

export interface CountGroup {
  cell: string;
  coordinates: Coordinates;
  count: number;
  /** True when a count stopped at `QUERY_LIMIT`. */
  isLowerBound: boolean;
}

export function listStaleCells(
  cells: readonly string[],
  countsByCell: CountsByCell,
  now: number,
): string[] {
  return cells.filter(
    cell => now - (countsByCell[cell]?.countedAt ?? 0) >= COUNT_MAX_AGE_MS,
  );
}

/** Adds each count to a larger one within `minDistanceMeters`, so that markers do not overlap. */
export function groupCounts(
  counts: readonly CellCount[],
  minDistanceMeters: number,
): CountGroup[] {
  const groups: CountGroup[] = [];
  const largestFirst = [...counts].sort(
    (first, second) => second.count - first.count,
  );
  for (const { cell, count, centroid } of largestFirst) {
    if (!centroid) {
      continue;
    }
    const neighbor = groups.find(
      group =>
        getDistanceMeters(group.coordinates, centroid) < minDistanceMeters,
    );
    if (neighbor) {
      neighbor.count += count;
    } else {
      const isLowerBound = count >= QUERY_LIMIT;
      groups.push({ cell, coordinates: centroid, count, isLowerBound });
    }
  }
  return groups;
}
