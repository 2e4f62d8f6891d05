import type { Bounds, Coordinates } from '@kapsel/domain/geo';
import type { RecordTable } from './recordTable';
import type { WallTiles } from './wallTiles';

/** GeoJSON MultiPolygon coordinates. */
export type Polygons = number[][][][];

/** A town or village, or a named part of one. */
export interface Area {
  /** The town or village. */
  locality: string;
  /** The part of a town, such as "Powiśle". */
  neighbourhood: string | null;
  gmina: string | null;
  voivodeship: string;
  /** Of the whole locality. */
  population: number;
}

export interface AreasData {
  border: Polygons;
  /** Points this close to a locality count as inside an imprecise border. */
  borderToleranceKm: number;
  gminaBounds: Bounds[];
  /** `Polygons` records, parallel to `gminaBounds`. */
  gminaPolygons: RecordTable;
  /** A serialised KDBush of the areas' centres. */
  areaIndex: ArrayBuffer;
  /** Indexes into `gminaBounds`; -1 where the gmina's border is unknown. */
  areaGminaIndexes: Int16Array;
  /** `Area` records. */
  areas: RecordTable;
}

/**
 * The points of one grid cell, in parallel columns. A point is an address, or,
 * when it has no house number, a sample of a street's centre line.
 */
export interface Cell {
  /** The points are sorted by row (see `getRow`), then from west to east. */
  firstRow: number;
  /** Row `firstRow + i` spans `rowStarts[i]` to `rowStarts[i + 1]`. */
  rowStarts: Uint32Array;
  lngs: Float32Array;
  lats: Float32Array;
  streetIds: Uint16Array;
  houseNumberIds: Uint16Array;
  localityIds: Uint16Array;
  /** The text of each id. Id 0 is the empty string and stands for none. */
  texts: string[];
  /** The squares in which the data has practically every street and house. */
  denseSquareIds: Set<number>;
  wallTiles: WallTiles;
}

export interface SearchRecord {
  street: string | null;
  /** The locality or neighbourhood itself, or the locality of the street. */
  locality: string;
  description: string;
  coordinates: Coordinates;
  /** The cells that hold this entry's house numbers. */
  cellIds: number[];
}

/** Parallel columns. Localities come first, then streets. */
export interface SearchData {
  localityCount: number;
  /** See `createSearchKey`. */
  keys: string[];
  lngs: Float32Array;
  lats: Float32Array;
  populations: Uint32Array;
  /** `SearchRecord` records. */
  records: RecordTable;
}
