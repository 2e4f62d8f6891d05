import { MAX_ACTIVE_RESERVATIONS } from '@kapsel/domain/packages';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useNow } from '../../libs/hooks/useNow';
import { radius, spacing } from '../../libs/theme';
import { useMyPackages } from '../../store/myPackages.hooks';
import type { PackageRole } from '../../store/myPackages.types';
import { PickupRouteCard } from '../../components/pickupRoute/PickupRouteCard';
import { MyPackageRow } from './MyPackageRow';
import { NoPackages } from './NoPackages';
import { getListItems, type ListItem } from './packageSections';
import { WeeklyReminderCard } from './WeeklyReminderCard';

// A new package must appear at the top, not above the scroll position.
const SCROLL_ANCHORING = { disabled: true };

export function MyPackageList({ role }: { role: PackageRole }) {
  const { t } = useTranslation(['packages', 'common']);
  const now = useNow();
  const isOnline = useIsOnline();
  const { packages, error, hasMore, retry, loadMore } = useMyPackages(role);
  const latestPackageId = packages?.[0]?.listing.id;

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'package') {
      return (
        <View style={styles.row}>
          <MyPackageRow myPackage={item.myPackage} role={role} now={now} />
        </View>
      );
    }
    const reservationCountText = t('list.reservationCount', {
      activeCount: item.packageCount,
      maxCount: MAX_ACTIVE_RESERVATIONS,
    });
    return (
      <View style={styles.title}>
        <SectionTitle
          title={t(`list.sections.${item.key}`)}
          detail={item.key === 'toPickUp' ? reservationCountText : undefined}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {error && (
        <Notice
          tone="warning"
          message={t('list.staleMessage')}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
      {role === 'collector' && packages && (
        <PickupRouteCard reservations={packages} now={now} />
      )}
      {role === 'giver' && latestPackageId ? (
        <WeeklyReminderCard packageId={latestPackageId} />
      ) : null}
    </View>
  );

  return (
    <AsyncContent
      data={packages && getListItems(packages, role, now)}
      error={error}
      onRetry={retry}
    >
      {items =>
        items.length === 0 ? (
          <NoPackages role={role} />
        ) : (
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onEndReached={loadMore}
            ListHeaderComponent={header}
            ListFooterComponent={
              hasMore && isOnline && !error ? (
                <Skeleton height={92} borderRadius={radius.md} />
              ) : null
            }
            contentContainerStyle={styles.content}
          />
        )
      }
    </AsyncContent>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  title: { paddingTop: spacing.sm, paddingBottom: 10 },
  row: { paddingBottom: spacing.md },
});
