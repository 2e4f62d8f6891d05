import { GAZETTEER_DIRECTORY } from '../../functions/src/gazetteerDirectory';
import { readManifest } from '../../functions/src/geocoding/data/dataFiles';
import { describeManifest } from './describeManifest';
import { runCommand } from './runCommand';

runCommand(() => {
  const manifest = readManifest(process.argv[2] ?? GAZETTEER_DIRECTORY);
  if (manifest.streetCount === 0) {
    throw new Error(`Refusing to deploy. ${describeManifest(manifest)}`);
  }
  console.log(describeManifest(manifest));
});
