import type { Machine } from '@kapsel/domain/machines';
import { isOutOfService } from '@kapsel/domain/pickupRoute';
import { useState } from 'react';

/** The route's earlier destination, while it is reported full or out of order. */
export function useReplacedMachine(
  machineId: string | undefined,
  nearbyMachines: readonly Machine[],
  now: number,
): Machine | undefined {
  const [ids, setIds] = useState<{ current?: string; previous?: string }>({});
  // The route has no machine while the search for the next one widens.
  if (machineId && machineId !== ids.current) {
    setIds({ current: machineId, previous: ids.current });
  }
  return nearbyMachines.find(
    machine => machine.id === ids.previous && isOutOfService(machine, now),
  );
}
