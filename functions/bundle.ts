import type { BuildOptions } from 'esbuild';
import path from 'node:path';
import manifest from './package.json';

/**
 * The esbuild options of the functions bundle. The dependencies of
 * package.json stay external; the domain package and its dependencies are
 * inlined, because the deployed directory has no workspace to install them from.
 */
export function createBundleOptions(packageDirectory: string): BuildOptions {
  return {
    absWorkingDir: __dirname,
    entryPoints: ['src/index.ts'],
    outfile: path.join(packageDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    logLevel: 'warning',
  };
}
