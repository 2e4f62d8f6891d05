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

function createCellColumns() {
  return {
    lats: new NumberColumn(Float32Array),
    lngs: new NumberColumn(Float32Array),
    streetIds: new NumberColumn(Uint32Array),
    houseNumberIds: new NumberColumn(Uint32Array),
    localityIds: new NumberColumn(Uint32Array),
  };
}

/** Holds tens of millions of points, grouped by grid cell, in 20 bytes a point. */
export class PointStore {
  addressCount = 0;
  streetSampleCount = 0;
  private readonly textPool = new TextPool();
  private readonly columnsByCellId = new Map<
    number,
    ReturnType<typeof createCellColumns>
  >();

  add(point: SourcePoint): void {
    // A point near an edge joins the next cell too, so a lookup needs one cell.
    const reach = getBoundsAround(point, LOOKUP_RADIUS_METERS);
    for (const cellId of getCellIdsInBounds(reach)) {
      const columns = this.columnsByCellId.get(cellId) ?? createCellColumns();
      this.columnsByCellId.set(cellId, columns);
      columns.lats.push(point.lat);
      columns.lngs.push(point.lng);
      columns.streetIds.push(this.textPool.getId(point.street));
      columns.houseNumberIds.push(this.textPool.getId(point.houseNumber));
      columns.localityIds.push(this.textPool.getId(point.locality));
    }
    if (point.houseNumber === '') {
      this.streetSampleCount += 1;
    } else {
      this.addressCount += 1;
    }
  }

  getCellIds(): number[] {
    return [...this.columnsByCellId.keys()];
  }

  getCellPoints(cellId: number): SourcePoint[] {
    const { texts } = this.textPool;
    const columns = this.columnsByCellId.get(cellId) ?? createCellColumns();
    return Array.from({ length: columns.lats.length }, (_, index) => ({
      lat: columns.lats.get(index),
      lng: columns.lngs.get(index),
      street: texts[columns.streetIds.get(index)]!,
      houseNumber: texts[columns.houseNumberIds.get(index)]!,
      locality: texts[columns.localityIds.get(index)]!,
    }));
  }
}
