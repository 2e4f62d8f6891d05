import { getTotalCount } from '@kapsel/domain/containers';
import type { PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { joinTextParts } from '../../libs/utils/text.utils';
import { PackageCard } from './PackageCard';
import { PackageStatusChip } from './PackageStatusChip';
import { useDistanceText } from './useDistanceText';

interface PackageRowProps {
  listing: PackageListing;
  now: number;
  onPress: () => void;
}

/** The public part of a package in a list. */
export function PackageRow({ listing, now, onPress }: PackageRowProps) {
  const { t } = useTranslation(['packages', 'common']);
  const format = useFormat();
  const distanceText = useDistanceText(listing);
  const isReportedMissing = listing.missingReportedAt !== null;

  return (
    <PackageCard
      listing={listing}
      title={joinTextParts(listing.areaLabel, distanceText)}
      subtitle={joinTextParts(
        t('common:containerCount', { count: getTotalCount(listing.counts) }),
        format.deadline(listing.availableUntil, now),
      )}
      chip={<PackageStatusChip listing={listing} now={now} />}
      alert={isReportedMissing ? t('missing.shortWarning') : undefined}
      onPress={onPress}
    />
  );
}
