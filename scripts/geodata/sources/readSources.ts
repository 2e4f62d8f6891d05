import { PointStore, type SourcePoint } from '../pointStore';
import { WallStore } from '../wallStore';
import type { GazetteerSources } from '../writeGazetteer';
import { readBorders } from './readBorders';
import { readLocalityFiles } from './readLocalityFiles';
import { readPackagedLocalities } from './readPackagedLocalities';
import { readPoints } from './readPoints';
import type { SourceFiles } from './sourceFiles';

/** Localities and the border come from npm data packages unless `files` has them. */
export async function readSources(
  files: SourceFiles,
  shouldKeepPoint: (point: SourcePoint) => boolean = () => true,
): Promise<GazetteerSources> {
  const points = new PointStore();
  const walls = new WallStore();
  await readPoints(files, {
    addPoint: point => {
      if (shouldKeepPoint(point)) {
        points.add(point);
      }
    },
    addWall: wall => walls.add(wall),
  });
  const areas =
    files.localities.length > 0
      ? await readLocalityFiles(files.localities)
      : readPackagedLocalities();
  return { areas, borders: await readBorders(files), points, walls };
}
