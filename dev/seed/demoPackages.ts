import type { PackageForm } from '@kapsel/domain/packages';

/** Each event's time is in hours before now. */
export interface DemoPackage extends Partial<PackageForm> {
  id: string;
  giverId: string;
  at: [lat: number, lng: number];
  containers: [plastic: number, cans: number, glass: number];
  note: string;
  hasPhoto?: boolean;
  postedHoursAgo: number;
  availableHours?: number;
  reserved?: { collectorId: string; hoursAgo: number };
  pickedUpHoursAgo?: number;
  cancelledHoursAgo?: number;
}

const WORKING_HOURS = { fromMinute: 8 * 60, toMinute: 20 * 60 };

/** The packages of the test logins: one in every state. */
export const TEST_LOGIN_PACKAGES: DemoPackage[] = [
  {
    id: 'demo-ola-open',
    hasPhoto: true,
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [10, 0, 4],
    bags: 2,
    note: 'Dwie torby przy furtce, po lewej stronie.',
    postedHoursAgo: 0.4,
  },
  {
    id: 'demo-ola-reserved',
    hasPhoto: true,
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [18, 12, 0],
    bags: 2,
    note: 'Niebieski worek pod daszkiem przy klatce B.',
    postedHoursAgo: 3,
    reserved: { collectorId: 'kuba', hoursAgo: 0.3 },
  },
  {
    id: 'demo-ola-picked-up',
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [6, 20, 2],
    note: 'Karton obok stojaka na rowery.',
    postedHoursAgo: 22,
    reserved: { collectorId: 'kuba', hoursAgo: 20 },
    pickedUpHoursAgo: 19,
  },
  {
    id: 'demo-ola-completed',
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [24, 6, 6],
    bags: 3,
    note: 'Trzy siatki przy altanie śmietnikowej.',
    postedHoursAgo: 150,
    reserved: { collectorId: 'kuba', hoursAgo: 148 },
    pickedUpHoursAgo: 147,
  },
  {
    id: 'demo-ola-expired',
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [5, 3, 0],
    note: 'Mała siatka na klamce furtki.',
    postedHoursAgo: 260,
  },
  {
    id: 'demo-ola-cancelled',
    giverId: 'ola',
    at: [52.2394, 21.0259],
    containers: [0, 0, 8],
    note: 'Skrzynka na wycieraczce, parter.',
    postedHoursAgo: 330,
    cancelledHoursAgo: 326,
  },
  {
    id: 'demo-cafe-open',
    hasPhoto: true,
    giverId: 'cafe',
    at: [52.2372, 21.0302],
    containers: [30, 24, 20],
    bags: 4,
    note: 'Proszę zapytać przy barze, worki czekają na zapleczu.',
    postedHoursAgo: 1.5,
    handoverMode: 'in_person',
    pickupHours: WORKING_HOURS,
  },
  {
    id: 'demo-cafe-picked-up',
    giverId: 'cafe',
    at: [52.2372, 21.0302],
    containers: [22, 16, 12],
    bags: 3,
    note: 'Worki przy tylnym wejściu.',
    postedHoursAgo: 30,
    reserved: { collectorId: 'kuba', hoursAgo: 28 },
    pickedUpHoursAgo: 27,
  },
  {
    id: 'demo-zofia-reserved',
    giverId: 'zofia',
    at: [52.2411, 21.0236],
    containers: [14, 0, 3],
    note: 'Proszę zadzwonić domofonem pod 12, zniosę.',
    postedHoursAgo: 5,
    handoverMode: 'in_person',
    reserved: { collectorId: 'piotr', hoursAgo: 0.5 },
  },
];

/** Ten weeks of completed pickups, for the café's business report. */
export const CAFE_HISTORY: DemoPackage[] = Array.from(
  { length: 14 },
  (_, index) => {
    const postedHoursAgo = 90 + index * 120;
    return {
      id: `demo-cafe-completed-${index + 1}`,
      giverId: 'cafe',
      at: [52.2372, 21.0302],
      containers: [
        24 + ((index * 7) % 25),
        12 + ((index * 11) % 30),
        6 + ((index * 5) % 18),
      ],
      bags: 3,
      note: 'Worki przy tylnym wejściu.',
      postedHoursAgo,
      reserved: {
        collectorId: index % 3 === 0 ? 'kuba' : 'piotr',
        hoursAgo: postedHoursAgo - 2,
      },
      pickedUpHoursAgo: postedHoursAgo - 3,
    };
  },
);
