import { fork } from 'node:child_process';
import path from 'node:path';
import type { PreviewEnvironment } from '../shared/previewEnvironment';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { CommandError } from '../../scripts/shared/CommandError';
import { stopProcess } from './childProcess';
import { PROJECT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';

const PHONE_BUNDLE_PATH = '/dev/preview/phone/main.bundle?platform=web';

/** Starts the preview server and returns its origin. */
export async function startPreview(
  environment: PreviewEnvironment,
  addCleanup: AddCleanup,
): Promise<string> {
  const child = fork(
    path.join(PROJECT_DIRECTORY, 'dev/servePreview.ts'),
    [JSON.stringify(environment)],
    {
      cwd: PROJECT_DIRECTORY,
      execArgv: ['--import', 'tsx'],
      // Under Jest's NODE_ENV, Babel would compile for tests.
      env: { ...process.env, NODE_ENV: 'development' },
    },
  );
  addCleanup(() => stopProcess(child));
  await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(
        new CommandError(`The preview server exited with code ${exitCode}.`),
      ),
    );
  });
  return `http://${LOOPBACK_HOST}:${environment.ports.preview}`;
}

/** Compiles the app ahead of the first visit. Returns Metro's error, if any. */
export async function compilePreview(origin: string): Promise<string | null> {
  const response = await fetch(origin + PHONE_BUNDLE_PATH);
  const body = await response.text();
  return response.ok ? null : JSON.parse(body).message;
}
