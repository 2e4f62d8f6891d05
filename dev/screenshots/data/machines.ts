import { removeMachineCallable } from '../../../functions/src/moderation/editors/machineEditor';
import { type DemoMachine, seedMachine } from '../../seed/machines.seed';
import { callAt } from '../../seed/seedContext';
import { LONG_TEXT } from './packages';
import { getId, getPoint } from './scenarioIds';

const MACHINES: DemoMachine[] = [
  {
    id: getId('working'),
    name: 'Market Oławska',
    at: getPoint(20, 30),
    kind: 'rvm',
    openingNotes: 'pn–sb 6:00–22:00, przy wejściu',
    reports: [
      [getId('suspended'), 'full', 800],
      [getId('giver'), 'working', 27],
      [getId('neighbor'), 'working', 12],
    ],
  },
  {
    id: getId('full'),
    name: 'Supersam Nowy Targ',
    at: getPoint(300, 180),
    kind: 'rvm',
    reports: [[getId('giver'), 'full', 20]],
  },
  {
    id: getId('unreported'),
    name: 'Sklep u Basi',
    at: getPoint(260, -220),
    kind: 'manual',
    reports: [],
  },
  {
    id: getId('longText'),
    name: 'Spółdzielnia Spożywców Południe, pawilon Świdnicka II',
    at: getPoint(-260, -170),
    kind: 'rvm',
    openingNotes: LONG_TEXT.slice(0, 100),
    reports: [[getId('giver'), 'out_of_order', 600]],
  },
];

export async function createMachines(now: number): Promise<void> {
  for (const machine of MACHINES) {
    await seedMachine(machine, getId('neighbor'), now);
  }
}

export async function removeMachine(
  machineId: string,
  now: number,
): Promise<void> {
  await callAt(now, getId('moderator'), removeMachineCallable, { machineId });
}

export async function removeMachines(now: number): Promise<void> {
  for (const { id } of MACHINES) {
    await removeMachine(id, now);
  }
}
