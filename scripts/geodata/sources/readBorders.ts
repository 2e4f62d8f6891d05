import type { MultiPolygon, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Polygons } from '../../../functions/src/geocoding/data/gazetteerData.types';
import { readFeatures, type SourceFiles } from './sourceFiles';

const POLAND_ISO_CODE = '616';
/** Natural Earth's outline cuts off some coastal and border towns. */
const PACKAGED_BORDER_TOLERANCE_KM = 1.5;

export interface Borders {
  border: Polygons;
  borderToleranceKm: number;
  gminas: { code: string; polygons: Polygons }[];
}

function getPolygons(geometry: Polygon | MultiPolygon): Polygons {
  return geometry.type === 'Polygon'
    ? [geometry.coordinates]
    : geometry.coordinates;
}

function readPackagedBorder(): Polygons {
  const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  return feature(world, world.objects.countries)
    .features.filter(country => country.id === POLAND_ISO_CODE)
    .flatMap(country =>
      getPolygons(country.geometry as Polygon | MultiPolygon),
    );
}

export async function readBorders(files: SourceFiles): Promise<Borders> {
  const outlines = await readFeatures<Polygon | MultiPolygon, unknown>(
    files.border,
  );
  const gminas = await readFeatures<Polygon | MultiPolygon, { teryt: string }>(
    files.gminas,
  );
  const hasOutline = outlines.length > 0;
  return {
    border: hasOutline
      ? outlines.flatMap(outline => getPolygons(outline.geometry))
      : readPackagedBorder(),
    borderToleranceKm: hasOutline ? 0 : PACKAGED_BORDER_TOLERANCE_KM,
    gminas: gminas.map(({ properties, geometry }) => ({
      code: properties.teryt,
      polygons: getPolygons(geometry),
    })),
  };
}
