import type { Coordinates } from '@kapsel/domain/geo';
import KDBush from 'kdbush';

const NODE_SIZE = 16;

/** Float32 resolves 0.4 m at Poland's latitudes. */
export function createPointIndex(points: readonly Coordinates[]): KDBush {
  const index = new KDBush(points.length, NODE_SIZE, Float32Array);
  for (const { lat, lng } of points) {
    index.add(lng, lat);
  }
  return index.finish();
}

export function serializePointIndex(
  points: readonly Coordinates[],
): ArrayBuffer {
  return createPointIndex(points).data as ArrayBuffer;
}
