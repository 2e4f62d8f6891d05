import type { BBox } from 'geojson';

export interface Region {
  name: string;
  /** The street data, in the geodata directory. */
  osmFileName: string;
  /** Where that file is complete: west, south, east, north. */
  dataBounds: BBox;
  /** The TERYT code of the gmina whose border is the `cityBorder` area. */
  gminaTeryt: string;
  /** The area rendered at each zoom above 13. Lower zooms cover `dataBounds`. */
  areasByZoom: Record<number, BBox | 'cityBorder'>;
}

/** The cities that have streets. Each further zoom level costs four times more. */
export const REGIONS: readonly Region[] = [
  {
    name: 'Warszawa',
    osmFileName: 'warszawa.osm.pbf',
    dataBounds: [20.8, 52.09, 21.3, 52.38],
    gminaTeryt: '1465011',
    areasByZoom: {
      14: 'cityBorder',
      15: 'cityBorder',
      16: [20.975, 52.213, 21.058, 52.262],
    },
  },
  {
    name: 'Kraków',
    osmFileName: 'krakow.osm.pbf',
    dataBounds: [19.75, 49.94, 20.25, 50.2],
    gminaTeryt: '1261011',
    areasByZoom: { 14: 'cityBorder', 15: [19.9, 50.035, 19.985, 50.085] },
  },
  {
    name: 'Wrocław',
    osmFileName: 'wroclaw.osm.pbf',
    dataBounds: [16.81, 51.04, 17.18, 51.22],
    gminaTeryt: '0264011',
    areasByZoom: { 14: 'cityBorder', 15: [16.99, 51.085, 17.075, 51.13] },
  },
  {
    name: 'Poznań',
    osmFileName: 'poznan-center.osm.pbf',
    dataBounds: [16.795, 52.377, 17.005, 52.437],
    gminaTeryt: '3064011',
    areasByZoom: {
      14: [16.81, 52.38, 16.99, 52.43],
      15: [16.885, 52.387, 16.965, 52.428],
    },
  },
];
