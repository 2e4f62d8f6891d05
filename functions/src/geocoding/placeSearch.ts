import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import type { Place, PlaceScope } from '@kapsel/domain/geocoding';
import type { GetCell } from './data/cellCache';
import type { SearchData, SearchRecord } from './data/gazetteerData.types';
import { readRecord } from './data/recordTable';
import { formatAddressLine } from './formatAddress';
import { findHouse } from './houseLookup';
import {
  getNameWords,
  isNumberWord,
  matchSearchKey,
  type KeyMatch,
} from './searchKey';

export const MAX_PLACE_COUNT = 8;
const POSTAL_CODE = /\b\d{2}-\d{3}\b/g;
/** "31 m. 5": the marker of a flat number. */
const FLAT_MARKER = /\b(?:m|lok)\.?\s*(?=\d)/gi;

// One point of score equals ten times the population.
const LOCALITY_SCORE = 2;
const WHOLE_WORDS_SCORE = 1.5;
const FULL_NAME_SCORE = 0.5;
const TENFOLD_DISTANCE_PENALTY = 1.5;

export interface PlaceQuery {
  query: string;
  near: Coordinates | null;
  scope: PlaceScope;
}

interface Candidate {
  index: number;
  houseNumber: string | null;
  score: number;
}

function getScore(
  data: SearchData,
  index: number,
  match: KeyMatch,
  near: Coordinates | null,
): number {
  const coordinates = { lat: data.lats[index]!, lng: data.lngs[index]! };
  const distanceKm = near ? getDistanceMeters(near, coordinates) / 1000 : 0;
  const isLocality = index < data.localityCount && match.houseNumber === null;
  return (
    Math.log10(data.populations[index]! + 10) -
    TENFOLD_DISTANCE_PENALTY * Math.log10(distanceKm + 3) +
    (isLocality ? LOCALITY_SCORE : 0) +
    (match.hasWholeWordsOnly ? WHOLE_WORDS_SCORE : 0) +
    (match.hasFullName ? FULL_NAME_SCORE : 0)
  );
}

function findCandidates(
  data: SearchData,
  { query, near, scope }: PlaceQuery,
): Candidate[] {
  const words = getNameWords(
    query.replace(POSTAL_CODE, '').replace(FLAT_MARKER, ''),
  );
  const [longestWord] = words
    .filter(word => !isNumberWord(word))
    .sort((first, second) => second.length - first.length);
  if (longestWord === undefined) {
    return [];
  }

  const requiredText = ` ${longestWord}`;
  const entryCount =
    scope === 'localities' ? data.localityCount : data.keys.length;
  const candidates: Candidate[] = [];
  for (let index = 0; index < entryCount; index++) {
    const key = data.keys[index]!;
    const match = key.includes(requiredText) && matchSearchKey(key, words);
    if (match) {
      const score = getScore(data, index, match, near);
      candidates.push({ index, houseNumber: match.houseNumber, score });
    }
  }
  return candidates
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PLACE_COUNT);
}

/** Falls back to the street or locality when the house number is unknown. */
function createPlace(
  record: SearchRecord,
  houseNumber: string | null,
  getCell: GetCell,
): Place {
  const house =
    houseNumber === null ? null : findHouse(record, houseNumber, getCell);
  const kindWithoutHouse = record.street === null ? 'locality' : 'street';
  return {
    kind: house ? 'address' : kindWithoutHouse,
    name: formatAddressLine({
      ...record,
      houseNumber: house?.houseNumber ?? null,
    }),
    description: record.description,
    coordinates: house?.coordinates ?? record.coordinates,
  };
}

export function findPlaces(
  data: SearchData,
  getCell: GetCell,
  placeQuery: PlaceQuery,
): Place[] {
  return findCandidates(data, placeQuery).map(({ index, houseNumber }) =>
    createPlace(
      readRecord<SearchRecord>(data.records, index),
      placeQuery.scope === 'all' ? houseNumber : null,
      getCell,
    ),
  );
}
