import { languageSchema } from '@kapsel/domain/common';
import { coordinatesSchema } from '@kapsel/domain/geo';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({
  language: z.union([languageSchema, z.literal('system')]),
  theme: z.enum(['system', 'light', 'dark']),
  /** Where the map starts without the location permission. */
  city: z
    .object({ name: z.string(), coordinates: coordinatesSchema })
    .nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  language: 'system',
  theme: 'system',
  city: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: state => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
