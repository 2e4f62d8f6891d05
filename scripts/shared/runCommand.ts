import { CommandError } from './CommandError';

export type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

/** Node and Firebase set `code` on failures such as a missing file or an unknown option. */
function isExpectedError(error: unknown): error is Error {
  return (
    error instanceof CommandError || (error instanceof Error && 'code' in error)
  );
}

/**
 * Runs `command` and exits with the code that it returns, or 0. The cleanups
 * that it adds run in reverse order when it ends, fails or is interrupted.
 */
export function runCommand(
  command: (addCleanup: AddCleanup) => Promise<number | void>,
): void {
  const cleanups: Cleanup[] = [];
  let isExiting = false;

  async function exitProcess(exitCode: number | void): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode ?? 0);
  }

  function handleError(error: unknown): void {
    if (!isExiting) {
      console.error(isExpectedError(error) ? error.message : error);
    }
    exitProcess(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(130));
  }
  process.on('uncaughtException', handleError);
  command(cleanup => cleanups.push(cleanup)).then(exitProcess, handleError);
}
