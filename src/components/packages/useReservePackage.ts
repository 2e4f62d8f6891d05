import { type Failure, failureSchema } from '@kapsel/domain/common';
import { useDevice } from '../../device/DeviceContext';
import { useReservePackageMutation } from '../../store/packages.api';
import { useNotificationPrompt } from '../notifications/useNotificationPrompt';

export interface PackageReservation {
  /** Resolves to true when the user holds the reservation. */
  requestReservation(): Promise<boolean>;
  isReserving: boolean;
  failure: Failure | undefined;
}

export function useReservePackage(packageId: string): PackageReservation {
  const { haptics } = useDevice();
  const promptForNotifications = useNotificationPrompt();
  const [reservePackage, call] = useReservePackageMutation();
  const isThisPackage = call.originalArgs?.packageId === packageId;

  async function requestReservation() {
    const { error } = await reservePackage({ packageId });
    if (error) {
      haptics.trigger('warning');
      return false;
    }
    haptics.trigger('success');
    promptForNotifications();
    return true;
  }

  return {
    requestReservation,
    isReserving: isThisPackage && call.isLoading,
    failure: isThisPackage
      ? failureSchema.safeParse(call.error).data
      : undefined,
  };
}
