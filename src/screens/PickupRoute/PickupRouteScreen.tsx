import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { getRoutePackages } from '../../components/pickupRoute/usePickupRoute';
import { Screen } from '../../components/Screen';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useMyPackages } from '../../store/myPackages.hooks';
import { RouteContent } from './RouteContent';

export function PickupRouteScreen({
  navigation,
}: RootScreenProps<'PickupRoute'>) {
  const { t } = useTranslation('route');
  const now = useNow();
  const { packages: reservations, error, retry } = useMyPackages('collector');

  return (
    <Screen
      header={<Header title={t('header')} onLeadingPress={navigation.goBack} />}
    >
      {reservations && <OfflineBanner />}
      <AsyncContent
        data={reservations && getRoutePackages(reservations, now)}
        error={error}
        onRetry={retry}
      >
        {packages =>
          packages.length > 0 ? (
            <RouteContent packages={packages} now={now} />
          ) : (
            <EmptyState
              illustration="route"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              primaryAction={{
                label: t('browsePackages'),
                onPress: () =>
                  navigation.popTo('Tabs', {
                    screen: 'Map',
                    params: { layer: 'packages' },
                  }),
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
