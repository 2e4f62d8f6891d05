import { getPackageStatus } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ReserveButton } from '../../components/packages/ReserveButton';
import type { PackageView } from '../../components/packages/usePackage';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import { useToast } from '../../components/ToastContext';
import { CollectorFooter } from './CollectorFooter';
import { GiverFooter } from './GiverFooter';

interface DetailFooterProps {
  view: PackageView;
  now: number;
}

export function DetailFooter({ view, now }: DetailFooterProps) {
  const { t } = useTranslation('packages');
  const showToast = useToast();
  const { openMap } = usePackageNavigation();
  const { listing, details, role, returnLogId } = view;
  const status = getPackageStatus(listing, now);

  if (role === 'giver') {
    return (
      <GiverFooter
        // A confirmation that is open must not carry over to another status's action.
        key={status}
        packageId={listing.id}
        status={status}
        awaitsConfirmation={
          listing.isPickupDisputed ||
          (status === 'picked_up' && details?.isHandoverConfirmed === false)
        }
      />
    );
  }
  if (role === 'collector') {
    return (
      <CollectorFooter
        packageId={listing.id}
        isPickedUp={listing.pickedUpAt !== null}
        isReturned={returnLogId !== null}
      />
    );
  }
  return (
    <>
      <ReserveButton
        listing={listing}
        now={now}
        onReserved={() => showToast(t('toasts.reserved'))}
      />
      {status !== 'open' && (
        <Button
          label={t('actions.browse')}
          variant="text"
          onPress={() => openMap('packages')}
        />
      )}
    </>
  );
}
