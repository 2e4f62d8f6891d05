import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from './useIsOnline';

/** Calls `onReconnect` on each change from offline to online while mounted. */
export function useOnReconnect(onReconnect: () => void): void {
  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  const handleReconnect = useEffectEvent(onReconnect);

  useEffect(() => {
    if (isOnline && !wasOnline.current) {
      handleReconnect();
    }
    wasOnline.current = isOnline;
  }, [isOnline]);
}
