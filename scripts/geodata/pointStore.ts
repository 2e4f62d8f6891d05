import type { Coordinates } from '@kapsel/domain/geo';
import {
  getBoundsAround,
  getCellIdsInBounds,
} from '../../functions/src/geocoding/data/cellGrid';
import { LOOKUP_RADIUS_METERS } from '../../functions/src/geocoding/streetCandidates';
import { NumberColumn } from './numberColumn';
import { TextPool } from './textPool';

/**
 * An address, or, without a house number, a sample of a street's centre line.
 * A text that the source does not give is empty.
 */
export interface SourcePoint extends Coordinates {
  street: string;
  houseNumber: string;
  locality: string;
}

export type AddPoint = (point: SourcePoint) => void;

/** Holds tens of millions of points, grouped by grid cell, in typed columns. */
export class PointStore {
  addressCount = 0;
  streetSampleCount = 0;
  private readonly textPool = new TextPool();
  private readonly lats = new NumberColumn(Float32Array);
  private readonly lngs = new NumberColumn(Float32Array);
  private readonly streetIds = new NumberColumn(Uint32Array);
  private readonly houseNumberIds = new NumberColumn(Uint32Array);
  private readonly localityIds = new NumberColumn(Uint32Array);
  private readonly indexesByCellId = new Map<number, number[]>();

  add(point: SourcePoint): void {
    // A point near an edge joins the next cell too, so a lookup needs one cell.
    const reach = getBoundsAround(point, LOOKUP_RADIUS_METERS);
    for (const cellId of getCellIdsInBounds(reach)) {
      const indexes = this.indexesByCellId.get(cellId) ?? [];
      indexes.push(this.lats.length);
      this.indexesByCellId.set(cellId, indexes);
    }
    this.lats.push(point.lat);
    this.lngs.push(point.lng);
    this.streetIds.push(this.textPool.getId(point.street));
    this.houseNumberIds.push(this.textPool.getId(point.houseNumber));
    this.localityIds.push(this.textPool.getId(point.locality));
    if (point.houseNumber === '') {
      this.streetSampleCount += 1;
    } else {
      this.addressCount += 1;
    }
  }

  getCellIds(): number[] {
    return [...this.indexesByCellId.keys()];
  }

  getCellPoints(cellId: number): SourcePoint[] {
    const { texts } = this.textPool;
    return (this.indexesByCellId.get(cellId) ?? []).map(index => ({
      lat: this.lats.get(index),
      lng: this.lngs.get(index),
      street: texts[this.streetIds.get(index)]!,
      houseNumber: texts[this.houseNumberIds.get(index)]!,
      locality: texts[this.localityIds.get(index)]!,
    }));
  }
}
