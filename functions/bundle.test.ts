import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { createBundleOptions } from './bundle';
import manifest from './package.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/functions-bundle-test');

const { metafile } = buildSync({
  ...createBundleOptions(OUTPUT_DIRECTORY),
  metafile: true,
});

test('the bundle imports only packages that its package.json installs', () => {
  const packageNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path: specifier }) => !isBuiltin(specifier))
    .map(({ path: specifier }) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(Object.keys(manifest.dependencies)).toEqual(
    expect.arrayContaining(packageNames),
  );
});

test('a cold start loads no image, mail or geocoding library', () => {
  const loadedFiles = execFileSync(process.execPath, [
    '--print',
    `require(${JSON.stringify(path.join(OUTPUT_DIRECTORY, manifest.main))}); Object.keys(require.cache).join()`,
  ]).toString();

  expect(loadedFiles).toContain('firebase-functions');
  expect(loadedFiles).not.toMatch(/node_modules.(sharp|nodemailer|kdbush)/);
});
