import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SourcePoint } from '../pointStore';
import { readSources } from '../sources/readSources';
import { findSourceFiles } from '../sources/sourceFiles';
import { writeGazetteer } from '../writeGazetteer';
import { isHeldOut } from './isHeldOut';

export interface AddressSamples {
  heldOut: SourcePoint[];
  /** About as many addresses that stay in the gazetteer. */
  included: SourcePoint[];
}

/** Builds a temporary gazetteer without the addresses that `seed` selects, and passes it to `measure`. */
export async function withHeldOutGazetteer<Result>(
  sourceDirectory: string,
  seed: string,
  measure: (directory: string, addresses: AddressSamples) => Result,
): Promise<Result> {
  console.log(
    `Building a gazetteer from ${sourceDirectory} without 5% of its addresses (seed ${seed})...`,
  );
  const addresses: AddressSamples = { heldOut: [], included: [] };
  const sources = await readSources(findSourceFiles(sourceDirectory), point => {
    const isExcluded = isHeldOut(point, seed);
    if (isExcluded) {
      addresses.heldOut.push(point);
    } else if (isHeldOut(point, `${seed} included`)) {
      addresses.included.push(point);
    }
    return !isExcluded;
  });

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kapsel-'));
  try {
    const gazetteerDirectory = path.join(temporaryDirectory, 'gazetteer');
    writeGazetteer(gazetteerDirectory, sources);
    return measure(gazetteerDirectory, addresses);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
