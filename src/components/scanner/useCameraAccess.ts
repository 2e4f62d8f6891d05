import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { usePermission } from '../../libs/hooks/usePermission';

export type CameraProblem =
  'notAsked' | 'denied' | 'blocked' | 'missing' | 'failed';

export interface CameraAccess {
  /** False until the permission is checked, and while there is a `problem`. */
  isReady: boolean;
  problem: CameraProblem | null;
  /** Prompts, opens Settings or restarts the camera, as `problem` requires. */
  resolveProblem(): void;
  reportFailure(): void;
}

export function useCameraAccess(): CameraAccess {
  const { crashReporter } = useDevice();
  const { status, request, openSettings } = usePermission('camera');
  const [hasRequested, setHasRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function getProblem(): CameraProblem | null {
    switch (status) {
      case 'requestable':
        return hasRequested ? 'denied' : 'notAsked';
      case 'blocked':
        return 'blocked';
      case 'unavailable':
        return 'missing';
      default:
        return hasFailed ? 'failed' : null;
    }
  }

  function resolveProblem() {
    setHasFailed(false);
    if (status === 'blocked') {
      openSettings().catch(crashReporter.reportError);
    } else if (status === 'requestable') {
      request().then(() => setHasRequested(true), crashReporter.reportError);
    }
  }

  return {
    isReady: status === 'granted' && !hasFailed,
    problem: getProblem(),
    resolveProblem,
    reportFailure: () => setHasFailed(true),
  };
}
