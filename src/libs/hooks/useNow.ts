import { SECOND_MS } from '@kapsel/domain/common';
import { useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';

/** The current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  return now;
}
