import type { MessageContent } from '@kapsel/domain/messages';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { spacing } from '../../libs/theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { ThreadItem } from './threadItems';
import type { useConversation } from './useConversation';

interface ConversationContentProps {
  conversation: ReturnType<typeof useConversation>;
  items: ThreadItem[];
  now: number;
  onOpenPackage(): void;
}

export function ConversationContent({
  conversation,
  items,
  now,
  onOpenPackage,
}: ConversationContentProps) {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [draft, setDraft] = useState('');
  const { activeThread } = conversation;
  const hasUnsentText =
    draft.trim() !== '' ||
    items.some(({ outgoing }) => outgoing && outgoing.status !== 'sent');

  function sendMessage(reservationId: string, content: MessageContent) {
    conversation.sendMessage(reservationId, content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  if (!activeThread && items.length === 0) {
    return (
      <EmptyState
        illustration="inbox"
        title={t('closedTitle')}
        message={t('closedMessage')}
        secondaryAction={{ label: t('showPackage'), onPress: onOpenPackage }}
      />
    );
  }
  return (
    <>
      {items.length > 0 ? (
        <MessageList
          ref={listRef}
          items={items}
          otherPartyName={conversation.otherPartyName}
          now={now}
          onRetry={conversation.retryMessage}
          onDiscard={conversation.discardMessage}
        />
      ) : (
        <EmptyState
          illustration="handover"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
      {activeThread ? (
        <Composer
          role={activeThread.role}
          draft={draft}
          onDraftChange={setDraft}
          onSend={content => sendMessage(activeThread.reservationId, content)}
        />
      ) : (
        <View style={styles.closed}>
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            title={t('closedTitle')}
            message={t('closedMessage')}
          />
        </View>
      )}
      <DiscardGuard hasUnsavedInput={activeThread !== null && hasUnsentText} />
    </>
  );
}

const styles = StyleSheet.create({
  closed: { padding: spacing.lg, paddingTop: spacing.xs },
});
