import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../device/location/location.types';

const initialState: { position: Position | null } = { position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionChanged(state, { payload }: PayloadAction<Position | null>) {
      state.position = payload;
    },
  },
  selectors: { selectPosition: state => state.position },
});

export const { positionChanged } = locationSlice.actions;
export const { selectPosition } = locationSlice.selectors;
