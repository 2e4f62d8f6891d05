import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { isHeldOut } from './evaluation/isHeldOut';
import { scoreAddresses } from './evaluation/scoreAddresses';
import type { SourcePoint } from './pointStore';
import { readSources } from './sources/readSources';
import { findSourceFiles } from './sources/sourceFiles';
import { writeGazetteer } from './writeGazetteer';

const USAGE = 'Usage: npm run geodata:evaluate -- <directory> [--seed <text>]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string', default: '1' } },
  });
  const [sourceDirectory] = positionals;
  if (!sourceDirectory) {
    throw new CommandError(USAGE);
  }

  console.log(
    `Building a gazetteer from ${sourceDirectory} without 5% of its addresses...`,
  );
  const heldOutAddresses: SourcePoint[] = [];
  const sources = await readSources(findSourceFiles(sourceDirectory), point => {
    const isExcluded = isHeldOut(point, values.seed);
    if (isExcluded) {
      heldOutAddresses.push(point);
    }
    return !isExcluded;
  });

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kapsel-'));
  try {
    const gazetteerDirectory = path.join(temporaryDirectory, 'gazetteer');
    writeGazetteer(gazetteerDirectory, sources);
    console.table(scoreAddresses(gazetteerDirectory, heldOutAddresses));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
});
