import { createDeviceStorage } from '../services/storage.service';
import {
  type Preferences,
  preferencesChanged,
  preferencesSchema,
  selectPreferences,
} from './preferences.slice';
import type { AppThunk } from './store.types';

const preferencesEntry = {
  key: 'preferences',
  schema: preferencesSchema,
};

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const storage = createDeviceStorage(device.storage);
    const preferences = await storage.read(preferencesEntry);
    if (preferences) {
      dispatch(preferencesChanged(preferences));
    }
  };
}

export function updatePreferences(change: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { device }) => {
    dispatch(preferencesChanged(change));
    createDeviceStorage(device.storage)
      .write(preferencesEntry, selectPreferences(getState()))
      .catch(device.crashReporter.reportError);
  };
}
