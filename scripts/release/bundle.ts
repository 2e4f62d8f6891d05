import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildBundle, JAVASCRIPT_BUDGET_BYTES } from './buildBundle';
import { findDevSources } from './findDevSources';
import { PROJECT_ROOT } from './projectRoot';
import { runNodeScript } from './runNodeScript';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function assertNoDevSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = findDevSources(sourceMap.sources, PROJECT_ROOT);
  if (devSources.length > 0) {
    throw new Error(
      `${bundlePath} contains dev or test code: ${devSources.join(', ')}`,
    );
  }
}

/** Writes the bytecode, and a source map from it to the original sources. */
function compileBytecode(hermescPath: string, bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  runNodeScript('node_modules/react-native/scripts/compose-source-maps.js', [
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    '-o',
    `${bytecodePath}.map`,
  ]);
  return bytecodePath;
}

const host = `${process.platform}-${process.arch}`;
const hermescPath = HERMESC_PATHS[host];

for (const platform of PLATFORMS) {
  console.log(`${platform}: bundling index.js`);
  const bundlePath = buildBundle(platform);
  assertNoDevSources(bundlePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const budget = formatMegabytes(JAVASCRIPT_BUDGET_BYTES);
  console.log(`${platform}: ${bundleSize} of JavaScript (budget ${budget})`);

  if (hermescPath) {
    const { size } = statSync(compileBytecode(hermescPath, bundlePath));
    console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  } else {
    console.warn(`${platform}: no bytecode, hermesc has no ${host} build`);
  }
}
