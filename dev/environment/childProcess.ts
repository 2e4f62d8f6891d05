import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { PROJECT_DIRECTORY } from './paths';

/** Interrupts `child` as Ctrl-C does and waits until it has exited. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

/** Runs a TypeScript or JavaScript file in a new process. Returns its exit code. */
export async function runScript(
  [file, ...scriptArguments]: [string, ...string[]],
  addCleanup: AddCleanup,
  environment: Record<string, string> = {},
): Promise<number> {
  const loaderArguments = file.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(
    process.execPath,
    [...loaderArguments, file, ...scriptArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: 'inherit',
    },
  );
  addCleanup(() => stopProcess(child));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
