import { DAY_MS, MINUTE_MS } from '@kapsel/domain/common';
import { CONTAINER_CLASSES } from '@kapsel/domain/containers';
import type { MachineKind, ReportStatus } from '@kapsel/domain/machines';
import { addMachineCallable } from '../../functions/src/machines/addMachine';
import { reportMachineStatusCallable } from '../../functions/src/machines/reportMachineStatus';
import { callAt } from './seedContext';

export interface DemoMachine {
  id: string;
  name: string;
  at: [lat: number, lng: number];
  kind: MachineKind;
  openingNotes?: string;
  /** Oldest first. */
  reports: [userId: string, status: ReportStatus, minutesAgo: number][];
}

// The shops are fictional.
const DEMO_MACHINES: DemoMachine[] = [
  {
    id: 'market-tamka',
    name: 'Market Tamka',
    at: [52.2372, 21.0275],
    kind: 'rvm',
    openingNotes: 'pn–sb 6:00–22:00, przy wejściu',
    reports: [
      ['tomek', 'full', 800],
      ['kasia', 'working', 95],
      ['bartek', 'working', 27],
      ['iryna', 'working', 12],
    ],
  },
  {
    id: 'delikatesy-browarna',
    name: 'Delikatesy Browarna',
    at: [52.2411, 21.0221],
    kind: 'rvm',
    openingNotes: 'codziennie 7:00–23:00',
    reports: [['janusz', 'working', 48]],
  },
  {
    id: 'supersam-solec',
    name: 'Supersam Solec',
    at: [52.2351, 21.0318],
    kind: 'rvm',
    openingNotes: 'Automat stoi na parkingu, czynny całą dobę',
    reports: [
      ['piotr', 'working', 150],
      ['natalia', 'full', 20],
    ],
  },
  {
    id: 'dyskont-kopernika',
    name: 'Dyskont Kopernika',
    at: [52.2359, 21.0208],
    kind: 'rvm',
    reports: [
      ['tomek', 'out_of_order', 70],
      ['zofia', 'out_of_order', 35],
    ],
  },
  {
    id: 'sklep-u-basi',
    name: 'Sklep u Basi',
    at: [52.2428, 21.0262],
    kind: 'manual',
    openingNotes: 'pn–pt 8:00–18:00',
    reports: [['zofia', 'working', 1700]],
  },
  {
    id: 'spozywczy-ludna',
    name: 'Spożywczy Ludna',
    at: [52.2312, 21.0342],
    kind: 'manual',
    reports: [],
  },
  {
    id: 'hala-centrum',
    name: 'Hala Centrum',
    at: [52.2322, 21.0121],
    kind: 'rvm',
    openingNotes: 'Poziom -1, obok wind',
    reports: [['kasia', 'working', 540]],
  },
  {
    id: 'market-mariensztat',
    name: 'Market Mariensztat',
    at: [52.2459, 21.0188],
    kind: 'rvm',
    reports: [['bartek', 'working', 130]],
  },
  {
    id: 'market-praga',
    name: 'Market Praga',
    at: [52.2508, 21.0391],
    kind: 'rvm',
    reports: [['piotr', 'working', 15]],
  },
];

export async function seedMachine(
  demo: DemoMachine,
  authorId: string,
  now: number,
): Promise<void> {
  const { id: machineId, name, kind, openingNotes = '' } = demo;
  const [lat, lng] = demo.at;
  await callAt(now - 30 * DAY_MS, authorId, addMachineCallable, {
    machineId,
    isDistinct: true,
    form: {
      name,
      kind,
      openingNotes,
      coordinates: { lat, lng },
      address: null,
      acceptedClasses: [...CONTAINER_CLASSES],
    },
  });
  for (const [userId, status, minutesAgo] of demo.reports) {
    await callAt(
      now - minutesAgo * MINUTE_MS,
      userId,
      reportMachineStatusCallable,
      {
        reportId: `${machineId}-${minutesAgo}`,
        machineId,
        status,
      },
    );
  }
}

export async function seedMachines(now: number): Promise<void> {
  for (const demo of DEMO_MACHINES) {
    await seedMachine(demo, 'tomek', now);
  }
}
