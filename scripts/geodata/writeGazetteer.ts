import { createAreaLookup } from '../../functions/src/geocoding/areaLookup';
import {
  writeDataFile,
  type Manifest,
} from '../../functions/src/geocoding/data/dataFiles';
import { createAreasData } from './indexing/createAreasData';
import { createCellData } from './indexing/createCellData';
import { resolvePoints } from './indexing/resolvePoints';
import {
  createSearchData,
  createStreetSections,
  mergeStreetSections,
  type StreetSection,
} from './indexing/searchEntries';
import type { PointStore } from './pointStore';
import { replaceDirectory } from './replaceDirectory';
import type { Borders } from './sources/readBorders';
import type { SourceArea } from './sources/sourceArea.types';
import type { WallStore } from './wallStore';

export interface GazetteerSources {
  areas: SourceArea[];
  borders: Borders;
  points: PointStore;
  walls: WallStore;
}

function writeFiles(
  directory: string,
  { areas, borders, points, walls }: GazetteerSources,
): Manifest {
  const areasData = createAreasData(areas, borders);
  writeDataFile(directory, 'areas', areasData);

  const areaLookup = createAreaLookup(areasData);
  const cellIds: number[] = [];
  const streetSections: StreetSection[] = [];
  for (const cellId of points.getCellIds()) {
    const cellPoints = resolvePoints(points.getCellPoints(cellId), areaLookup);
    if (cellPoints.length > 0) {
      const cellData = createCellData(cellPoints, walls.getCellWalls(cellId));
      writeDataFile(directory, `cell-${cellId}`, cellData);
      cellIds.push(cellId);
      streetSections.push(...createStreetSections(cellId, cellPoints));
    }
  }

  const streets = mergeStreetSections(streetSections);
  const searchData = createSearchData(areas, streets);
  writeDataFile(directory, 'search', searchData);

  const manifest = {
    cellIds,
    localityCount: searchData.localityCount,
    streetCount: streets.length,
    addressCount: points.addressCount,
    streetSampleCount: points.streetSampleCount,
  };
  writeDataFile(directory, 'manifest', manifest);
  return manifest;
}

export function writeGazetteer(
  outputDirectory: string,
  sources: GazetteerSources,
): Manifest {
  return replaceDirectory(outputDirectory, directory =>
    writeFiles(directory, sources),
  );
}
