import { LARGEST_CITIES, searchLargestCities } from './largestCities';

test.each([
  ['lodz', ['Łódź']],
  ['BIAŁ', ['Białystok', 'Bielsko-Biała']],
  ['gora zielona', ['Zielona Góra']],
  ['rszawa', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchLargestCities(query).map(city => city.name)).toEqual(
    expectedNames,
  );
});

test('every voivodeship has a built-in city', () => {
  expect(new Set(LARGEST_CITIES.map(city => city.description)).size).toBe(16);
});
