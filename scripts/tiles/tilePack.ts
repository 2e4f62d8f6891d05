import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from '../shared/CommandError';
import { REGIONS } from './regions';

export const MAX_PACK_BYTES = 60_000_000;
/** A fixed date makes the same tiles give the same archive. */
const ENTRY_DATE = new Date(2026, 0, 1);

/** Stores the files of `directory` uncompressed, because WebP does not shrink. */
function createArchive(directory: string): Uint8Array {
  const entries = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort()
    .map(file => [
      path.relative(directory, file).replaceAll(path.sep, '/'),
      readFileSync(file),
    ]);
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: ENTRY_DATE });
}

/**
 * Writes one archive for each directory in `tileDirectory`, and their manifest.
 * Returns the size of the pack in bytes.
 */
export async function writeTilePack(
  tileDirectory: string,
  packDirectory: string,
): Promise<number> {
  const archives = readdirSync(tileDirectory)
    .sort()
    .map(name => ({
      name,
      bytes: createArchive(path.join(tileDirectory, name)),
    }));

  const byteCount = archives.reduce((sum, { bytes }) => sum + bytes.length, 0);
  if (byteCount > MAX_PACK_BYTES) {
    throw new CommandError(
      `The pack has ${byteCount} bytes, above the limit of ${MAX_PACK_BYTES}. Reduce the areas in regions.ts.`,
    );
  }

  await mkdir(packDirectory, { recursive: true });
  const hash = createHash('sha256');
  for (const { name, bytes } of archives) {
    hash.update(name).update(bytes);
    await writeFile(path.join(packDirectory, `${name}.zip`), bytes);
  }
  const manifest = {
    version: hash.digest('hex').slice(0, 12),
    regions: REGIONS.map(
      ({ name, dataBounds: [west, south, east, north] }) => ({
        name,
        bounds: { south, west, north, east },
      }),
    ),
    archives: archives.map(({ name, bytes }) => ({
      name,
      byteCount: bytes.length,
    })),
  };
  await writeFile(
    path.join(packDirectory, 'manifest.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  return byteCount;
}
