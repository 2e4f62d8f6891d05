import { findAddress } from '../../../functions/src/geocoding/addressLookup';
import { createAreaLookup } from '../../../functions/src/geocoding/areaLookup';
import { createCellCache } from '../../../functions/src/geocoding/data/cellCache';
import {
  getCellId,
  getSquareId,
} from '../../../functions/src/geocoding/data/cellGrid';
import {
  readDataFile,
  readManifest,
} from '../../../functions/src/geocoding/data/dataFiles';
import { groupBy } from '../../shared/groupBy';
import type { SourcePoint } from '../pointStore';
import { getOutcome, summarizeOutcomes } from './scoreLabels';

const MIN_CITY_POPULATION = 300_000;
export const COVERED_CITIES = 'covered cities';
const COVERED_TOWNS = 'covered towns and suburbs';
const ELSEWHERE = 'elsewhere';

/**
 * Labels each address that has a street, and summarises the outcomes by
 * coverage. A point is covered when it lies in a dense square.
 */
export function scoreAddresses(
  directory: string,
  addresses: readonly SourcePoint[],
) {
  const getCell = createCellCache(directory, readManifest(directory).cellIds);
  const areaLookup = createAreaLookup(readDataFile(directory, 'areas'));

  function getGroupNames(address: SourcePoint): string[] {
    if (
      !getCell(getCellId(address))?.denseSquareIds.has(getSquareId(address))
    ) {
      return [ELSEWHERE];
    }
    const area = areaLookup.findArea(address);
    return area && area.population >= MIN_CITY_POPULATION
      ? [COVERED_CITIES, `${COVERED_CITIES}: ${area.locality}`]
      : [COVERED_TOWNS];
  }

  const results = addresses
    .filter(address => address.street !== '')
    .flatMap(address => {
      const cell = getCell(getCellId(address));
      const street = (cell && findAddress(cell, address)?.street) ?? null;
      const outcome = getOutcome(address, street);
      return getGroupNames(address).map(groupName => ({ groupName, outcome }));
    });
  return [...groupBy(results, result => result.groupName)]
    .map(([group, groupResults]) => ({
      group,
      ...summarizeOutcomes(groupResults.map(result => result.outcome)),
    }))
    .sort((first, second) => first.group.localeCompare(second.group));
}
