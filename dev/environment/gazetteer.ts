import fs from 'node:fs';
import path from 'node:path';
import { runScript } from './childProcess';
import { GAZETTEER_DIRECTORY } from './paths';
import type { AddCleanup } from './runCommand';
import { SetupError } from './SetupError';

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
    throw new SetupError(`The gazetteer build exited with code ${exitCode}.`);
  }
}
