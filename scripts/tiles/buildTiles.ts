import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';
import { runRenderJob } from './renderJob';
import { planRenderJobs } from './renderJobs';
import { startRenderer } from './renderer';
import { writeTilePack } from './tilePack';

const USAGE = 'Usage: npm run tiles:build -- <geodata directory> [--resume]';
const ROOT_DIRECTORY = path.join(__dirname, '../..');
const TILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/tiles');
const PACK_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/tiles');

function findExecutable(command: string, remedy: string): string {
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`The command ${command} is missing. ${remedy}`);
  }
  return executablePath;
}

async function buildTiles() {
  const { values, positionals } = parseArgs({
    options: { resume: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [geodataDirectory] = positionals;
  if (!geodataDirectory || positionals.length > 1) {
    throw new Error(USAGE);
  }
  findExecutable('osmium', 'Install osmium-tool.');
  const chromiumPath = findExecutable(
    process.env.CHROMIUM_PATH ?? 'chromium',
    'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );

  const jobs = planRenderJobs(geodataDirectory);
  if (!values.resume) {
    await rm(TILE_DIRECTORY, { recursive: true, force: true });
  }
  const renderer = await startRenderer(chromiumPath);
  try {
    for (const job of jobs) {
      await runRenderJob(job, renderer, TILE_DIRECTORY);
    }
  } finally {
    await renderer.close();
  }

  const byteCount = await writeTilePack(TILE_DIRECTORY, PACK_DIRECTORY);
  console.log(`Wrote ${(byteCount / 1e6).toFixed(1)} MB to ${PACK_DIRECTORY}.`);
}

buildTiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
