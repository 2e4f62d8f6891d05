import type { AreaLookup } from '../../../functions/src/geocoding/areaLookup';
import type { Area } from '../../../functions/src/geocoding/data/gazetteerData.types';
import type { SourcePoint } from '../pointStore';
import { unifyStreetNames } from './unifyStreetNames';

/** Points in one square of about 100 m share an area lookup. */
const AREA_SQUARES_PER_DEGREE = 1000;

export interface ResolvedPoint extends SourcePoint {
  streetSpellings: string[];
  area: Area;
}

/** Gives one cell's points their final street and locality. Drops those abroad. */
export function resolvePoints(
  points: readonly SourcePoint[],
  areaLookup: AreaLookup,
): ResolvedPoint[] {
  const streetNames = unifyStreetNames(points);
  const areasBySquare = new Map<string, Area | null>();

  function findArea(point: SourcePoint): Area | null {
    const row = Math.round(point.lat * AREA_SQUARES_PER_DEGREE);
    const column = Math.round(point.lng * AREA_SQUARES_PER_DEGREE);
    const square = `${row} ${column}`;
    if (!areasBySquare.has(square)) {
      areasBySquare.set(square, areaLookup.findArea(point));
    }
    return areasBySquare.get(square) ?? null;
  }

  return points.flatMap(point => {
    const area = findArea(point);
    const { name, spellings } = streetNames.get(point.street)!;
    return area
      ? {
          lat: point.lat,
          lng: point.lng,
          street: name,
          houseNumber: point.houseNumber,
          locality: point.locality || area.locality,
          streetSpellings: spellings,
          area,
        }
      : [];
  });
}
