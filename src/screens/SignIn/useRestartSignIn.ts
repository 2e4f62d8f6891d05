import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';

/** Returns a function that leaves an unfinished sign-in for the welcome screen. */
export function useRestartSignIn(): () => void {
  const { crashReporter } = useDevice();
  const dispatch = useAppDispatch();
  return () => dispatch(signOut()).catch(crashReporter.reportError);
}
