import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { getTileInstallation } from './tileInstallation';

export function useTileInstallation() {
  const { tileStore, crashReporter } = useDevice();
  const installation = getTileInstallation(tileStore);
  const state = useSyncExternalStore(
    installation.subscribe,
    installation.getState,
  );
  const install = useCallback(
    () => installation.start(error => crashReporter.reportError(error)),
    [installation, crashReporter],
  );

  useEffect(install, [install]);

  return { state, retry: install };
}
