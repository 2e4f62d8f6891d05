import { useSubscription } from '../../libs/hooks/useSubscription';
import { subscribeToMachine } from '../../services/machines.service';
import { useAppSelector } from '../../store/hooks';
import { selectLayers } from '../../store/map/map.slice';

/** The live machine; until the server replies, and offline, the map's copy. */
export function useMachine(machineId: string | undefined) {
  const { data, error, retry } = useSubscription(
    subscribeToMachine,
    machineId ? [machineId] : null,
  );
  const mapCopy = useAppSelector(state =>
    machineId ? selectLayers(state).machines.pinsById[machineId] : undefined,
  );
  return { machine: data === undefined ? mapCopy : data, error, retry };
}
