import { getPackageStatus, type PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { MissingQuestion } from './MissingQuestion';

interface GiverNoticesProps {
  listing: PackageListing;
  now: number;
}

export function GiverNotices({ listing, now }: GiverNoticesProps) {
  const { t } = useTranslation('packages');
  const status = getPackageStatus(listing, now);
  const awaitsPickup = status === 'open' || status === 'reserved';

  return (
    <>
      {awaitsPickup && listing.hidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title={t('detail.hiddenTitle')}
          message={t('detail.hiddenMessage')}
        />
      )}
      {awaitsPickup && listing.missingReportedAt !== null && (
        <MissingQuestion
          packageId={listing.id}
          reportedAt={listing.missingReportedAt}
          now={now}
        />
      )}
      {listing.isPickupDisputed && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('detail.disputedTitle')}
          message={t('detail.disputedMessage')}
        />
      )}
    </>
  );
}
