import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionKind,
  PermissionStatus,
} from '../device/permissions/permissions.types';

const initialState: Record<PermissionKind, PermissionStatus | null> = {
  camera: null,
  location: null,
  notifications: null,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(
      state,
      {
        payload: { kind, status },
      }: PayloadAction<{ kind: PermissionKind; status: PermissionStatus }>,
    ) {
      state[kind] = status;
    },
  },
  selectors: {
    selectPermissionStatus: (state, kind: PermissionKind) => state[kind],
  },
});

export const { permissionChecked } = permissionsSlice.actions;
export const { selectPermissionStatus } = permissionsSlice.selectors;
