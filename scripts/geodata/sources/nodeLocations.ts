import type { Coordinates } from '@kapsel/domain/geo';
import { NumberColumn } from '../numberColumn';

/** Node ids exceed 32 bits, so each range of ids stores only offsets into it. */
const ID_RANGE_LENGTH = 2 ** 32;

function createIdRange() {
  return {
    idOffsets: new NumberColumn(Uint32Array),
    lats: new NumberColumn(Float32Array),
    lngs: new NumberColumn(Float32Array),
  };
}

/** Binary search in an ascending column. Returns -1 when `value` is absent. */
function findIndex(column: NumberColumn, value: number): number {
  let low = 0;
  let high = column.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const middleValue = column.get(middle);
    if (middleValue === value) {
      return middle;
    }
    if (middleValue < value) {
      low = middle + 1;
    } else {
      high = middle - 1;
    }
  }
  return -1;
}

/** The coordinates of every node of an OSM file, in 12 bytes a node. */
export class NodeLocations {
  private readonly ranges: ReturnType<typeof createIdRange>[] = [];
  private lastId = 0;

  add(id: number, lat: number, lng: number): void {
    if (id < this.lastId) {
      throw new Error(
        `node id ${id} is below ${this.lastId}. Run "osmium sort" and "osmium renumber" on the file.`,
      );
    }
    this.lastId = id;
    const rangeIndex = Math.floor(id / ID_RANGE_LENGTH);
    const range = (this.ranges[rangeIndex] ??= createIdRange());
    range.idOffsets.push(id % ID_RANGE_LENGTH);
    range.lats.push(lat);
    range.lngs.push(lng);
  }

  /** Returns null for a node that the extract has cut off. */
  find(id: number): Coordinates | null {
    const range = this.ranges[Math.floor(id / ID_RANGE_LENGTH)];
    const index = range ? findIndex(range.idOffsets, id % ID_RANGE_LENGTH) : -1;
    return range && index !== -1
      ? { lat: range.lats.get(index), lng: range.lngs.get(index) }
      : null;
  }
}
