import { selectReturnMachines } from './selectReturnMachines';

const GLASS_COUNTS = { plastic050: 0, can050: 0, glass100: 4 };

function createMachine(status, acceptedClasses = null) {
  const statusUpdatedAt = status === 'unverified' ? null : 0;
  return { status, statusUpdatedAt, acceptedClasses };
}

test('prefers working machines to unverified ones', () => {
  const working = createMachine('working');
  const machines = [createMachine('unverified'), working];

  expect(selectReturnMachines(machines, GLASS_COUNTS, 0)).toEqual([working]);
});

test('falls back to an unverified machine, never to a full one', () => {
  const unverified = createMachine('unverified');
  const machines = [createMachine('full'), unverified];

  expect(selectReturnMachines(machines, GLASS_COUNTS, 0)).toEqual([unverified]);
});

test('omits a machine that does not take the materials', () => {
  const machines = [createMachine('working', ['plastic050', 'can050'])];

  expect(selectReturnMachines(machines, GLASS_COUNTS, 0)).toEqual([]);
});
