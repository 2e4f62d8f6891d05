import { NEIGHBORS } from './accounts.seed';
import type { DemoPackage } from './demoPackages';

type Row = [
  lat: number,
  lng: number,
  plastic: number,
  cans: number,
  glass: number,
  note: string,
];

// Powiśle first, then Śródmieście and the neighbouring districts.
const ROWS: Row[] = [
  [52.2405, 21.0262, 22, 6, 0, 'Worek przy bramie, za donicą.'],
  [52.2362, 21.0268, 8, 14, 2, 'Siatka wisi na płocie od strony podwórka.'],
  [
    52.2349,
    21.0322,
    12,
    40,
    6,
    'Po imprezie. Dwa worki przy wejściu do klatki.',
  ],
  [52.2424, 21.0247, 7, 0, 0, 'Butelki po wodzie, pod ławką przed blokiem.'],
  [52.2378, 21.0231, 0, 0, 20, 'Pełna skrzynka obok garażu nr 4.'],
  [52.2336, 21.0291, 16, 9, 0, 'Żółty worek przy skrzynkach na listy.'],
  [52.2331, 21.0348, 30, 0, 5, 'Torby stoją pod wiatą rowerową.'],
  [52.2408, 21.0266, 4, 11, 0, 'Puszki w kartonie, przy drzwiach do piwnicy.'],
  [52.2444, 21.0214, 19, 3, 4, 'Przy schodach, po prawej stronie bramy.'],
  [52.2355, 21.0219, 10, 10, 0, 'Dwie reklamówki przy trzepaku.'],
  [52.2312, 21.0322, 45, 28, 12, 'Z akademika. Worki obok portierni.'],
  [52.2328, 21.0172, 9, 18, 0, 'W podwórku, obok kapliczki.'],
  [52.2371, 21.0128, 26, 0, 0, 'Zgrzewki pustych butelek przy rampie.'],
  [52.2291, 21.0203, 6, 6, 6, 'Papierowa torba za furtką.'],
  [52.2262, 21.0141, 14, 22, 0, 'Worek przy wejściu od podwórza.'],
  [52.2483, 21.0102, 5, 0, 12, 'Szkło w kartonie, ostrożnie. Stoi w bramie.'],
  [52.2199, 21.0168, 32, 15, 3, 'Trzy worki przy szlabanie.'],
  [52.2357, 20.9985, 20, 20, 0, 'Obok paczkomatu, pod daszkiem.'],
  [52.2332, 21.0541, 11, 4, 8, 'Przy furtce do ogródka.'],
  [52.2536, 21.0372, 17, 25, 10, 'W bramie kamienicy, po lewej.'],
  [52.2052, 21.0226, 13, 0, 2, 'Siatka na ogrodzeniu przy śmietniku.'],
  [52.2683, 20.9862, 28, 8, 0, 'Dwa worki przed wejściem do klatki III.'],
];

export const NEIGHBOR_PACKAGES: DemoPackage[] = ROWS.map(
  ([lat, lng, plastic, cans, glass, note], index) => ({
    id: `demo-open-${index + 1}`,
    giverId: (NEIGHBORS[index % NEIGHBORS.length] ?? NEIGHBORS[0]).id,
    at: [lat, lng],
    containers: [plastic, cans, glass],
    bags: Math.ceil((plastic + cans + glass) / 25),
    note,
    postedHoursAgo: 0.2 + index * 0.9,
    availableHours: [48, 24, 72][index % 3],
  }),
);
