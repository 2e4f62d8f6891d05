import { getPackageStatus } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CountsSummary } from '../../components/CountsSummary';
import { Notice } from '../../components/Notice';
import { MissingWarning } from '../../components/packages/MissingWarning';
import { PackageHeadline } from '../../components/packages/PackageHeadline';
import type { PackageView } from '../../components/packages/usePackage';
import { Skeleton } from '../../components/Skeleton';
import { useErrorMessage } from '../../libs/i18n';
import { radius } from '../../libs/theme';
import { AddressCard } from './AddressCard';
import { GiverNotices } from './GiverNotices';
import { GiverOptions } from './GiverOptions';
import { OtherParty } from './OtherParty';
import { PackageFacts } from './PackageFacts';
import { ReservationCountdown } from './ReservationCountdown';

interface PartyContentProps {
  view: PackageView;
  now: number;
  detailsError: unknown;
  onRetryDetails: () => void;
}

function AddressPlaceholder({
  view,
  now,
  detailsError,
  onRetryDetails,
}: PartyContentProps) {
  const { t } = useTranslation(['packages', 'common']);
  const getErrorMessage = useErrorMessage();

  const hasAccessEnded =
    view.listing.giverId === null ||
    getPackageStatus(view.listing, now) === 'completed';
  if (view.role === 'collector' && hasAccessEnded) {
    return <AppText tone="muted">{view.listing.areaLabel}</AppText>;
  }
  if (!detailsError) {
    return <Skeleton height={72} borderRadius={radius.md} />;
  }
  return (
    <Notice
      tone="error"
      title={t('detail.detailsFailed')}
      message={getErrorMessage(detailsError)}
      action={{ label: t('common:actions.retry'), onPress: onRetryDetails }}
    />
  );
}

/** The package as its giver or its collector sees it. */
export function PartyContent(props: PartyContentProps) {
  const { view, now } = props;
  const { listing, details, role, returnLogId } = view;
  const status = getPackageStatus(listing, now);
  const isCollector = role === 'collector';
  const isReserved = status === 'reserved';

  return (
    <>
      <PackageHeadline
        listing={listing}
        now={now}
        role={role}
        isReturned={returnLogId !== null}
      />
      {isReserved && (
        <ReservationCountdown
          listing={listing}
          now={now}
          isCollector={isCollector}
        />
      )}
      {isCollector ? (
        <MissingWarning listing={listing} now={now} />
      ) : (
        <GiverNotices listing={listing} now={now} />
      )}
      {details ? (
        <AddressCard
          details={details}
          isReserved={isReserved}
          isCollector={isCollector}
        />
      ) : (
        <AddressPlaceholder {...props} />
      )}
      <CountsSummary counts={listing.counts} />
      {details && (
        <OtherParty
          details={details}
          isCollector={isCollector}
          hasCollector={isReserved || listing.pickedUpAt !== null}
        />
      )}
      <PackageFacts listing={listing} now={now} />
      {!isCollector && <GiverOptions view={view} now={now} />}
    </>
  );
}
