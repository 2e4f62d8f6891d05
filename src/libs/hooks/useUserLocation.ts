import type { Coordinates } from '@kapsel/domain/geo';
import { useCallback } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { Position } from '../../device/location/location.types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { positionChanged, selectPosition } from '../../store/location.slice';
import { selectPreferences } from '../../store/preferences.slice';
import { usePermission } from './usePermission';

const WARSZAWA_CENTER: Coordinates = { lat: 52.2319, lng: 21.0067 };

export function useUserLocation() {
  const { location } = useDevice();
  const dispatch = useAppDispatch();
  const { status, request, openSettings } = usePermission('location');
  const position = useAppSelector(selectPosition);
  const { city } = useAppSelector(selectPreferences);

  /** Asks for the permission if needed. Resolves to null without it, or without a fix. */
  const locateUser = useCallback(async (): Promise<Position | null> => {
    if ((await request()) !== 'granted') {
      return null;
    }
    const currentPosition = await location
      .getCurrentPosition()
      .catch(() => null);
    if (currentPosition) {
      dispatch(positionChanged(currentPosition));
    }
    return currentPosition;
  }, [request, location, dispatch]);

  /** The position, else the chosen city, else Warszawa. */
  const referencePoint: Coordinates =
    position ?? city?.coordinates ?? WARSZAWA_CENTER;

  return {
    permissionStatus: status,
    position,
    city,
    referencePoint,
    locateUser,
    openSettings,
  };
}
