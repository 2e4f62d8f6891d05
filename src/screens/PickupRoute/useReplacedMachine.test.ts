import { renderHook } from '@testing-library/react-native';
import { buildMachine } from '../../../test/factories/buildMachine';
import { useReplacedMachine } from './useReplacedMachine';

const NOW = Date.now();

function getReplacedMachine(status, laterMachineIds) {
  const machine = buildMachine({ id: 'first', status, statusUpdatedAt: NOW });
  const { result, rerender } = renderHook(
    ({ machineId }) => useReplacedMachine(machineId, [machine], NOW),
    { initialProps: { machineId: 'first' } },
  );
  laterMachineIds.forEach(machineId => rerender({ machineId }));
  return result.current;
}

test('a full machine is remembered while the search for the next one widens', () => {
  expect(getReplacedMachine('full', [undefined, 'second'])?.id).toBe('first');
});

test('a working machine that is no longer the nearest does not count as replaced', () => {
  expect(getReplacedMachine('working', ['second'])).toBeUndefined();
});
