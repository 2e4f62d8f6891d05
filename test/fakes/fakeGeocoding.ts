import { callFunction } from '../../src/services/callable.service';

export function createRefusal(code) {
  return { details: { code } };
}

/** Answers the geocoding callables. The test file mocks `callable.service`. */
export function installFakeGeocoding() {
  const geocoding = {
    reverseGeocode: jest.fn(async ({ coordinates }) => ({
      addressLabel:
        coordinates.lat > 52
          ? 'ul. Dobra 31, Warszawa'
          : 'ul. Piotrkowska 1, Łódź',
      areaLabel: 'Śródmieście',
      voivodeship: 'mazowieckie',
    })),
    searchPlaces: jest.fn(async () => ({ places: [] })),
  };
  jest
    .mocked(callFunction)
    .mockImplementation((_backend, contract, request) =>
      geocoding[contract.name](request),
    );
  return geocoding;
}
