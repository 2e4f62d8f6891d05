import type { InboxNotification } from '@kapsel/domain/notifications';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { useNow } from '../../libs/hooks/useNow';
import { spacing } from '../../libs/theme';
import { getNotificationLink } from '../../libs/utils/notification.utils';
import { useAppSelector } from '../../store/hooks';
import { useMarkRead } from '../../store/notifications.hooks';
import { selectUnread } from '../../store/notifications.slice';
import { createInboxEntries, type InboxEntry } from './inboxEntries';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  notifications: InboxNotification[];
  onEndReached(): void;
}

function InboxListHeader() {
  const { t } = useTranslation('notifications');
  const unread = useAppSelector(selectUnread);
  const markRead = useMarkRead();

  return (
    <View style={styles.header}>
      <NotificationPermissionNotice />
      {unread.length > 0 && (
        <SectionTitle
          title={t('inbox.unreadCount', { count: unread.length })}
          action={{
            label: t('inbox.markAllRead'),
            onPress: () => markRead(unread),
          }}
        />
      )}
    </View>
  );
}

export function InboxList({ notifications, onEndReached }: InboxListProps) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const now = useNow();
  const entries = useMemo(
    () => createInboxEntries(notifications),
    [notifications],
  );

  function openEntry(entry: InboxEntry) {
    const { target, packageId } = getNotificationLink(entry.latest);
    if (target === 'messages') {
      // The conversation marks them read, after it has noted which were new.
      navigation.navigate('Conversation', { packageId });
    } else {
      markRead(entry.notifications);
      navigation.navigate('PackageDetail', { packageId });
    }
  }

  return (
    <FlashList
      data={entries}
      extraData={now}
      keyExtractor={entry => entry.latest.id}
      renderItem={({ item }) => (
        <InboxRow entry={item} now={now} onPress={() => openEntry(item)} />
      )}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      ListHeaderComponent={InboxListHeader}
      ListFooterComponent={
        <AppText
          variant="footnote"
          tone="muted"
          align="center"
          style={styles.footer}
        >
          {t('inbox.retention')}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { marginTop: spacing.lg },
});
