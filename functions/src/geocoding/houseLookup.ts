import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import type { GetCell } from './data/cellCache';
import type { Cell, SearchRecord } from './data/gazetteerData.types';

interface House {
  houseNumber: string;
  coordinates: Coordinates;
}

function listHouses(cell: Cell, record: SearchRecord): House[] {
  const streetId = cell.texts.indexOf(record.street ?? '');
  const localityId = cell.texts.indexOf(record.locality);
  const houses: House[] = [];
  let index = cell.streetIds.indexOf(streetId);
  while (index !== -1) {
    const houseNumber = cell.texts[cell.houseNumberIds[index]!];
    if (houseNumber && cell.localityIds[index] === localityId) {
      const coordinates = { lat: cell.lats[index]!, lng: cell.lngs[index]! };
      houses.push({ houseNumber, coordinates });
    }
    index = cell.streetIds.indexOf(streetId, index + 1);
  }
  return houses;
}

function getBuildingNumber(houseNumber: string): string | undefined {
  return houseNumber.toLowerCase().split('/')[0];
}

/** Without an exact match, "31/5" finds 31, and "56" finds 56/66. */
export function findHouse(
  record: SearchRecord,
  houseNumber: string,
  getCell: GetCell,
): House | null {
  const getDistance = (house: House) =>
    getDistanceMeters(record.coordinates, house.coordinates);
  // A cell can hold two villages of one name, so the nearest house comes first.
  const houses = record.cellIds
    .flatMap(cellId => getCell(cellId) ?? [])
    .flatMap(cell => listHouses(cell, record))
    .filter(
      house =>
        getBuildingNumber(house.houseNumber) === getBuildingNumber(houseNumber),
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  const exactMatch = houses.find(
    house => house.houseNumber.toLowerCase() === houseNumber,
  );
  return exactMatch ?? houses[0] ?? null;
}
