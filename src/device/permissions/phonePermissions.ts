import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionKind,
  PermissionStatus,
  Permissions,
} from './permissions.types';

function getNativePermissions(kind: 'location' | 'camera'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [kind === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android requires both in one request, and the user may grant only the coarse one.
  return kind === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

async function checkStatuses(kind: PermissionKind): Promise<NativeStatus[]> {
  return kind === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(getNativePermissions(kind)));
}

async function requestStatuses(kind: PermissionKind): Promise<NativeStatus[]> {
  return kind === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(await requestMultiple(getNativePermissions(kind)));
}

export function createPhonePermissions(): Permissions {
  // Android reports `blocked` only from a request. Without this set, the next
  // check would turn a blocked permission back into a requestable one.
  const blockedKinds = new Set<PermissionKind>();

  return {
    async check(kind) {
      const status = combineStatuses(await checkStatuses(kind));
      return status === 'requestable' && blockedKinds.has(kind)
        ? 'blocked'
        : status;
    },

    async request(kind) {
      // With approximate location, Android would prompt for the precise one each time.
      if (combineStatuses(await checkStatuses(kind)) === 'granted') {
        return 'granted';
      }
      const status = combineStatuses(await requestStatuses(kind));
      if (status === 'blocked') {
        blockedKinds.add(kind);
      }
      return status;
    },

    async openSettings() {
      await openSettings('application');
      blockedKinds.clear();
    },
  };
}
