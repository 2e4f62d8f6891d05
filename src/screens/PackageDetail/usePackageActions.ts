import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useBlockUserMutation } from '../../store/blocks.api';
import {
  useCancelPackageMutation,
  useCancelReservationMutation,
  useConfirmHandoverMutation,
  useConfirmPackagePresentMutation,
  useMarkPickedUpMutation,
  useReportPackageMissingMutation,
} from '../../store/packages.api';

export interface PackageAction {
  label: string;
  icon?: IconName;
  call(): Promise<{ error?: unknown }>;
  successMessage: string;
  /** The key of the question that precedes the call. */
  confirmation?:
    | 'cancelReservation'
    | 'reportMissing'
    | 'deletePackage'
    | 'cancelPackage'
    | 'block';
  closesScreen?: boolean;
}

export function useCollectorActions(packageId: string) {
  const { t } = useTranslation('packages');
  const [markPickedUp] = useMarkPickedUpMutation();
  const [cancelReservation] = useCancelReservationMutation();
  const [reportMissing] = useReportPackageMissingMutation();

  return {
    markPickedUp: {
      label: t('actions.markPickedUp'),
      icon: 'checkmark',
      call: () => markPickedUp({ packageId }),
      successMessage: t('toasts.pickedUp'),
    },
    cancelReservation: {
      label: t('actions.cancelReservation'),
      call: () => cancelReservation({ packageId }),
      successMessage: t('toasts.reservationCancelled'),
      confirmation: 'cancelReservation',
      closesScreen: true,
    },
    reportMissing: {
      label: t('actions.reportMissing'),
      call: () => reportMissing({ packageId }),
      successMessage: t('toasts.missingReported'),
      confirmation: 'reportMissing',
      closesScreen: true,
    },
  } satisfies Record<string, PackageAction>;
}

export function useGiverActions(packageId: string) {
  const { t } = useTranslation(['packages', 'common']);
  const [confirmHandover] = useConfirmHandoverMutation();
  const [confirmPresent] = useConfirmPackagePresentMutation();
  const [cancelPackage] = useCancelPackageMutation();

  return {
    confirmHandover: {
      label: t('actions.confirmHandover'),
      icon: 'checkmark',
      call: () => confirmHandover({ packageId }),
      successMessage: t('toasts.handoverConfirmed'),
    },
    deletePackage: {
      label: t('common:actions.delete'),
      call: () => cancelPackage({ packageId, expectedStatus: 'open' }),
      successMessage: t('toasts.packageDeleted'),
      confirmation: 'deletePackage',
      closesScreen: true,
    },
    cancelPackage: {
      label: t('actions.cancelPackage'),
      call: () => cancelPackage({ packageId, expectedStatus: 'reserved' }),
      successMessage: t('toasts.packageCancelled'),
      confirmation: 'cancelPackage',
      closesScreen: true,
    },
    confirmPresent: {
      label: t('missing.stillThere'),
      call: () => confirmPresent({ packageId }),
      successMessage: t('toasts.presenceConfirmed'),
    },
    // It answers a question that is already on screen, so it asks no second one.
    confirmGone: {
      label: t('missing.gone'),
      call: () => cancelPackage({ packageId, expectedStatus: 'reserved' }),
      successMessage: t('toasts.packageCancelled'),
    },
  } satisfies Record<string, PackageAction>;
}

export function useBlockAction(
  packageId: string,
  reservationId: string | null,
  name: string,
): PackageAction {
  const { t } = useTranslation('packages');
  const [blockUser] = useBlockUserMutation();

  return {
    label: t('actions.block', { name }),
    call: () => blockUser({ packageId, reservationId }),
    successMessage: t('toasts.blocked'),
    confirmation: 'block',
  };
}
