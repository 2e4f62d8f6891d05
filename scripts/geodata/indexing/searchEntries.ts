import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import {
  getBoundsAround,
  getCellIdsInBounds,
} from '../../../functions/src/geocoding/data/cellGrid';
import type {
  Area,
  SearchData,
  SearchRecord,
} from '../../../functions/src/geocoding/data/gazetteerData.types';
import { createRecordTable } from '../../../functions/src/geocoding/data/recordTable';
import { createSearchKey } from '../../../functions/src/geocoding/searchKey';
import { getCentroid } from '../getCentroid';
import type { SourceArea } from '../sources/sourceArea.types';
import { groupBy } from '../../shared/groupBy';
import type { ResolvedPoint } from './resolvePoints';

const VILLAGE_RADIUS_METERS = 5000;
/** The sources give no population for a neighbourhood; it ranks by this share. */
const NEIGHBOURHOOD_POPULATION_SHARE = 0.01;

export interface SearchEntry {
  key: string;
  population: number;
  record: SearchRecord;
}

/** The part of a street that lies in one cell. */
export interface StreetSection extends SearchEntry {
  pointCount: number;
}

function describeRegion(
  locality: string,
  { gmina, voivodeship }: Area,
): string {
  return gmina === null || gmina === locality
    ? voivodeship
    : `gm. ${gmina}, ${voivodeship}`;
}

function createLocalityEntry({ area, coordinates }: SourceArea): SearchEntry {
  const { locality, neighbourhood, population } = area;
  const region = describeRegion(locality, area);
  const villageBounds = getBoundsAround(coordinates, VILLAGE_RADIUS_METERS);
  const record = {
    street: null,
    locality,
    description: region,
    coordinates,
    cellIds: [...getCellIdsInBounds(villageBounds)],
  };
  if (neighbourhood === null) {
    return { key: createSearchKey(locality, ''), population, record };
  }
  return {
    key: createSearchKey(neighbourhood, locality),
    population: population * NEIGHBOURHOOD_POPULATION_SHARE,
    record: {
      ...record,
      locality: neighbourhood,
      description: `${locality}, ${region}`,
    },
  };
}

/** The centroid of a bent street lies off it, so this picks one of its points. */
function findCentralPoint<Point extends Coordinates>(points: Point[]): Point {
  const centroid = getCentroid(points);
  return points.reduce((best, point) =>
    getDistanceMeters(point, centroid) < getDistanceMeters(best, centroid)
      ? point
      : best,
  );
}

export function createStreetSections(
  cellId: number,
  points: readonly ResolvedPoint[],
): StreetSection[] {
  const streets = groupBy(
    points.filter(point => point.street !== ''),
    point => `${point.street}|${point.locality}`,
  );
  return [...streets.values()].map(streetPoints => {
    const { lat, lng, street, streetSpellings, locality, area } =
      findCentralPoint(streetPoints);
    return {
      key: createSearchKey(streetSpellings.join(' '), locality),
      population: area.population,
      pointCount: streetPoints.length,
      record: {
        street,
        locality,
        description: `${locality}, ${describeRegion(locality, area)}`,
        coordinates: {
          lat: Number(lat.toFixed(6)),
          lng: Number(lng.toFixed(6)),
        },
        cellIds: [cellId],
      },
    };
  });
}

/** One entry a street, located at its longest section. */
export function mergeStreetSections(sections: StreetSection[]): SearchEntry[] {
  const streets = groupBy(
    sections,
    ({ record }) => `${record.street}|${record.description}`,
  );
  return [...streets.values()].map(streetSections => {
    const longest = streetSections.reduce((best, section) =>
      section.pointCount > best.pointCount ? section : best,
    );
    const cellIds = streetSections.flatMap(({ record }) => record.cellIds);
    return { ...longest, record: { ...longest.record, cellIds } };
  });
}

export function createSearchData(
  areas: readonly SourceArea[],
  streets: readonly SearchEntry[],
): SearchData {
  const localities = areas
    .filter(area => !area.isVillagePart)
    .map(createLocalityEntry);
  const entries = [...localities, ...streets];
  return {
    localityCount: localities.length,
    keys: entries.map(entry => entry.key),
    lngs: Float32Array.from(entries, entry => entry.record.coordinates.lng),
    lats: Float32Array.from(entries, entry => entry.record.coordinates.lat),
    populations: Uint32Array.from(entries, entry => entry.population),
    records: createRecordTable(entries.map(entry => entry.record)),
  };
}
