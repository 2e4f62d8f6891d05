import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../libs/i18n';
import { spacing, useTheme } from '../../libs/theme';
import { DeliveryStatus, type OutboxActions } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';
import type { ThreadItem } from './threadItems';

// A new message scrolls into view unless the user is reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps extends OutboxActions {
  ref: Ref<FlatList<ThreadItem>>;
  /** Oldest first. */
  items: ThreadItem[];
  otherPartyName: string | undefined;
  now: number;
}

function UnreadDivider() {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.accent }];

  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <AppText variant="footnoteStrong" tone="accent">
        {t('newMessages')}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

/** Inverted, so that the newest message stays in view when the keyboard shrinks the list. */
export function MessageList({
  ref,
  items,
  otherPartyName,
  now,
  ...outboxActions
}: MessageListProps) {
  const format = useFormat();

  function renderItem({ item }: { item: ThreadItem }) {
    return (
      <View style={item.isContinuation ? styles.continuation : styles.item}>
        {item.isFirstUnread && <UnreadDivider />}
        {item.hasTimeLabel && (
          <AppText
            variant="footnote"
            tone="muted"
            align="center"
            style={styles.time}
          >
            {format.dayTime(item.createdAt, now)}
          </AppText>
        )}
        <MessageBubble item={item} otherPartyName={otherPartyName} />
        {item.outgoing && (
          <DeliveryStatus message={item.outgoing} {...outboxActions} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={[...items].reverse()}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  item: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  time: { marginBottom: spacing.sm },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  line: { flex: 1, height: 1 },
});
