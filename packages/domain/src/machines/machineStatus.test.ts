import { HOUR_MS } from '../common';
import { getMachineStatus, isWorkingNow } from './machineStatus';

const WORKING_MACHINE = { status: 'working', statusUpdatedAt: 0 };

test.each([
  [0, 'working', false],
  [5.99, 'working', false],
  [6, 'working', true],
  [23.99, 'working', true],
  [24, 'unknown', false],
  [25, 'unknown', false],
])(
  '%d h after a report the status is %s, stale: %s',
  (hours, status, isStale) => {
    expect(getMachineStatus(WORKING_MACHINE, hours * HOUR_MS)).toEqual({
      status,
      isStale,
    });
  },
);

test('a machine without reports stays unverified', () => {
  const machine = { status: 'unverified', statusUpdatedAt: null };

  expect(getMachineStatus(machine, 99 * HOUR_MS).status).toBe('unverified');
});

test('a stale status does not count as working now', () => {
  expect(isWorkingNow(WORKING_MACHINE, 7 * HOUR_MS)).toBe(false);
});
