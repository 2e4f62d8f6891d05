import type { Coordinates } from '@kapsel/domain/geo';
import { NumberColumn } from '../numberColumn';

/** The coordinates of every node of an OSM file, in 16 bytes a node. */
export class NodeLocations {
  private readonly ids = new NumberColumn(Float64Array);
  private readonly lats = new NumberColumn(Float32Array);
  private readonly lngs = new NumberColumn(Float32Array);
  private lastId = -Infinity;

  add(id: number, lat: number, lng: number): void {
    if (id < this.lastId) {
      throw new Error(
        `node ${id} follows node ${this.lastId}. Sort the file with "osmium sort".`,
      );
    }
    this.lastId = id;
    this.ids.push(id);
    this.lats.push(lat);
    this.lngs.push(lng);
  }

  /** Returns null for a node that the extract has cut off. */
  find(id: number): Coordinates | null {
    let low = 0;
    let high = this.ids.length - 1;
    while (low <= high) {
      const middle = Math.floor((low + high) / 2);
      const middleId = this.ids.get(middle);
      if (middleId === id) {
        return { lat: this.lats.get(middle), lng: this.lngs.get(middle) };
      }
      if (middleId < id) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    return null;
  }
}
