import { SetupError } from './SetupError';

export type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

/**
 * Runs `command` and exits with the code that it returns. The cleanups that it
 * adds run in reverse order when it ends, fails or is interrupted.
 */
export function runCommand(
  command: (addCleanup: AddCleanup) => Promise<number>,
): void {
  const cleanups: Cleanup[] = [];
  let isExiting = false;

  async function exit(exitCode: number): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  function fail(error: unknown): void {
    if (!isExiting) {
      console.error(error instanceof SetupError ? error.message : error);
    }
    exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(130));
  }
  process.on('uncaughtException', fail);
  command(cleanup => cleanups.push(cleanup)).then(exit, fail);
}
