import { getNameWords } from '../../../functions/src/geocoding/searchKey';
import { areSpellingsCompatible } from '../indexing/unifyStreetNames';
import type { SourcePoint } from '../pointStore';

/** `otherSpelling`: "ul. L. Berensona" where the address has "ul. Berensona Leona". */
export type Outcome = 'right' | 'otherSpelling' | 'wrong' | 'localityOnly';

/** Ignores the prefix, case and word order. */
function normalizeStreetName(name: string): string {
  return getNameWords(name).sort().join(' ');
}

/** `street` is that of the label, or null when the label names none. */
export function getOutcome(
  address: SourcePoint,
  street: string | null,
): Outcome {
  if (street === null) {
    return 'localityOnly';
  }
  if (normalizeStreetName(street) === normalizeStreetName(address.street)) {
    return 'right';
  }
  return areSpellingsCompatible(street, address.street)
    ? 'otherSpelling'
    : 'wrong';
}

export function summarizeOutcomes(outcomes: readonly Outcome[]) {
  const getPercent = (expected: Outcome) => {
    const count = outcomes.filter(outcome => outcome === expected).length;
    return Number(((100 * count) / outcomes.length).toFixed(2));
  };
  return {
    addressCount: outcomes.length,
    rightPercent: getPercent('right'),
    otherSpellingPercent: getPercent('otherSpelling'),
    wrongPercent: getPercent('wrong'),
    localityOnlyPercent: getPercent('localityOnly'),
  };
}
