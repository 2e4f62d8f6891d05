import type { AreaLookup } from '../../../functions/src/geocoding/areaLookup';
import type { Area } from '../../../functions/src/geocoding/data/gazetteerData.types';
import { getGridId } from '../../../functions/src/geocoding/data/cellGrid';
import type { SourcePoint } from '../pointStore';
import { unifyStreetNames } from './unifyStreetNames';

/** Points within about 150 m of each other share an area lookup. */
const AREA_GRID_SIZE_DEGREES = 0.0015;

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
  const areasByGridId = new Map<number, Area | null>();

  function findArea(point: SourcePoint): Area | null {
    const gridId = getGridId(point, AREA_GRID_SIZE_DEGREES);
    if (!areasByGridId.has(gridId)) {
      areasByGridId.set(gridId, areaLookup.findArea(point));
    }
    return areasByGridId.get(gridId) ?? null;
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
