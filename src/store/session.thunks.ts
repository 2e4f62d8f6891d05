import { type Profile, profileSchema } from '@kapsel/domain/users';
import { signOutUser, subscribeToUserId } from '../services/auth.service';
import { subscribeToProfile } from '../services/profile.service';
import {
  clearAccountStorage,
  createDeviceStorage,
} from '../services/storage.service';
import type { Unsubscribe } from '../services/subscription.service';
import { api } from './api';
import {
  profileFailed,
  profileReceived,
  profileRequested,
  selectProfile,
  sessionEnded,
} from './session.slice';
import type { AppThunk } from './store.types';

const profileEntry = { key: 'profile', schema: profileSchema };

/**
 * Firebase Auth asks the server before it reports a restored session. The
 * stored profile opens the app without that round trip, and offline.
 */
export function restoreProfile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const profile = await createDeviceStorage(device.storage).read(
      profileEntry,
    );
    if (profile) {
      dispatch(profileReceived(profile));
    }
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backend }) => signOutUser(backend);
}

function endSession(): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    Promise.all([
      createDeviceStorage(device.storage).remove(profileEntry),
      clearAccountStorage(device.storage),
      device.localNotifications.cancelAll(),
      device.sharing.deleteSharedFiles(),
    ]).catch(device.crashReporter.reportError);
  };
}

function receiveProfile(profile: Profile | null): AppThunk {
  return (dispatch, getState, { device }) => {
    const isAccountDeleted = profile
      ? profile.status === 'deleting'
      : selectProfile(getState()) !== null;
    if (isAccountDeleted) {
      dispatch(signOut()).catch(device.crashReporter.reportError);
      return;
    }
    dispatch(profileReceived(profile));
    if (profile) {
      createDeviceStorage(device.storage)
        .write(profileEntry, profile)
        .catch(device.crashReporter.reportError);
    }
  };
}

/** Keeps the session slice in step with Firebase Auth and the profile document. */
export function watchSession(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { backend }) => {
    let unsubscribeProfile: Unsubscribe | undefined;
    const unsubscribeUserId = subscribeToUserId(backend, userId => {
      unsubscribeProfile?.();
      const shownProfile = selectProfile(getState());
      if (userId === null || (shownProfile && shownProfile.id !== userId)) {
        dispatch(endSession());
      }
      if (userId !== null) {
        dispatch(profileRequested());
        unsubscribeProfile = subscribeToProfile(backend, userId, {
          onData: profile => dispatch(receiveProfile(profile)),
          onFailure: failure => dispatch(profileFailed(failure)),
        });
      }
    });
    return () => {
      unsubscribeUserId();
      unsubscribeProfile?.();
    };
  };
}
