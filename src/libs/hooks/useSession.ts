import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restorePreferences } from '../../store/preferences.thunks';
import { selectSession, type SessionState } from '../../store/session.slice';
import { restoreProfile, watchSession } from '../../store/session.thunks';

const RESTORING_SESSION: SessionState = { status: 'restoring' };

/** Restores the stored preferences and profile, then follows the live session. */
export function useSession(): SessionState {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    Promise.all([
      dispatch(restorePreferences()),
      dispatch(restoreProfile()),
    ]).then(() => setIsRestored(true));
  }, [dispatch]);

  useEffect(() => {
    if (isRestored) {
      return dispatch(watchSession());
    }
  }, [isRestored, dispatch]);

  return isRestored ? session : RESTORING_SESSION;
}
