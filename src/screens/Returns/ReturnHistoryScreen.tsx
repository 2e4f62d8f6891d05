import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { usePagedSubscription } from '../../libs/hooks/usePagedSubscription';
import { useProfile } from '../../libs/hooks/useProfile';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToReturnLogs } from '../../services/returns.service';
import { ReturnLogRow } from './ReturnLogRow';
import { ReturnTotals } from './ReturnTotals';

export function ReturnHistoryScreen({
  navigation,
}: RootScreenProps<'ReturnHistory'>) {
  const { t } = useTranslation('returns');
  const { id: userId } = useProfile();
  const { items, error, retry, loadMore } = usePagedSubscription(
    subscribeToReturnLogs,
    userId,
  );
  const logAction = {
    label: t('log.header'),
    onPress: () => navigation.navigate('LogReturn'),
  };

  return (
    <Screen
      header={
        <Header
          title={t('history.header')}
          onLeadingPress={navigation.goBack}
          actions={<IconButton icon="add" {...logAction} />}
        />
      }
    >
      {items && <OfflineBanner />}
      <AsyncContent data={items} error={error} onRetry={retry}>
        {returnLogs =>
          returnLogs.length === 0 ? (
            <EmptyState
              illustration="machine"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
              primaryAction={{
                label: t('history.findMachine'),
                onPress: () =>
                  navigation.popTo('Tabs', {
                    screen: 'Map',
                    params: { layer: 'machines' },
                  }),
              }}
              secondaryAction={logAction}
            />
          ) : (
            <FlashList
              data={returnLogs}
              keyExtractor={returnLog => returnLog.id}
              renderItem={({ item }) => <ReturnLogRow returnLog={item} />}
              ListHeaderComponent={ReturnTotals}
              onEndReached={loadMore}
              contentContainerStyle={styles.list}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
