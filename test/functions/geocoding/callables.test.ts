import { reverseGeocodeCallable } from '../../../functions/src/geocoding/reverseGeocode';
import { searchPlacesCallable } from '../../../functions/src/geocoding/searchPlaces';
import { setUpServer } from '../../support/functions/setUpServer';
import { BERLIN, POWISLE } from './testGazetteer';

// These run on the built gazetteer, with or without streets.
const server = setUpServer();
const user = { id: 'user' };

test('reverseGeocode labels a point in Warszawa', async () => {
  const response = await server.call(reverseGeocodeCallable, user, {
    coordinates: POWISLE,
  });
  expect(response).toEqual({
    addressLabel: expect.stringMatching(/Warszawa$/),
    areaLabel: expect.stringMatching(/^(Powiśle|Śródmieście)$/),
    voivodeship: 'mazowieckie',
  });
});

test.each([BERLIN, { lat: 55.5, lng: 18 }, { lat: 90, lng: 180 }])(
  'reverseGeocode refuses %j as outside Poland',
  async coordinates => {
    await expect(
      server.call(reverseGeocodeCallable, user, { coordinates }),
    ).rejects.toMatchObject({ failure: { code: 'outside_poland' } });
  },
);

test('searchPlaces finds Łódź without diacritics', async () => {
  const { places } = await server.call(searchPlacesCallable, user, {
    query: 'lodz',
    near: POWISLE,
    scope: 'all',
  });
  expect(places[0]).toMatchObject({ name: 'Łódź', description: 'łódzkie' });
});

test('searchPlaces refuses an oversized query', async () => {
  const request = { query: 'a'.repeat(101), near: null, scope: 'all' };
  await expect(
    server.call(searchPlacesCallable, user, request),
  ).rejects.toMatchObject({ failure: { code: 'invalid_input' } });
});

test.each([
  ['reverseGeocode', reverseGeocodeCallable, { coordinates: POWISLE }],
  [
    'searchPlaces',
    searchPlacesCallable,
    { query: 'lodz', near: null, scope: 'all' },
  ],
])('%s requires sign-in', async (_name, callable, request) => {
  await expect(server.call(callable, null, request)).rejects.toMatchObject({
    failure: { code: 'unauthenticated' },
  });
});
