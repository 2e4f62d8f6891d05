import { parse } from 'csv-parse/sync';
import { readGzipText } from './geodataFiles';
import {
  createMapFeature,
  type FeatureStyle,
  type MapFeature,
} from './mapFeature';

type LocalityRow = Record<
  'name' | 'type' | 'lat' | 'lng' | 'population' | 'gmina',
  string
>;

/** A town is labelled from the first zoom whose population it reaches. */
const TOWN_STYLES: readonly (FeatureStyle & { minPopulation: number })[] = [
  { minPopulation: 300_000, kind: 'cityName', minZoom: 5, maxZoom: 12 },
  { minPopulation: 110_000, kind: 'cityName', minZoom: 6, maxZoom: 12 },
  { minPopulation: 45_000, kind: 'townName', minZoom: 7, maxZoom: 14 },
  { minPopulation: 12_000, kind: 'townName', minZoom: 8, maxZoom: 14 },
  { minPopulation: 0, kind: 'townName', minZoom: 9, maxZoom: 14 },
];
const LARGE_VILLAGE_POPULATION = 1500;

function getLocalityStyle(row: LocalityRow): FeatureStyle | undefined {
  const population = Number(row.population);
  switch (row.type) {
    case 'miasto':
      return TOWN_STYLES.find(style => population >= style.minPopulation);
    case 'wieś': {
      const isProminent =
        row.name === row.gmina || population >= LARGE_VILLAGE_POPULATION;
      return { kind: 'villageName', minZoom: isProminent ? 10 : 12 };
    }
    case 'część miasta':
      return { kind: 'districtName', minZoom: 13, maxZoom: 14 };
    default:
      return undefined;
  }
}

/** Reads the names of towns, villages and parts of towns. */
export function readLocalityFeatures(directory: string): MapFeature[] {
  const rows = parse<LocalityRow>(
    readGzipText(directory, 'poland-localities.csv.gz'),
    { columns: true },
  );
  return rows.flatMap(row => {
    const style = getLocalityStyle(row);
    if (!style) {
      return [];
    }
    return createMapFeature(
      { type: 'Point', coordinates: [Number(row.lng), Number(row.lat)] },
      { ...style, name: row.name, priority: Number(row.population) },
    );
  });
}
