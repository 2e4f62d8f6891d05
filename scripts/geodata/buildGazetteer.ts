import { parseArgs } from 'node:util';
import { GAZETTEER_DIRECTORY } from '../../functions/src/gazetteerDirectory';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { describeManifest } from './describeManifest';
import { readSources } from './sources/readSources';
import { findSourceFiles, NO_SOURCE_FILES } from './sources/sourceFiles';
import { writeGazetteer } from './writeGazetteer';

const USAGE =
  'Usage: npm run geodata:build -- [<directory>] [--output <directory>]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: GAZETTEER_DIRECTORY } },
  });
  if (positionals.length > 1) {
    throw new CommandError(USAGE);
  }
  const [sourceDirectory] = positionals;
  if (sourceDirectory) {
    console.log(`Building the gazetteer from ${sourceDirectory}...`);
  }
  const files = sourceDirectory
    ? findSourceFiles(sourceDirectory)
    : NO_SOURCE_FILES;
  const manifest = writeGazetteer(values.output, await readSources(files));
  console.log(describeManifest(manifest));
});
