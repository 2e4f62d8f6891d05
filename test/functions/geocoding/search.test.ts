import { getDistanceMeters } from '@kapsel/domain/geo';
import {
  createAddress,
  LODZ,
  MARKI,
  movePoint,
  POWISLE,
  setUpGazetteerBuilder,
  VILLAGE,
} from './testGazetteer';

const at = east => movePoint(POWISLE, { east });
const gazetteer = setUpGazetteerBuilder()([
  createAddress(at(0), 'ul. Dobra', '31'),
  createAddress(at(200), 'ul. Dobra', '33A'),
  createAddress(at(400), 'ul. Dobra', '56/66'),
  createAddress(at(600), 'al. 3 Maja', '12'),
  createAddress(at(800), 'ul. Łódzka', '1'),
  createAddress(MARKI, 'ul. Dobra', '2'),
  createAddress(LODZ, 'ul. Dobra', '4'),
  createAddress(VILLAGE, '', '12'),
]);

test.each([
  ['lodz', 'Łódź'],
  ['ŁÓDŹ', 'Łódź'],
  ['warsz', 'Warszawa'],
  ['powisle', 'Powiśle'],
  ['dobra 31', 'ul. Dobra 31'],
  ['ul. Dobra 31 m. 5, 00-344 Warszawa', 'ul. Dobra 31'],
  ['dobra 31/5', 'ul. Dobra 31'],
  ['dobra 33a', 'ul. Dobra 33A'],
  ['dobra 56', 'ul. Dobra 56/66'],
  ['3 maja', 'al. 3 Maja'],
  ['aleja 3 maja 12', 'al. 3 Maja 12'],
  ['marki dobra 2', 'ul. Dobra 2'],
  ['zabagnie 12', 'Zabagnie 12'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(gazetteer.searchPlaces(query, POWISLE)[0].name).toBe(expectedName);
});

test('an address result lies on its address point', () => {
  const [place] = gazetteer.searchPlaces('dobra 33a', POWISLE);
  expect(getDistanceMeters(place.coordinates, at(200))).toBeLessThan(1);
});

test('an unknown house number gives the street', () => {
  expect(gazetteer.searchPlaces('dobra 999', POWISLE)[0]).toMatchObject({
    kind: 'street',
    name: 'ul. Dobra',
  });
});

test('without a position, namesakes rank by population', () => {
  expect(
    gazetteer.searchPlaces('dobra', null).map(place => place.description),
  ).toEqual(['Warszawa, mazowieckie', 'Łódź, łódzkie', 'Marki, mazowieckie']);
});

test('a near street ranks above its namesake in a larger city', () => {
  expect(gazetteer.searchPlaces('dobra', LODZ)[0].description).toBe(
    'Łódź, łódzkie',
  );
});

test('a village is described by its gmina', () => {
  expect(gazetteer.searchPlaces('zabagnie', null)[0].description).toBe(
    'gm. Wolbrom, małopolskie',
  );
});

test("a town's name does not list its streets", () => {
  expect(
    gazetteer.searchPlaces('marki', null).map(place => place.name),
  ).toEqual(['Marki']);
});

test('the localities scope leaves out streets', () => {
  expect(
    gazetteer.searchPlaces('lodz', null, 'localities').map(place => place.name),
  ).toEqual(['Łódź']);
});

test.each(['xyz', '31', 'ul.', '.*', '🍾🍾'])('"%s" finds nothing', query => {
  expect(gazetteer.searchPlaces(query, POWISLE)).toEqual([]);
});
