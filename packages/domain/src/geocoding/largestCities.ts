import type { Place } from './geocoding.contracts';
import { splitIntoWords } from './searchText';

function createCity(
  name: string,
  voivodeship: string,
  lat: number,
  lng: number,
): Place {
  return {
    kind: 'locality',
    name,
    description: voivodeship,
    coordinates: { lat, lng },
  };
}

export const CAPITAL_CITY = createCity(
  'Warszawa',
  'mazowieckie',
  52.2298,
  21.0117,
);

/** The largest cities and every voivodeship capital, largest first. */
export const LARGEST_CITIES: readonly Place[] = [
  CAPITAL_CITY,
  createCity('Kraków', 'małopolskie', 50.0614, 19.9366),
  createCity('Wrocław', 'dolnośląskie', 51.11, 17.032),
  createCity('Łódź', 'łódzkie', 51.7687, 19.457),
  createCity('Poznań', 'wielkopolskie', 52.4069, 16.9299),
  createCity('Gdańsk', 'pomorskie', 54.3523, 18.6491),
  createCity('Szczecin', 'zachodniopomorskie', 53.4289, 14.553),
  createCity('Lublin', 'lubelskie', 51.25, 22.5667),
  createCity('Bydgoszcz', 'kujawsko-pomorskie', 53.1235, 18.0076),
  createCity('Białystok', 'podlaskie', 53.1333, 23.1643),
  createCity('Katowice', 'śląskie', 50.2584, 19.0275),
  createCity('Gdynia', 'pomorskie', 54.5189, 18.5319),
  createCity('Częstochowa', 'śląskie', 50.812, 19.1133),
  createCity('Rzeszów', 'podkarpackie', 50.0413, 21.999),
  createCity('Radom', 'mazowieckie', 51.4025, 21.1471),
  createCity('Toruń', 'kujawsko-pomorskie', 53.0138, 18.5981),
  createCity('Sosnowiec', 'śląskie', 50.278, 19.1343),
  createCity('Kielce', 'świętokrzyskie', 50.8703, 20.6275),
  createCity('Gliwice', 'śląskie', 50.2976, 18.6766),
  createCity('Olsztyn', 'warmińsko-mazurskie', 53.78, 20.4942),
  createCity('Bielsko-Biała', 'śląskie', 49.8225, 19.0469),
  createCity('Zielona Góra', 'lubuskie', 51.9355, 15.5064),
  createCity('Opole', 'opolskie', 50.6721, 17.9253),
  createCity('Gorzów Wielkopolski', 'lubuskie', 52.7368, 15.2288),
];

/** The built-in cities in which every word of `query` starts a word. */
export function searchLargestCities(query: string): Place[] {
  const queryWords = splitIntoWords(query);
  return LARGEST_CITIES.filter(city => {
    const cityWords = splitIntoWords(city.name);
    return queryWords.every(queryWord =>
      cityWords.some(cityWord => cityWord.startsWith(queryWord)),
    );
  });
}
