import { useDevice } from '../../device/DeviceContext';
import { usePermission } from '../../libs/hooks/usePermission';

/** Returns a function that shows the system prompt unless the user has decided. */
export function useNotificationPrompt(): () => void {
  const { crashReporter } = useDevice();
  const { status, request } = usePermission('notifications');

  return () => {
    if (status === 'requestable') {
      request().catch(crashReporter.reportError);
    }
  };
}
