import { bboxPolygon } from '@turf/bbox-polygon';
import type { Geometry } from 'geojson';
import {
  MAP_BOUNDS,
  MIN_ZOOM,
  type TileLayer,
} from '../../src/device/map/tileLayers';
import type { Region } from './regions';
import {
  getCoveringTiles,
  getTileRange,
  listTiles,
  type Tile,
} from './tileGrid';

const COUNTRY_MAX_ZOOM = 10;
const BACKDROP_ZOOM = 10;
const REGION_ZOOMS = [11, 12, 13];
const CITY_LAYER_MIN_ZOOM = 12;

/** The tiles of one layer at one zoom. */
export interface TileLevel {
  layerName: TileLayer['name'];
  zoom: number;
  tiles: Tile[];
}

/** Covers `MAP_BOUNDS` and the half screen that shows beyond them. */
function coverMapBounds(zoom: number, marginTileCount: number): Tile[] {
  const { west, south, east, north } = MAP_BOUNDS;
  const { geometry } = bboxPolygon([west, south, east, north]);
  return listTiles(
    getTileRange(getCoveringTiles(geometry, zoom), marginTileCount),
  );
}

export function listCountryLevels(countryBorder: Geometry): TileLevel[] {
  const levels: TileLevel[] = [];
  for (let zoom = MIN_ZOOM; zoom <= COUNTRY_MAX_ZOOM; zoom++) {
    // Abroad, the highest levels fall back to an enlarged lower one.
    const tiles =
      zoom < COUNTRY_MAX_ZOOM - 1
        ? coverMapBounds(zoom, 2)
        : getCoveringTiles(countryBorder, zoom);
    levels.push({ layerName: 'overview', zoom, tiles });
  }
  return [
    ...levels,
    {
      layerName: 'backdrop',
      zoom: BACKDROP_ZOOM,
      tiles: coverMapBounds(BACKDROP_ZOOM, 1),
    },
  ];
}

export function listRegionLevels(
  region: Region,
  cityBorder: Geometry,
): TileLevel[] {
  const areas = [
    ...REGION_ZOOMS.map(zoom => [zoom, region.dataBounds] as const),
    ...Object.entries(region.areasByZoom),
  ];
  return areas.map(([zoomKey, area]) => {
    const zoom = Number(zoomKey);
    const geometry =
      area === 'cityBorder' ? cityBorder : bboxPolygon(area).geometry;
    return {
      layerName: zoom < CITY_LAYER_MIN_ZOOM ? 'overview' : 'city',
      zoom,
      tiles: getCoveringTiles(geometry, zoom),
    };
  });
}
