import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getMetersPerDegreeLng,
  METERS_PER_DEGREE_LAT,
} from '../../../functions/src/geocoding/data/cellGrid';
import { openGazetteer } from '../../../functions/src/geocoding/openGazetteer';
import { PointStore } from '../../../scripts/geodata/pointStore';
import { listWalls } from '../../../scripts/geodata/sources/listWalls';
import { sampleStreet } from '../../../scripts/geodata/sources/sampleStreet';
import { WallStore } from '../../../scripts/geodata/wallStore';
import { writeGazetteer } from '../../../scripts/geodata/writeGazetteer';

export const POWISLE = { lat: 52.239, lng: 21.027 };
export const MARKI = { lat: 52.32, lng: 21.11 };
export const LODZ = { lat: 51.77, lng: 19.46 };
export const VILLAGE = { lat: 50.41, lng: 19.74 };
export const BERLIN = { lat: 52.52, lng: 13.4 };

export function movePoint({ lat, lng }, { east = 0, north = 0 }) {
  return {
    lat: lat + north / METERS_PER_DEGREE_LAT,
    lng: lng + east / getMetersPerDegreeLng(lat),
  };
}

export function createAddress(coordinates, street, houseNumber, locality = '') {
  return { ...coordinates, street, houseNumber, locality };
}

export function createStreetLine(name, start, end) {
  const samples = [];
  sampleStreet(name, [start, end], sample => samples.push(sample));
  return samples;
}

/** A counterclockwise outline, from the building's south-west and north-east corners. */
export function createBuildingOutline(southWest, northEast) {
  return [
    southWest,
    { lat: southWest.lat, lng: northEast.lng },
    northEast,
    { lat: northEast.lat, lng: southWest.lng },
    southWest,
  ];
}

function createRectangle(west, south, east, north) {
  return [
    [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  ];
}

function createArea(coordinates, area, gminaCode = null) {
  return {
    area: {
      neighbourhood: null,
      gmina: null,
      voivodeship: 'mazowieckie',
      ...area,
    },
    coordinates,
    gminaCode,
    isVillagePart: false,
  };
}

const WARSZAWA = { locality: 'Warszawa', population: 1_800_000 };
const AREAS = [
  createArea({ lat: 52.23, lng: 21.01 }, WARSZAWA, '1465011'),
  createArea(POWISLE, { ...WARSZAWA, neighbourhood: 'Powiśle' }, '1465011'),
  createArea(MARKI, { locality: 'Marki', population: 40_000 }),
  createArea(LODZ, {
    locality: 'Łódź',
    voivodeship: 'łódzkie',
    population: 650_000,
  }),
  createArea(VILLAGE, {
    locality: 'Zabagnie',
    gmina: 'Wolbrom',
    voivodeship: 'małopolskie',
    population: 470,
  }),
];
const BORDERS = {
  border: createRectangle(14.5, 49, 24, 54.8),
  borderToleranceKm: 0,
  gminas: [
    { code: '1465011', polygons: createRectangle(20.85, 52.1, 21.1, 52.35) },
  ],
};

/** Call at the top of a test file. Returns a function that builds a gazetteer of five areas, `points` and `buildingOutlines`. */
export function setUpGazetteerBuilder() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'kapsel-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  return (points = [], buildingOutlines = []) => {
    const store = new PointStore();
    points.forEach(point => store.add(point));
    const walls = new WallStore();
    buildingOutlines.flatMap(listWalls).forEach(wall => walls.add(wall));
    const directory = mkdtempSync(path.join(rootDirectory, 'gazetteer-'));
    writeGazetteer(directory, {
      areas: AREAS,
      borders: BORDERS,
      points: store,
      walls,
    });
    return openGazetteer(directory);
  };
}
