import type { Coordinates } from '../geo';
import { isWorkingNow, type Machine, type MachineKind } from '../machines';

export interface MachineFilters {
  isWorkingOnly: boolean;
  kind: MachineKind | null;
}

export const DEFAULT_MACHINE_FILTERS: MachineFilters = {
  isWorkingOnly: false,
  kind: null,
};

export function countMachineFilters(filters: MachineFilters): number {
  return [filters.isWorkingOnly, filters.kind !== null].filter(Boolean).length;
}

export function matchesMachineFilters(
  machine: Machine,
  { isWorkingOnly, kind }: MachineFilters,
  now: number,
): boolean {
  return (
    (!isWorkingOnly || isWorkingNow(machine, now)) &&
    (kind === null || machine.kind === kind)
  );
}

export function getMachineCoordinates({ lat, lng }: Machine): Coordinates {
  return { lat, lng };
}
