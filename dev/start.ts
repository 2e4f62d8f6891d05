import path from 'node:path';
import { type AddCleanup, runCommand } from '../scripts/shared/runCommand';
import { runScript } from './environment/childProcess';
import {
  DEV_EMULATOR_DIRECTORY,
  startDevBackend,
  startSweepTimer,
  warmUpCallables,
} from './environment/devBackend';
import {
  CONNECT_HOST,
  getGeodataDirectory,
  LISTEN_HOST,
} from './environment/devSettings';
import { buildGazetteerOnce } from './environment/gazetteer';
import { startPhoneMetro } from './environment/phoneMetro';
import { assertPortsFree } from './environment/ports';
import { assertEmulatorPrerequisites } from './environment/prerequisites';
import { compilePreview, startPreview } from './environment/preview';
import { DEV_PROJECT_ID } from './shared/demoProject';
import { DEV_PORTS } from './shared/devPorts';
import { TEST_LOGINS } from './shared/testLogins';

async function prepareBackend(addCleanup: AddCleanup): Promise<void> {
  await buildGazetteerOnce(addCleanup, getGeodataDirectory());
  console.log('Starting the emulators…');
  await startDevBackend(addCleanup);
  console.log('Adding the demo data…');
  await Promise.all([
    runScript(['dev/seed/runSeeds.ts'], addCleanup),
    warmUpCallables(),
  ]);
  startSweepTimer(addCleanup);
}

async function preparePreview(addCleanup: AddCleanup): Promise<string> {
  const origin = await startPreview(
    { projectId: DEV_PROJECT_ID, emulatorHost: CONNECT_HOST, ports: DEV_PORTS },
    addCleanup,
  );
  console.log('Compiling the preview (the first time takes a minute or two)…');
  const buildError = await compilePreview(origin);
  if (buildError) {
    console.error(buildError);
  }
  return origin;
}

function printAddresses(previewOrigin: string): void {
  const { auth, firestore, functions, metro } = DEV_PORTS;
  console.log(`
Kapsel is running. Ctrl-C stops it.

  Preview      ${previewOrigin}
  Test logins  ${TEST_LOGINS.map(({ email }) => email).join(', ')}
               (the preview's panel shows the mail with the sign-in code)
  Metro        http://${LISTEN_HOST}:${metro}
  Emulators    ${LISTEN_HOST}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}
  Server log   ${path.join(DEV_EMULATOR_DIRECTORY, 'emulators.log')}
`);
}

runCommand(async addCleanup => {
  assertEmulatorPrerequisites();
  await assertPortsFree(DEV_PORTS, CONNECT_HOST);

  const [previewOrigin] = await Promise.all([
    preparePreview(addCleanup),
    prepareBackend(addCleanup),
  ]);
  startPhoneMetro(addCleanup);
  printAddresses(previewOrigin);
  // Only a signal ends the command.
  return new Promise(() => {});
});
