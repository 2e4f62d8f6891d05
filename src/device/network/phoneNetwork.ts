import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Network } from './network.types';

function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // Only Android reports reachability itself. On iOS, NetInfo derives it from
  // its probe, and reports false when the probe is disabled.
  const isUnreachable =
    Platform.OS === 'android' && isInternetReachable === false;
  return isConnected !== false && !isUnreachable;
}

export function createPhoneNetwork(): Network {
  // The default configuration polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(isOnline(state))),

    async refresh() {
      await NetInfo.refresh();
    },
  };
}
