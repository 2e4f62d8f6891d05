import { parseMachineFile } from '../../../scripts/machines/parseMachineFile';
import {
  createAddress,
  POWISLE,
  setUpGazetteerBuilder,
} from '../geocoding/testGazetteer';

const gazetteer = setUpGazetteerBuilder()([
  createAddress(POWISLE, 'ul. Dobra', '31'),
]);
const POSITION = { lat: POWISLE.lat, lon: POWISLE.lng };

function parseFile(content, options = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return parseMachineFile(text, gazetteer, {
    defaultKind: 'manual',
    includesSmallShops: false,
    ...options,
  });
}

const parseItem = fields =>
  parseFile([{ ...POSITION, name: 'Lidl', ...fields }]);
const createOverpass = tags => ({
  elements: [{ type: 'node', id: 1, ...POSITION, tags }],
});
const createGeoJson = (
  properties,
  geometry = { type: 'Point', coordinates: [POWISLE.lng, POWISLE.lat] },
) => ({
  type: 'FeatureCollection',
  features: [{ type: 'Feature', properties, geometry }],
});

test('imports a point as unverified, with its address and voivodeship', () => {
  expect(parseItem({}).items).toMatchObject([
    {
      ...POWISLE,
      name: 'Lidl',
      kind: 'manual',
      status: 'unverified',
      address: 'ul. Dobra 31, Warszawa',
      voivodeship: 'mazowieckie',
    },
  ]);
});

test.each([
  ['CSV', 'name,lat,lng\nLidl,52.239,21.027'],
  ['Polish CSV', 'Sieć;Szerokość geogr.;Długość geogr.\nLidl;52,239;21,027'],
  ['GeoJSON', createGeoJson({ name: 'Lidl' })],
  ['Overpass JSON', createOverpass({ name: 'Lidl', shop: 'supermarket' })],
])('gives the same record and id for %s', (_format, content) => {
  expect(parseFile(content).items).toEqual(parseItem({}).items);
});

test.each([
  [{ amenity: 'vending_machine', vending: 'drinks;bottle_return' }, ['rvm']],
  [
    { amenity: 'recycling', recycling_type: 'reverse_vending_machine' },
    ['rvm'],
  ],
  [{ shop: 'supermarket', name: 'Lidl' }, ['manual']],
  [{ amenity: 'vending_machine', vending: 'parking_tickets' }, []],
  [
    {
      amenity: 'recycling',
      recycling_type: 'container',
      'recycling:cans': 'yes',
    },
    [],
  ],
  [{ shop: 'convenience', name: 'Żabka' }, []],
  [{ 'disused:amenity': 'vending_machine', vending: 'bottle_return' }, []],
])('classifies the tags %j as %j', (tags, expectedKinds) => {
  for (const content of [createOverpass(tags), createGeoJson(tags)]) {
    const { items, rejections } = parseFile(content);
    expect(items.map(item => item.kind)).toEqual(expectedKinds);
    expect(rejections).toEqual([]);
  }
});

test('skips an Overpass element with unfamiliar tags', () => {
  expect(
    parseFile(createOverpass({ natural: 'tree', name: 'Dąb' })).items,
  ).toEqual([]);
});

test('imports small shops on request', () => {
  const content = createOverpass({ shop: 'convenience', name: 'Żabka' });

  expect(parseFile(content, { includesSmallShops: true }).items).toHaveLength(
    1,
  );
});

test('puts a way at the centre of its nodes', () => {
  const elements = [
    {
      type: 'way',
      id: 1,
      nodes: [1, 2],
      tags: { shop: 'supermarket', name: 'Lidl' },
    },
    { type: 'node', id: 1, lat: 52.2, lon: 21 },
    { type: 'node', id: 2, lat: 52.3, lon: 21.5 },
  ];

  expect(parseFile({ elements }).items).toMatchObject([
    { lat: 52.25, lng: 21.25 },
  ]);
});

test.each([
  [{ typ_zbiorki: 'A' }, { kind: 'rvm' }],
  [
    { adres: 'Tamka 9, 00-349 Warszawa' },
    { address: 'Tamka 9, 00-349 Warszawa' },
  ],
  [{ adres: 'Tamka 9' }, { address: 'Tamka 9, Warszawa' }],
  [{ adres: '11' }, { address: 'ul. Dobra 31, Warszawa' }],
  [
    { opening_hours: 'Mo-Sa 06:00-23:00' },
    { openingNotes: 'pon.-sob. 06:00-23:00' },
  ],
])('reads %j', (fields, expected) => {
  expect(parseItem(fields).items).toMatchObject([expected]);
});

test.each([
  [{ lat: null }, 'lat is empty'],
  [{ lat: 'north' }, 'lat "north"'],
  [{ lat: 21.027, lon: 52.239 }, 'swapped'],
  [{ lat: 52.52, lon: 13.4 }, 'outside Poland'],
  [{ name: '' }, 'name is empty'],
  [{ name: 'x'.repeat(81) }, 'longer than 80'],
  [{ kind: 'robot' }, 'kind "robot"'],
])('rejects %j', (fields, cause) => {
  expect(parseItem(fields).rejections).toEqual([
    { location: 'item 1', cause: expect.stringContaining(cause) },
  ]);
});

test('rejects a feature with a broken geometry', () => {
  const content = createGeoJson({ name: 'Lidl' }, { type: 'Circle' });

  expect(parseFile(content).rejections).toMatchObject([
    { location: 'feature 1' },
  ]);
});

test('keeps one record of a shop that is listed with both kinds', () => {
  const { items } = parseFile(
    'name,lat,lng,kind\nLidl,52.239,21.027,manual\nLIDL,52.239,21.027,rvm',
  );

  expect(items).toMatchObject([{ kind: 'rvm' }]);
});

test('refuses an Overpass response that timed out', () => {
  const content = { elements: [], remark: 'runtime error: Query timed out' };

  expect(() => parseFile(content)).toThrow('incomplete');
});
