import { buildSync } from 'esbuild';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { createBundleOptions } from './bundle';
import {
  HEAVY_MODULE_PATTERN,
  listColdStartModules,
} from './listColdStartModules';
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
  const loadedFiles = listColdStartModules(OUTPUT_DIRECTORY).join();

  expect(loadedFiles).toContain('firebase-functions');
  expect(loadedFiles).not.toMatch(HEAVY_MODULE_PATTERN);
});
