import {
  formatCoordinates,
  type LabeledLocation,
} from '@kapsel/domain/geocoding';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Position } from '../../device/location/location.types';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { useAddressLabel } from './useAddressLabel';

/** Beyond this, the pin may be on another building. */
const MAX_PRECISE_ACCURACY_METERS = 50;

export type LocationProblem =
  'noPermission' | 'noFix' | 'outsidePoland' | 'noAddress' | 'imprecise';

/** Takes one GPS fix: undefined while waiting for it, null when there is none. */
function usePositionFix(isNeeded: boolean) {
  const { permissionStatus, locateUser } = useUserLocation();
  const [fix, setFix] = useState<Position | null>();

  useEffect(() => {
    if (isNeeded) {
      locateUser().then(setFix);
    }
  }, [isNeeded, locateUser]);

  return { fix, hasPermission: permissionStatus === 'granted' };
}

/**
 * Fills an empty `value` from GPS. A label that is only coordinates, as after
 * a failed lookup, is replaced once the gazetteer answers.
 */
export function useAutomaticLocation(
  value: LabeledLocation | null,
  onChange: (location: LabeledLocation) => void,
) {
  const { fix, hasPermission } = usePositionFix(value === null);
  const coordinates = value?.coordinates ?? fix ?? null;
  const needsLabel =
    value === null ||
    value.addressLabel === formatCoordinates(value.coordinates);
  const { status, addressLabel } = useAddressLabel(
    needsLabel ? coordinates : null,
  );
  const hasLookupFailed = status === 'offline' || status === 'error';
  const nextLabel =
    coordinates && hasLookupFailed
      ? formatCoordinates(coordinates)
      : addressLabel;

  const applyLabel = useEffectEvent((label: string) => {
    if (coordinates && needsLabel && label !== value?.addressLabel) {
      const { lat, lng } = coordinates;
      onChange({ coordinates: { lat, lng }, addressLabel: label });
    }
  });
  useEffect(() => {
    if (nextLabel !== null) {
      applyLabel(nextLabel);
    }
  }, [nextLabel]);

  function getProblem(): LocationProblem | null {
    if (status === 'outside_poland') {
      return 'outsidePoland';
    }
    if (hasLookupFailed) {
      return 'noAddress';
    }
    if (value === null && fix === null) {
      return hasPermission ? 'noFix' : 'noPermission';
    }
    const isAtFix =
      fix &&
      fix.lat === value?.coordinates.lat &&
      fix.lng === value.coordinates.lng;
    return isAtFix && fix.accuracyMeters > MAX_PRECISE_ACCURACY_METERS
      ? 'imprecise'
      : null;
  }

  return { problem: getProblem(), accuracyMeters: fix?.accuracyMeters ?? 0 };
}
