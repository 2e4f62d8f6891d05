import type { Coordinates } from '@kapsel/domain/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import pointInPolygon from 'point-in-polygon-hao';
import type { Area, AreasData, Polygons } from './data/gazetteerData.types';
import { readRecord } from './data/recordTable';

const MAX_LOCALITY_DISTANCE_KM = 30;
const MAX_CACHED_GMINA_COUNT = 200;

export interface AreaLookup {
  isInPoland(coordinates: Coordinates): boolean;
  /** The nearest area in the point's gmina, or null outside Poland. */
  findArea(coordinates: Coordinates): Area | null;
}

function isInPolygons({ lat, lng }: Coordinates, polygons: Polygons): boolean {
  // The library returns 0 for a point on an edge.
  return polygons.some(rings => pointInPolygon([lng, lat], rings) !== false);
}

export function createAreaLookup(data: AreasData): AreaLookup {
  const areaIndex = KDBush.from(data.areaIndex);
  const gminaPolygons = new LRUCache<number, Polygons>({
    max: MAX_CACHED_GMINA_COUNT,
    memoMethod: index => readRecord<Polygons>(data.gminaPolygons, index),
  });

  function findGminaIndex(coordinates: Coordinates): number {
    const { lat, lng } = coordinates;
    return data.gminaBounds.findIndex(
      (bounds, index) =>
        lat >= bounds.south &&
        lat <= bounds.north &&
        lng >= bounds.west &&
        lng <= bounds.east &&
        isInPolygons(coordinates, gminaPolygons.memo(index)),
    );
  }

  function findNearestArea(
    { lat, lng }: Coordinates,
    maxDistanceKm: number,
    isCandidate?: (index: number) => boolean,
  ): Area | null {
    const [index] = around(areaIndex, lng, lat, 1, maxDistanceKm, isCandidate);
    return index === undefined ? null : readRecord<Area>(data.areas, index);
  }

  function findArea(coordinates: Coordinates): Area | null {
    const gminaIndex = findGminaIndex(coordinates);
    if (gminaIndex === -1) {
      const maxDistanceKm = isInPolygons(coordinates, data.border)
        ? MAX_LOCALITY_DISTANCE_KM
        : data.borderToleranceKm;
      return findNearestArea(coordinates, maxDistanceKm);
    }
    // A city's outskirts are often closer to a village beyond its border.
    const areaInGmina = findNearestArea(
      coordinates,
      MAX_LOCALITY_DISTANCE_KM,
      index => data.areaGminaIndexes[index] === gminaIndex,
    );
    return (
      areaInGmina ?? findNearestArea(coordinates, MAX_LOCALITY_DISTANCE_KM)
    );
  }

  return {
    findArea,
    isInPoland: coordinates =>
      isInPolygons(coordinates, data.border) || findArea(coordinates) !== null,
  };
}
