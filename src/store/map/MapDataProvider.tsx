import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useBackend } from '../../services/BackendContext';
import {
  createMachineSource,
  createPackageSource,
} from '../../services/map/cellSources.service';
import {
  createLayerLoader,
  type LayerLoader,
} from '../../services/map/createLayerLoader';
import { useAppDispatch } from '../hooks';
import {
  machineLayerUpdated,
  type MapLayer,
  packageLayerUpdated,
} from './map.slice';
import { useMapCache } from './useMapCache';

const LoadersContext = createContext<Record<MapLayer, LayerLoader> | null>(
  null,
);

/** Owns the map's listeners and its cache for the length of a session. */
export function MapDataProvider({ children }: { children: ReactNode }) {
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useMapCache();

  const loaders = useMemo(
    () => ({
      packages: createLayerLoader(createPackageSource(backend), event =>
        dispatch(packageLayerUpdated(event)),
      ),
      machines: createLayerLoader(createMachineSource(backend), event =>
        dispatch(machineLayerUpdated(event)),
      ),
    }),
    [backend, dispatch],
  );

  useEffect(() => {
    if (isOnline) {
      Object.values(loaders).forEach(loader => loader.retry());
    }
  }, [isOnline, loaders]);

  useEffect(
    () => () => Object.values(loaders).forEach(loader => loader.stop()),
    [loaders],
  );

  return <LoadersContext value={loaders}>{children}</LoadersContext>;
}

export function useLayerLoader(layer: MapLayer): LayerLoader {
  const loaders = useContext(LoadersContext);
  if (!loaders) {
    throw new Error('useLayerLoader requires a MapDataProvider.');
  }
  return loaders[layer];
}
