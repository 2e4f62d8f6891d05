import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { locationSlice } from './location.slice';
import { networkSlice } from './network.slice';
import { permissionsSlice } from './permissions.slice';
import { preferencesSlice } from './preferences.slice';
import { sessionSlice } from './session.slice';

/** A feature adds its slice here by declaration merging and `injectInto`. */
export interface FeatureSlices {}

export const rootReducer = combineSlices(
  api,
  locationSlice,
  networkSlice,
  permissionsSlice,
  preferencesSlice,
  sessionSlice,
).withLazyLoadedSlices<FeatureSlices>();
