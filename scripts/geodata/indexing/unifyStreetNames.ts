import { splitIntoWords } from '@kapsel/domain/geocoding';
import { around } from 'geokdbush';
import { getNameWords } from '../../../functions/src/geocoding/searchKey';
import type { SourcePoint } from '../pointStore';
import { createPointIndex } from './createPointIndex';
import { groupBy } from '../../shared/groupBy';

const MAX_PROBED_ADDRESS_COUNT = 10;
const PROBE_RADIUS_KM = 0.12;
/** A map's spelling yields to a register's, but not to a few stray points. */
const LINE_NAME_WEIGHT = 5;
const TITLE_WORDS = new Set(
  'gen generala ks ksiedza sw swietego swietej plk pulkownika mjr majora kpt kapitana marsz marszalka bp biskupa kard kardynala dr doktora prof profesora im'.split(
    ' ',
  ),
);

export interface StreetName {
  name: string;
  /** Every spelling that the sources use, for search. */
  spellings: string[];
}

function getSignificantWords(name: string): string[] {
  return getNameWords(name).filter(
    word => !TITLE_WORDS.has(word) && !/^[a-z]$/.test(word),
  );
}

/** "ul. L. Berensona", "ul. Berensona Leona" and "ul. Leona Berensona" agree. */
export function areSpellingsCompatible(first: string, second: string): boolean {
  const firstWords = getSignificantWords(first);
  const secondWords = getSignificantWords(second);
  const sharedWordCount = firstWords.filter(word =>
    secondWords.includes(word),
  ).length;
  return (
    sharedWordCount > 0 &&
    sharedWordCount >= Math.min(firstWords.length, secondWords.length)
  );
}

function getSpellingKey(name: string): string {
  return splitIntoWords(name).sort().join(' ');
}

/** Finds the street line that runs past addresses which spell its name differently. */
function createLineMatcher(samples: readonly SourcePoint[]) {
  const index = createPointIndex(samples);
  return (name: string, addresses: readonly SourcePoint[]) => {
    const nearbyNames = addresses
      .slice(0, MAX_PROBED_ADDRESS_COUNT)
      .flatMap(({ lat, lng }) =>
        around(index, lng, lat, Infinity, PROBE_RADIUS_KM),
      )
      .map(sampleIndex => samples[sampleIndex]!.street);
    return [...new Set(nearbyNames)].find(lineName =>
      areSpellingsCompatible(name, lineName),
    );
  };
}

/** Maps each spelling among one cell's points to the name that labels will use. */
export function unifyStreetNames(
  points: readonly SourcePoint[],
): Map<string, StreetName> {
  const samples = points.filter(point => point.houseNumber === '');
  const addressesByName = groupBy(
    points.filter(point => point.houseNumber !== ''),
    point => point.street,
  );
  const lineNames = new Set(samples.map(sample => sample.street));
  const lineKeys = new Set([...lineNames].map(getSpellingKey));
  const findLineName = createLineMatcher(samples);

  function getGroupKey(name: string): string {
    const key = getSpellingKey(name);
    const lineName = lineKeys.has(key)
      ? name
      : findLineName(name, addressesByName.get(name) ?? []);
    return getSpellingKey(lineName ?? name);
  }

  function getWeight(name: string): number {
    const addressCount = addressesByName.get(name)?.length ?? 0;
    return addressCount + (lineNames.has(name) ? LINE_NAME_WEIGHT : 0);
  }

  const streetNames = new Map<string, StreetName>();
  const allNames = new Set([...lineNames, ...addressesByName.keys()]);
  for (const spellings of groupBy(allNames, getGroupKey).values()) {
    const name = spellings.reduce((best, spelling) =>
      getWeight(spelling) > getWeight(best) ? spelling : best,
    );
    spellings.forEach(spelling =>
      streetNames.set(spelling, { name, spellings }),
    );
  }
  return streetNames;
}
