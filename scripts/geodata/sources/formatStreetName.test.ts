import { formatStreetName } from './formatStreetName';

test.each([
  ['Dobra', 'ul. Dobra'],
  ['ul. Dobra', 'ul. Dobra'],
  [' ulica  Dobra ', 'ul. Dobra'],
  ['Aleja 3 Maja', 'al. 3 Maja'],
  ['ul. Aleja 3 Maja', 'al. 3 Maja'],
  ['Plac Zbawiciela', 'pl. Zbawiciela'],
  ['Osiedle Szkolne', 'os. Szkolne'],
  ['Aleje Jerozolimskie', 'Aleje Jerozolimskie'],
  ['Rynek Główny', 'Rynek Główny'],
  ['Placowa', 'ul. Placowa'],
  ['Parkowa', 'ul. Parkowa'],
  ['', ''],
])('"%s" becomes "%s"', (sourceName, expectedName) => {
  expect(formatStreetName(sourceName)).toBe(expectedName);
});
