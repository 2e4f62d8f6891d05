import {
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { subscribe, unzipAssets } from 'react-native-zip-archive';
import manifest from '../../../assets/tiles/manifest.json';
import { TILE_ROOT_DIRECTORY, getTileSetDirectory } from './tileDirectories';
import type { TileStore } from './tileStore.types';

interface Archive {
  name: string;
  byteCount: number;
}

const STAGING_DIRECTORY = `${TILE_ROOT_DIRECTORY}/staging`;

function sumByteCounts(archives: readonly Archive[]): number {
  return archives.reduce((sum, archive) => sum + archive.byteCount, 0);
}

async function listMissingArchives(): Promise<Archive[]> {
  const archives: readonly Archive[] = manifest.archives;
  const isInstalled = await Promise.all(
    archives.map(({ name }) => exists(getTileSetDirectory(name))),
  );
  return archives.filter((_, index) => !isInstalled[index]);
}

/** Removes other versions of the pack, and what an interrupted attempt left. */
async function removeObsoleteFiles() {
  for (const entry of await readDir(TILE_ROOT_DIRECTORY)) {
    if (entry.name !== manifest.version) {
      await unlink(entry.path);
    }
  }
}

/** The rename comes last, so a tile set's directory exists only when complete. */
async function unpackArchive(
  { name }: Archive,
  onProgress: (fraction: number) => void,
) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await unzipAssets(`tiles/${name}.zip`, STAGING_DIRECTORY);
  } finally {
    subscription.remove();
  }
  await moveFile(STAGING_DIRECTORY, getTileSetDirectory(name));
}

export const phoneTileStore: TileStore = {
  async install(onProgress) {
    const missingArchives = await listMissingArchives();
    if (missingArchives.length === 0) {
      return;
    }

    const totalByteCount = sumByteCounts(manifest.archives);
    let installedByteCount = totalByteCount - sumByteCounts(missingArchives);
    let reportedPercent = -1;
    // The library emits an event for each of thousands of files.
    function reportProgress(byteCount: number) {
      const percent = Math.floor((100 * byteCount) / totalByteCount);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress(percent / 100);
      }
    }

    reportProgress(installedByteCount);
    await mkdir(TILE_ROOT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await removeObsoleteFiles();
    await mkdir(`${TILE_ROOT_DIRECTORY}/${manifest.version}`);
    for (const archive of missingArchives) {
      await unpackArchive(archive, fraction =>
        reportProgress(installedByteCount + fraction * archive.byteCount),
      );
      installedByteCount += archive.byteCount;
      reportProgress(installedByteCount);
    }
  },
};
