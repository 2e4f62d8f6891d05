import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { positionChanged } from '../../store/location.slice';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';

/** Follows the user's position while the app is in the foreground. */
export function useLocationTracking(): void {
  const { location } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isGranted = usePermission('location').status === 'granted';

  useEffect(() => {
    if (!isGranted) {
      dispatch(positionChanged(null));
    } else if (isForeground) {
      return location.watchPosition(position =>
        dispatch(positionChanged(position)),
      );
    }
  }, [isGranted, isForeground, location, dispatch]);
}
