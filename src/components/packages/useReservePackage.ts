import type { PackageListing } from '@kapsel/domain/packages';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useReservePackageMutation } from '../../store/packages.api';
import { useNotificationPrompt } from '../notifications/useNotificationPrompt';

export function useReservePackage(listing: PackageListing) {
  const { haptics } = useDevice();
  const promptForNotifications = useNotificationPrompt();
  const [reservePackage, { isLoading, error }] = useReservePackageMutation();
  const [requestedListing, setRequestedListing] = useState<PackageListing>();
  const isSamePackage = requestedListing?.id === listing.id;
  // A refusal such as `already_reserved` does not apply to a later version.
  const isSameVersion =
    isSamePackage && requestedListing.updatedAt === listing.updatedAt;

  /** Resolves to true when the user holds the reservation. */
  async function requestReservation(): Promise<boolean> {
    setRequestedListing(listing);
    const result = await reservePackage({ packageId: listing.id });
    if (result.error) {
      haptics.trigger('warning');
      return false;
    }
    haptics.trigger('success');
    promptForNotifications();
    return true;
  }

  return {
    requestReservation,
    isReserving: isSamePackage && isLoading,
    failure: isSameVersion ? error : undefined,
  };
}
