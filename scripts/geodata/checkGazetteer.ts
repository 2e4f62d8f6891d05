import { GAZETTEER_DIRECTORY } from '../../functions/src/gazetteerDirectory';
import { readManifest } from '../../functions/src/geocoding/data/dataFiles';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { describeManifest } from './describeManifest';

runCommand(async () => {
  const manifest = readManifest(process.argv[2] ?? GAZETTEER_DIRECTORY);
  if (manifest.streetCount === 0) {
    throw new CommandError(`Refusing to deploy. ${describeManifest(manifest)}`);
  }
  console.log(describeManifest(manifest));
});
