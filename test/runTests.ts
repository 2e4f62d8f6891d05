import path from 'node:path';
import { runScript } from '../dev/environment/childProcess';
import { buildGazetteerOnce } from '../dev/environment/gazetteer';
import { BUILD_DIRECTORY } from '../dev/environment/paths';
import { assertEmulatorPrerequisites } from '../dev/environment/prerequisites';
import { runCommand } from '../scripts/shared/runCommand';
import { startTestServices } from './support/startTestServices';

runCommand(async addCleanup => {
  assertEmulatorPrerequisites();
  await buildGazetteerOnce(addCleanup);

  console.log('Starting the emulators…');
  const serviceEnvironment = await startTestServices(
    path.join(BUILD_DIRECTORY, 'emulators/test'),
    addCleanup,
  );
  return runScript(
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    addCleanup,
    serviceEnvironment,
  );
});
