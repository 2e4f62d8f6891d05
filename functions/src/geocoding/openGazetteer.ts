import type { Coordinates } from '@kapsel/domain/geo';
import { formatCoordinates } from '@kapsel/domain/geocoding';
import { findAddress } from './addressLookup';
import { createAreaLookup, type AreaLookup } from './areaLookup';
import { createCellCache } from './data/cellCache';
import { getCellId } from './data/cellGrid';
import { readDataFile, readManifest } from './data/dataFiles';
import type { SearchData } from './data/gazetteerData.types';
import { formatAddress } from './formatAddress';
import type { Gazetteer } from './gazetteer.types';
import { findPlaces } from './placeSearch';

/** Reads the manifest now, and each other file when a call first needs it. */
export function openGazetteer(directory: string): Gazetteer {
  const { cellIds } = readManifest(directory);
  const getCell = createCellCache(directory, cellIds);
  let areaLookup: AreaLookup | undefined;
  let searchData: SearchData | undefined;

  function getAreaLookup(): AreaLookup {
    areaLookup ??= createAreaLookup(readDataFile(directory, 'areas'));
    return areaLookup;
  }

  function findArea(coordinates: Coordinates) {
    return getAreaLookup().findArea(coordinates);
  }

  return {
    isInPoland: coordinates => getAreaLookup().isInPoland(coordinates),

    getAddressLabel(coordinates) {
      const cell = getCell(getCellId(coordinates));
      const address = cell && findAddress(cell, coordinates);
      if (address) {
        return formatAddress(address);
      }
      return findArea(coordinates)?.locality ?? formatCoordinates(coordinates);
    },

    getAreaLabel(coordinates) {
      const area = findArea(coordinates);
      return (
        area?.neighbourhood ?? area?.locality ?? formatCoordinates(coordinates)
      );
    },

    getLocality: coordinates => findArea(coordinates)?.locality ?? null,

    getVoivodeship: coordinates => findArea(coordinates)?.voivodeship ?? null,

    searchPlaces(query, near, scope = 'all') {
      searchData ??= readDataFile(directory, 'search');
      return findPlaces(searchData, getCell, { query, near, scope });
    },
  };
}
