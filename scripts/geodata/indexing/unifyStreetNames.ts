import { splitIntoWords } from '@kapsel/domain/geocoding';
import { around } from 'geokdbush';
import { getSquareId } from '../../../functions/src/geocoding/data/cellGrid';
import { getNameWords } from '../../../functions/src/geocoding/searchKey';
import { groupBy } from '../../shared/groupBy';
import type { SourcePoint } from '../pointStore';
import { createPointIndex } from './createPointIndex';
import { findDenseSquares } from './findDenseSquares';

const MAX_PROBED_ADDRESS_COUNT = 10;
const PROBE_RADIUS_KM = 0.12;
/** A map's spelling yields to a register's, but not to a few stray points. */
const LINE_NAME_WEIGHT = 5;
/** An address in a dense square comes from a register. */
const REGISTER_ADDRESS_WEIGHT = 6;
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

/** Drops abbreviations ("ppłk. Cz. Kłosia"), and restores a lost space ("KsięciaJózefa"). */
function getFullWords(name: string): string {
  return name.replace(/\p{L}+\./gu, ' ').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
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
      areSpellingsCompatible(getFullWords(name), getFullWords(lineName)),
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
  const denseSquareIds = findDenseSquares(points);

  function getGroupKey(name: string): string {
    const key = getSpellingKey(name);
    const lineName = lineKeys.has(key)
      ? name
      : findLineName(name, addressesByName.get(name) ?? []);
    return getSpellingKey(lineName ?? name);
  }

  function getWeight(name: string): number {
    let weight = lineNames.has(name) ? LINE_NAME_WEIGHT : 0;
    for (const address of addressesByName.get(name) ?? []) {
      const isInRegister = denseSquareIds.has(getSquareId(address));
      weight += isInRegister ? REGISTER_ADDRESS_WEIGHT : 1;
    }
    return weight;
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
