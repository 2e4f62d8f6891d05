import { CONTAINER_CLASSES, type ContainerCounts } from '../containers';
import { getMachineStatus, isWorkingNow, type Machine } from '../machines';

function canTakeContainers(
  { acceptedClasses }: Machine,
  counts: ContainerCounts,
): boolean {
  return (
    acceptedClasses === null ||
    CONTAINER_CLASSES.every(
      key => counts[key] === 0 || acceptedClasses.includes(key),
    )
  );
}

export function isOutOfService(machine: Machine, now: number): boolean {
  const { status } = getMachineStatus(machine, now);
  return status === 'full' || status === 'out_of_order';
}

/** The working machines that take `counts`; without any, those not known to be out of service. */
export function selectReturnMachines(
  machines: readonly Machine[],
  counts: ContainerCounts,
  now: number,
): Machine[] {
  const usableMachines = machines.filter(
    machine =>
      canTakeContainers(machine, counts) && !isOutOfService(machine, now),
  );
  const workingMachines = usableMachines.filter(machine =>
    isWorkingNow(machine, now),
  );
  return workingMachines.length > 0 ? workingMachines : usableMachines;
}
