import { FUNCTIONS_REGION, MINUTE_MS } from '@kapsel/domain/common';
import { context as createBuildContext } from 'esbuild';
import fs from 'node:fs';
import path from 'node:path';
import { DEV_PROJECT_ID } from '../shared/demoProject';
import { DEV_PORTS } from '../shared/devPorts';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { runScript } from './childProcess';
import { CONNECT_HOST, LISTEN_HOST } from './devSettings';
import {
  copyRules,
  getFunctionsBuildOptions,
  writeEmulatorProject,
} from './emulatorProject';
import { startEmulators } from './emulators';
import { startMailCatcher } from './mailCatcher';
import { BUILD_DIRECTORY, RULES_FILE } from './paths';

export const DEV_EMULATOR_DIRECTORY = path.join(
  BUILD_DIRECTORY,
  'emulators/dev',
);

const ERROR_LINE = /"severity":"ERROR"|Failed to load|firestore\.rules.*ERROR/;

const MAIN_CALLABLE_NAMES = [
  'requestSignInCode',
  'verifySignInCode',
  'createProfile',
  'reverseGeocode',
  'postPackage',
  'reservePackage',
  'markPickedUp',
];

async function watchServerSources(addCleanup: AddCleanup): Promise<void> {
  const build = await createBuildContext(
    getFunctionsBuildOptions(DEV_EMULATOR_DIRECTORY),
  );
  addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
  fs.watchFile(RULES_FILE, { interval: 1000 }, () =>
    copyRules(DEV_EMULATOR_DIRECTORY),
  );
}

/** Starts the mail catcher and the emulators, which reload on a source change. */
export async function startDevBackend(addCleanup: AddCleanup): Promise<void> {
  writeEmulatorProject(DEV_EMULATOR_DIRECTORY, DEV_PORTS.smtp);
  await watchServerSources(addCleanup);
  await startMailCatcher(DEV_PORTS, addCleanup);
  await startEmulators(
    {
      directory: DEV_EMULATOR_DIRECTORY,
      projectId: DEV_PROJECT_ID,
      host: LISTEN_HOST,
      ports: DEV_PORTS,
      onOutputLine(line) {
        if (ERROR_LINE.test(line)) {
          console.error(line);
        }
      },
    },
    addCleanup,
  );
}

/** The emulator starts a function's process at its first request, which takes seconds. */
export async function warmUpCallables(): Promise<void> {
  const baseUrl = `http://${CONNECT_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
  for (const name of MAIN_CALLABLE_NAMES) {
    // Validation refuses the empty request, so it changes nothing.
    await fetch(`${baseUrl}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
    });
  }
}

/** The emulator runs no scheduled function. A new process picks up source changes. */
export function startSweepTimer(addCleanup: AddCleanup): void {
  const timer = setInterval(
    () => runScript(['dev/runSweepOnce.ts'], addCleanup),
    MINUTE_MS,
  );
  addCleanup(() => clearInterval(timer));
}
