import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { rootReducer } from './rootReducer';
import { sessionEnded } from './session.slice';
import type { RootState, StoreDependencies } from './store.types';

/** A sign-out resets every slice except those that describe the phone. */
function reduceState(state: RootState | undefined, action: UnknownAction) {
  if (state && sessionEnded.match(action)) {
    const { location, network, permissions, preferences } = state;
    return rootReducer({ location, network, permissions, preferences }, action);
  }
  return rootReducer(state, action);
}

export function createStore(dependencies: StoreDependencies) {
  return configureStore({
    reducer: reduceState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state, which holds thousands of map pins.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
