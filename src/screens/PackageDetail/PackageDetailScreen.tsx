import { getFuzzedCoordinates, isReservable } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { PackageUnavailable } from '../../components/packages/PackageUnavailable';
import { usePackage } from '../../components/packages/usePackage';
import { Screen } from '../../components/Screen';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useMarkReadWhileVisible } from '../../store/notifications.hooks';
import { DetailFooter } from './DetailFooter';
import { DetailLayout } from './DetailLayout';
import { DetailMap } from './DetailMap';
import { DetailSkeleton } from './DetailSkeleton';
import { FlagButton } from './FlagButton';
import { PartyContent } from './PartyContent';
import { ShareButton } from './ShareButton';
import { VisitorContent } from './VisitorContent';

export function PackageDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PackageDetail'>) {
  const { t } = useTranslation('packages');
  const { packageId } = route.params;
  const now = useNow();
  useMarkReadWhileVisible({ target: 'package', packageId });
  const { view, error, retry, detailsError, retryDetails } = usePackage(
    packageId,
    now,
  );

  if (view === undefined && !error) {
    return <DetailSkeleton />;
  }
  if (!view) {
    return (
      <Screen
        header={
          <Header
            title={t('detail.title')}
            onLeadingPress={navigation.goBack}
          />
        }
      >
        {view === null ? (
          <PackageUnavailable />
        ) : (
          <ErrorState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  const { listing, details, role } = view;
  const { lat, lng } = details ?? getFuzzedCoordinates(listing);
  return (
    <DetailLayout
      panelSize={role ? 'full' : 'summary'}
      map={<DetailMap lat={lat} lng={lng} isExact={details !== null} />}
      mapActions={
        <>
          {isReservable(listing, now) && <ShareButton listing={listing} />}
          {role !== 'giver' && <FlagButton packageId={packageId} />}
        </>
      }
      footer={<DetailFooter view={view} now={now} />}
    >
      {role ? (
        <PartyContent
          view={view}
          now={now}
          detailsError={detailsError}
          onRetryDetails={retryDetails}
        />
      ) : (
        <VisitorContent listing={listing} now={now} />
      )}
    </DetailLayout>
  );
}
