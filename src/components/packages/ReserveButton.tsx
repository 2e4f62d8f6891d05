import {
  getPackageStatus,
  isReservable,
  type PackageListing,
} from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useErrorMessage } from '../../libs/i18n';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useReservePackage } from './useReservePackage';

interface ReserveButtonProps {
  listing: PackageListing;
  now: number;
  onReserved?: () => void;
}

/** The Reserve button under the reason why it failed or is disabled. */
export function ReserveButton({
  listing,
  now,
  onReserved,
}: ReserveButtonProps) {
  const { t } = useTranslation(['packages', 'common', 'errors']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { requestReservation, isReserving, failure } =
    useReservePackage(listing);

  function getDisabledReason(): string | undefined {
    // The listener can report the user's own reservation before the call returns.
    if (isReserving) {
      return undefined;
    }
    if (getPackageStatus(listing, now) === 'reserved') {
      return t('errors:already_reserved');
    }
    if (!isReservable(listing, now)) {
      return t('errors:package_unavailable');
    }
    return isOnline ? undefined : t('common:offline.actionUnavailable');
  }

  async function handlePress() {
    if (await requestReservation()) {
      onReserved?.();
    }
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {disabledReason ? (
        <Notice tone="warning" message={disabledReason} />
      ) : (
        failure && <Notice tone="error" message={getErrorMessage(failure)} />
      )}
      <Button
        label={t('actions.reserve')}
        isLoading={isReserving}
        isDisabled={disabledReason !== undefined}
        onPress={handlePress}
      />
    </>
  );
}
