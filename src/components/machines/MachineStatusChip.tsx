import type { Machine } from '@kapsel/domain/machines';
import { StatusChip } from '../StatusChip';
import { getMachineAppearance } from './machineAppearance';
import { useMachineStatusLabel } from './useMachineStatusLabel';

interface MachineStatusChipProps {
  machine: Machine;
  now: number;
}

export function MachineStatusChip({ machine, now }: MachineStatusChipProps) {
  const getStatusLabel = useMachineStatusLabel();
  return (
    <StatusChip
      label={getStatusLabel(machine, now)}
      {...getMachineAppearance(machine, now)}
    />
  );
}
