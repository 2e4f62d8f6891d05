import { type Coordinates, coordinatesSchema } from '@kapsel/domain/geo';
import { machineSchema } from '@kapsel/domain/machines';
import {
  cellCountSchema,
  getMachineCoordinates,
  type LayerState,
  sortByDistance,
} from '@kapsel/domain/mapQuery';
import {
  getFuzzedCoordinates,
  packageListingSchema,
} from '@kapsel/domain/packages';
import { z } from 'zod';
import { MAX_ZOOM, MIN_ZOOM } from '../../device/map/tileLayers';
import type { ScopedStorage } from '../../services/storage.service';
import { selectProfile } from '../session.slice';
import type { AppThunk } from '../store.types';
import {
  machineLayerUpdated,
  mapCacheRestored,
  packageLayerUpdated,
  selectCamera,
  selectLayers,
} from './map.slice';

/** Both layers take under 1 MB; Android reads at most 2 MB from one entry. */
export const MAX_CACHED_PIN_COUNT = 400;

// A pinch can overshoot the limits, so a stored zoom is clamped instead of rejected.
const zoomSchema = z
  .number()
  .transform(zoom => Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM));

function createLayerCacheSchema<Pin>(pinSchema: z.ZodType<Pin>) {
  return z.object({
    pins: z.array(pinSchema),
    counts: z.array(cellCountSchema),
  });
}

export const mapCacheEntry = {
  key: 'map',
  schema: z.object({
    camera: z.object({ center: coordinatesSchema, zoom: zoomSchema }),
    packages: createLayerCacheSchema(packageListingSchema),
    machines: createLayerCacheSchema(machineSchema),
  }),
};

function buildLayerCache<Pin>(
  layer: LayerState<Pin>,
  center: Coordinates,
  getCoordinates: (pin: Pin) => Coordinates,
) {
  return {
    pins: sortByDistance(Object.values(layer.pinsById), center, getCoordinates)
      .slice(0, MAX_CACHED_PIN_COUNT)
      .map(({ pin }) => pin),
    counts: Object.values(layer.countsByCell),
  };
}

export function restoreMapCache(
  storage: ScopedStorage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const cache = await storage.read(mapCacheEntry);
    if (cache) {
      const type = 'cacheRestored';
      dispatch(packageLayerUpdated({ type, ...cache.packages }));
      dispatch(machineLayerUpdated({ type, ...cache.machines }));
    }
    dispatch(mapCacheRestored(cache?.camera ?? null));
  };
}

/** Saves the camera and the pins nearest to it. */
export function saveMapCache(storage: ScopedStorage): AppThunk {
  return (_dispatch, getState, { device }) => {
    const camera = selectCamera(getState());
    // A write after a sign-out would outlast the clearing of account storage.
    if (!camera || !selectProfile(getState())) {
      return;
    }
    const { packages, machines } = selectLayers(getState());
    storage
      .write(mapCacheEntry, {
        camera,
        packages: buildLayerCache(
          packages,
          camera.center,
          getFuzzedCoordinates,
        ),
        machines: buildLayerCache(
          machines,
          camera.center,
          getMachineCoordinates,
        ),
      })
      .catch(device.crashReporter.reportError);
  };
}
