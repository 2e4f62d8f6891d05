import { execFileSync } from 'node:child_process';
import path from 'node:path';
import manifest from './package.json';

export const HEAVY_MODULE_PATTERN = /node_modules.(sharp|nodemailer|kdbush)/;

/** The files that a new process loads with the bundle in `packageDirectory`. */
export function listColdStartModules(packageDirectory: string): string[] {
  const bundlePath = path.join(packageDirectory, manifest.main);
  return execFileSync(process.execPath, [
    '--print',
    `require(${JSON.stringify(bundlePath)}); Object.keys(require.cache).join()`,
  ])
    .toString()
    .split(',');
}
