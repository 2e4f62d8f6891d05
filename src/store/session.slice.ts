import type { Failure } from '@kapsel/domain/common';
import type { Profile } from '@kapsel/domain/users';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState =
  | { status: 'restoring' | 'signedOut' | 'needsProfile' }
  | { status: 'loadingProfile'; failure: Failure | null }
  | { status: 'signedIn'; profile: Profile };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    profileRequested: (state): SessionState =>
      state.status === 'signedIn'
        ? state
        : { status: 'loadingProfile', failure: null },
    profileFailed: (state, action: PayloadAction<Failure>): SessionState =>
      state.status === 'signedIn'
        ? state
        : { status: 'loadingProfile', failure: action.payload },
    profileReceived: (
      _state,
      { payload }: PayloadAction<Profile | null>,
    ): SessionState =>
      payload
        ? { status: 'signedIn', profile: payload }
        : { status: 'needsProfile' },
    sessionEnded: (): SessionState => ({ status: 'signedOut' }),
  },
  selectors: {
    selectSession: state => state,
    selectProfileFailure: state =>
      state.status === 'loadingProfile' ? state.failure : null,
    selectProfile: state =>
      state.status === 'signedIn' ? state.profile : null,
  },
});

export const {
  profileFailed,
  profileReceived,
  profileRequested,
  sessionEnded,
} = sessionSlice.actions;
export const { selectProfile, selectProfileFailure, selectSession } =
  sessionSlice.selectors;
