import { createHash } from 'node:crypto';
import { getNameWords } from '../../../functions/src/geocoding/searchKey';
import type { SourcePoint } from '../pointStore';

const HELD_OUT_SHARE = 0.05;

/**
 * Selects by the address, not by the row. Sources overlap, and a copy that
 * stayed in the build would give the answer away.
 */
export function isHeldOut(point: SourcePoint, seed: string): boolean {
  if (point.houseNumber === '') {
    return false;
  }
  // The longest word survives differences in word order and abbreviated first names.
  const [longestWord] = getNameWords(point.street).sort(
    (first, second) =>
      second.length - first.length || first.localeCompare(second),
  );
  const digest = createHash('sha1')
    .update(`${seed} ${longestWord} ${point.houseNumber.toLowerCase()}`)
    .digest();
  return digest.readUInt32BE() / 2 ** 32 < HELD_OUT_SHARE;
}
