import type { Machine } from '@kapsel/domain/machines';
import {
  DEFAULT_MACHINE_FILTERS,
  DEFAULT_PACKAGE_FILTERS,
  EMPTY_LAYER,
  type LayerEvent,
  type LayerState,
  type MachineFilters,
  type PackageFilters,
  reduceLayer,
} from '@kapsel/domain/mapQuery';
import type { PackageListing } from '@kapsel/domain/packages';
import {
  createSlice,
  original,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import type { MapCamera } from '../../device/map/map.types';
import { rootReducer } from '../rootReducer';

export interface PinByLayer {
  packages: PackageListing;
  machines: Machine;
}

export type MapLayer = keyof PinByLayer;

export type MapLayers = { [Layer in MapLayer]: LayerState<PinByLayer[Layer]> };

interface MapState {
  layers: MapLayers;
  packageFilters: PackageFilters;
  machineFilters: MachineFilters;
  /** Where the map was last; null before its first use. */
  camera: MapCamera | null;
  isCacheRestored: boolean;
}

const initialState: MapState = {
  layers: { packages: EMPTY_LAYER, machines: EMPTY_LAYER },
  packageFilters: DEFAULT_PACKAGE_FILTERS,
  machineFilters: DEFAULT_MACHINE_FILTERS,
  camera: null,
  isCacheRestored: false,
};

/** Bypasses the draft, which would create a proxy for each of thousands of pins. */
function applyLayerEvent<Layer extends MapLayer>(
  draft: MapState,
  layer: Layer,
  event: LayerEvent<PinByLayer[Layer]>,
): MapState {
  const state = original(draft) ?? draft;
  const layerState = reduceLayer(state.layers[layer], event);
  return { ...state, layers: { ...state.layers, [layer]: layerState } };
}

const slice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    packageLayerUpdated: (
      state,
      { payload }: PayloadAction<LayerEvent<PackageListing>>,
    ) => applyLayerEvent(state, 'packages', payload),
    machineLayerUpdated: (
      state,
      { payload }: PayloadAction<LayerEvent<Machine>>,
    ) => applyLayerEvent(state, 'machines', payload),
    packageFiltersChanged(
      state,
      { payload }: PayloadAction<Partial<PackageFilters>>,
    ) {
      Object.assign(state.packageFilters, payload);
    },
    machineFiltersChanged(
      state,
      { payload }: PayloadAction<Partial<MachineFilters>>,
    ) {
      Object.assign(state.machineFilters, payload);
    },
    cameraMoved(state, { payload }: PayloadAction<MapCamera>) {
      state.camera = payload;
    },
    mapCacheRestored(state, { payload }: PayloadAction<MapCamera | null>) {
      state.camera = payload;
      state.isCacheRestored = true;
    },
  },
  selectors: {
    selectLayers: (state): MapLayers => state.layers,
    selectPackageFilters: state => state.packageFilters,
    selectMachineFilters: state => state.machineFilters,
    selectCamera: state => state.camera,
    selectIsCacheRestored: state => state.isCacheRestored,
  },
});

declare module '../rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

const mapSlice = slice.injectInto(rootReducer);

export const {
  cameraMoved,
  machineFiltersChanged,
  machineLayerUpdated,
  mapCacheRestored,
  packageFiltersChanged,
  packageLayerUpdated,
} = mapSlice.actions;
export const {
  selectCamera,
  selectIsCacheRestored,
  selectLayers,
  selectMachineFilters,
  selectPackageFilters,
} = mapSlice.selectors;
