import { useCallback, useEffect, useState } from 'react';
import type { SessionState } from '../store/session.slice';

/** The onboarding is pending for a session that signed in through the profile step. */
export function usePendingOnboarding(sessionStatus: SessionState['status']) {
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    if (sessionStatus !== 'signedIn') {
      setIsPending(sessionStatus === 'needsProfile');
    }
  }, [sessionStatus]);

  const onOpened = useCallback(() => setIsPending(false), []);
  return { isPending, onOpened };
}
