import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import {
  formatCoordinates,
  type LabeledLocation,
} from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useAddressLabel } from './useAddressLabel';

/** A typed address is kept while the pin stays this close to where it was typed. */
const CORRECTION_RADIUS_METERS = 50;

/** The address shown for `pin`: the typed one, the saved one, or the gazetteer's. */
export function usePinAddress(
  pin: Coordinates,
  initialLocation: LabeledLocation | null,
) {
  const { status, addressLabel, retry } = useAddressLabel(pin);
  const [correction, setCorrection] = useState<LabeledLocation | null>(null);

  function getLabelWithin(
    location: LabeledLocation | null,
    radiusMeters: number,
  ): string | null {
    const isNear =
      location && getDistanceMeters(location.coordinates, pin) <= radiusMeters;
    return isNear ? location.addressLabel : null;
  }

  const typedLabel = getLabelWithin(correction, CORRECTION_RADIUS_METERS);
  const knownLabel =
    typedLabel ?? getLabelWithin(initialLocation, 0) ?? addressLabel;
  const isWaiting = status === 'loading' && knownLabel === null;

  return {
    status,
    text: knownLabel ?? (isWaiting ? '' : formatCoordinates(pin)),
    isWaiting,
    isCorrected: typedLabel !== null,
    correct: (text: string) =>
      setCorrection({ coordinates: pin, addressLabel: text }),
    retry,
  };
}

export type PinAddress = ReturnType<typeof usePinAddress>;
