import { getNameWords } from '../../../functions/src/geocoding/searchKey';
import type { SourcePoint } from '../pointStore';

export type Outcome = 'right' | 'wrong' | 'localityOnly';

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
  return normalizeStreetName(street) === normalizeStreetName(address.street)
    ? 'right'
    : 'wrong';
}

export function summarizeOutcomes(outcomes: readonly Outcome[]) {
  const getPercent = (expected: Outcome) => {
    const count = outcomes.filter(outcome => outcome === expected).length;
    return Number(((100 * count) / outcomes.length).toFixed(1));
  };
  return {
    addressCount: outcomes.length,
    rightPercent: getPercent('right'),
    wrongPercent: getPercent('wrong'),
    localityOnlyPercent: getPercent('localityOnly'),
  };
}
