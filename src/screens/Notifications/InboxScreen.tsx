import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { usePagedSubscription } from '../../libs/hooks/usePagedSubscription';
import { useProfile } from '../../libs/hooks/useProfile';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToInbox } from '../../services/notifications.service';
import { InboxList } from './InboxList';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const { t } = useTranslation('notifications');
  const { id: userId } = useProfile();
  const { items, error, retry, loadMore } = usePagedSubscription(
    subscribeToInbox,
    userId,
  );

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          onLeadingPress={navigation.goBack}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      {items && <OfflineBanner />}
      <AsyncContent
        data={items}
        error={error}
        onRetry={retry}
        skeleton={<RowListSkeleton />}
      >
        {notifications =>
          notifications.length > 0 ? (
            <InboxList notifications={notifications} onEndReached={loadMore} />
          ) : (
            <EmptyState
              illustration="inbox"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
              primaryAction={{
                label: t('inbox.setUpAlerts'),
                onPress: () => navigation.navigate('NearbyAlerts'),
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
