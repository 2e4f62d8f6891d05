import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { connectivityChanged } from '../../store/network.slice';
import { useIsForeground } from './useIsForeground';

export function useConnectivityTracking(): void {
  const { network, crashReporter } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      network.subscribe(isOnline => dispatch(connectivityChanged(isOnline))),
    [network, dispatch],
  );

  // iOS delivers no connectivity events to an app in the background.
  useEffect(() => {
    if (isForeground) {
      network.refresh().catch(crashReporter.reportError);
    }
  }, [isForeground, network, crashReporter]);
}
