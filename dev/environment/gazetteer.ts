import fs from 'node:fs';
import path from 'node:path';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { CommandError } from '../../scripts/shared/CommandError';
import { runScript } from './childProcess';
import { GAZETTEER_DIRECTORY } from './paths';

/** Without `sourceDirectory` the gazetteer holds localities but no streets. */
export async function buildGazetteerOnce(
  addCleanup: AddCleanup,
  sourceDirectory?: string,
): Promise<void> {
  if (fs.existsSync(path.join(GAZETTEER_DIRECTORY, 'manifest.bin'))) {
    return;
  }
  console.log('Building the gazetteer (first start only)…');
  const buildArguments = sourceDirectory ? [sourceDirectory] : [];
  const exitCode = await runScript(
    ['scripts/geodata/buildGazetteer.ts', ...buildArguments],
    addCleanup,
  );
  if (exitCode !== 0) {
    throw new CommandError(`The gazetteer build exited with code ${exitCode}.`);
  }
}
