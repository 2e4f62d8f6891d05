import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { type DeepLink, parseDeepLink } from '../libs/utils/deepLink.utils';

/** The last opened link or tapped notification. It waits through a sign-in. */
export function usePendingDeepLink() {
  const { links, localNotifications, crashReporter } = useDevice();
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      if (url !== null) {
        setPendingLink(parseDeepLink(url));
      }
    }
    for (const source of [links, localNotifications]) {
      source.getInitialUrl().then(receiveUrl, crashReporter.reportError);
    }
    const unsubscribeLinks = links.subscribe(receiveUrl);
    const unsubscribeTaps = localNotifications.subscribeToTaps(receiveUrl);
    return () => {
      unsubscribeLinks();
      unsubscribeTaps();
    };
  }, [links, localNotifications, crashReporter]);

  const clearPendingLink = useCallback(() => setPendingLink(null), []);
  return { pendingLink, clearPendingLink };
}
