import { failureSchema } from '@kapsel/domain/common';
import type { Coordinates } from '@kapsel/domain/geo';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useReverseGeocodeQuery } from '../../store/geocoding.api';

export type AddressStatus =
  'idle' | 'loading' | 'ready' | 'outside_poland' | 'offline' | 'error';

/** Reverse-geocodes `coordinates`, and again when the connection returns. */
export function useAddressLabel(coordinates: Coordinates | null) {
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, refetch } = useReverseGeocodeQuery(
    coordinates && isOnline
      ? { coordinates: { lat: coordinates.lat, lng: coordinates.lng } }
      : skipToken,
  );

  function getStatus(): AddressStatus {
    if (!coordinates) {
      return 'idle';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (currentData) {
      return 'ready';
    }
    if (isFetching || !error) {
      return 'loading';
    }
    const code = failureSchema.safeParse(error).data?.code;
    return code === 'outside_poland' ? 'outside_poland' : 'error';
  }

  const status = getStatus();
  return {
    status,
    addressLabel: currentData?.addressLabel ?? null,
    areaLabel: currentData?.areaLabel ?? null,
    voivodeship: currentData?.voivodeship ?? null,
    retry(): void {
      if (status === 'error') {
        refetch();
      }
    },
  };
}
