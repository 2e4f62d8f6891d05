import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Device } from '../device/device.types';
import type { Backend } from '../services/backend.service';
import type { rootReducer } from './rootReducer';

export interface StoreDependencies {
  device: Device;
  backend: Backend;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
