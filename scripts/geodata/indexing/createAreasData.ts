import type { Bounds } from '@kapsel/domain/geo';
import type {
  AreasData,
  Polygons,
} from '../../../functions/src/geocoding/data/gazetteerData.types';
import { createRecordTable } from '../../../functions/src/geocoding/data/recordTable';
import type { Borders } from '../sources/readBorders';
import type { SourceArea } from '../sources/sourceArea.types';
import { serializePointIndex } from './createPointIndex';

function getPolygonBounds(polygons: Polygons): Bounds {
  const positions = polygons.flat(2);
  const lngs = positions.map(([lng]) => lng!);
  const lats = positions.map(([, lat]) => lat!);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

/** The last digit of a TERYT code is the gmina's type, which changes over time. */
function getGminaKey(code: string | null): string | undefined {
  return code?.slice(0, 6);
}

export function createAreasData(
  areas: readonly SourceArea[],
  { border, borderToleranceKm, gminas }: Borders,
): AreasData {
  const gminaIndexes = new Map(
    gminas.map(({ code }, index) => [getGminaKey(code), index]),
  );
  return {
    border,
    borderToleranceKm,
    gminaBounds: gminas.map(({ polygons }) => getPolygonBounds(polygons)),
    gminaPolygons: createRecordTable(gminas.map(({ polygons }) => polygons)),
    areaIndex: serializePointIndex(areas.map(({ coordinates }) => coordinates)),
    areaGminaIndexes: Int16Array.from(
      areas,
      ({ gminaCode }) => gminaIndexes.get(getGminaKey(gminaCode)) ?? -1,
    ),
    areas: createRecordTable(areas.map(({ area }) => area)),
  };
}
