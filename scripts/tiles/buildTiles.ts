import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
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
    throw new CommandError(`The command ${command} is missing. ${remedy}`);
  }
  return executablePath;
}

runCommand(async addCleanup => {
  const { values, positionals } = parseArgs({
    options: { resume: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [geodataDirectory] = positionals;
  if (!geodataDirectory || positionals.length > 1) {
    throw new CommandError(USAGE);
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
  addCleanup(renderer.close);
  for (const job of jobs) {
    await runRenderJob(job, renderer, TILE_DIRECTORY);
  }

  const byteCount = await writeTilePack(TILE_DIRECTORY, PACK_DIRECTORY);
  console.log(`Wrote ${(byteCount / 1e6).toFixed(1)} MB to ${PACK_DIRECTORY}.`);
});
