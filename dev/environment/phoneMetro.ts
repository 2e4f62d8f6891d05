import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEV_PORTS } from '../shared/devPorts';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { stopProcess } from './childProcess';
import { LISTEN_HOST } from './devSettings';
import { PROJECT_DIRECTORY } from './paths';

const PROBLEM_LINE = /\b(ERROR|WARN|error)\b/;

/** Starts the Metro server from which a debug build on a phone loads the app. */
export function startPhoneMetro(addCleanup: AddCleanup): void {
  const child = spawn(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'start',
      `--host=${LISTEN_HOST}`,
      `--port=${DEV_PORTS.metro}`,
      '--no-interactive',
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  addCleanup(() => stopProcess(child));
  createInterface(child.stdout).on('line', line => {
    if (PROBLEM_LINE.test(line)) {
      console.error(`Metro: ${line}`);
    }
  });
}
