import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from './projectRoot';

const MAX_OUTPUT_BYTES = 16_000_000;

/** Runs `scriptPath` in the project root, with its output on the terminal. */
export function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

/** Runs `scriptPath` in the project root and returns its standard output. */
export function getNodeScriptOutput(
  scriptPath: string,
  args: string[],
): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
