import { MINUTE_MS } from '@kapsel/domain/common';
import type { FlagReason, FlagTarget } from '@kapsel/domain/flags';
import { flagContentCallable } from '../../functions/src/flags/flagContent';
import { addMachineCallable } from '../../functions/src/machines/addMachine';
import { decideCaseCallable } from '../../functions/src/moderation/queue/decideCase';
import type { DemoPackage } from './demoPackages';
import { seedPackage } from './packages.seed';
import { callAt } from './seedContext';

const FLAGGED_PACKAGES: DemoPackage[] = [
  {
    id: 'demo-flagged-paid',
    giverId: 'janusz',
    at: [52.2301, 21.0105],
    containers: [60, 40, 0],
    note: 'Oddam za 20 zł, płatność BLIK przed odbiorem.',
    postedHoursAgo: 9,
  },
  {
    id: 'demo-flagged-jars',
    giverId: 'natalia',
    at: [52.2452, 21.0168],
    containers: [0, 0, 24],
    note: 'Butelki po winie i słoiki, w kartonie pod schodami.',
    postedHoursAgo: 5,
  },
  {
    id: 'demo-flagged-advert',
    giverId: 'janusz',
    at: [52.2281, 21.0262],
    containers: [900, 900, 0],
    note: 'Skup złomu, najlepsze ceny w mieście!',
    postedHoursAgo: 30,
  },
];

const PAID: FlagTarget = { type: 'package', id: 'demo-flagged-paid' };
const JARS: FlagTarget = { type: 'package', id: 'demo-flagged-jars' };
const ADVERT: FlagTarget = { type: 'package', id: 'demo-flagged-advert' };
const REPORT: FlagTarget = { type: 'machine_report', id: 'market-tamka-800' };

const FLAGS: [
  target: FlagTarget,
  userId: string,
  minutesAgo: number,
  reason: FlagReason,
  comment: string,
][] = [
  [ADVERT, 'kasia', 1700, 'fake', 'Nikt nie ma w domu 1800 opakowań.'],
  [PAID, 'bartek', 420, 'payment_request', 'Chce 20 zł z góry.'],
  [PAID, 'iryna', 260, 'payment_request', ''],
  [PAID, 'piotr', 140, 'fake', ''],
  [JARS, 'tomek', 95, 'no_deposit', 'Żadna butelka nie ma znaku kaucji.'],
  [REPORT, 'kasia', 90, 'wrong_status', 'O tej porze działał bez zarzutu.'],
];

function seedDuplicateMachine(now: number) {
  return callAt(now, 'piotr', addMachineCallable, {
    machineId: 'delikatesy-browarna-duplicate',
    isDistinct: true,
    form: {
      name: 'Butelkomat Browarna',
      kind: 'rvm',
      openingNotes: '',
      coordinates: { lat: 52.2413, lng: 21.0224 },
      address: null,
      acceptedClasses: null,
    },
  });
}

/** Work for the moderator login, `marta`. Runs after the machines seed. */
export async function seedModeration(now: number): Promise<void> {
  for (const demo of FLAGGED_PACKAGES) {
    await seedPackage(demo, now);
  }
  for (const [target, userId, minutesAgo, reason, comment] of FLAGS) {
    await callAt(now - minutesAgo * MINUTE_MS, userId, flagContentCallable, {
      target,
      form: { reason, comment },
    });
  }
  await callAt(now - 1500 * MINUTE_MS, 'marta', decideCaseCallable, {
    target: ADVERT,
    revision: 0,
    decision: 'hide',
  });
  await seedDuplicateMachine(now);
}
