import { MINUTE_MS } from '@kapsel/domain/common';
import type { Message, MessageContent } from '@kapsel/domain/messages';

const TIME_LABEL_GAP_MS = 10 * MINUTE_MS;

/** A message that this screen has tried to send. */
export interface OutgoingMessage {
  id: string;
  reservationId: string;
  content: MessageContent;
  createdAt: number;
  status: 'sending' | 'sent' | 'failed';
  error?: unknown;
}

export interface ThreadItem {
  id: string;
  content: MessageContent;
  createdAt: number;
  isOwn: boolean;
  /** Null once the message has arrived from the server. */
  outgoing: OutgoingMessage | null;
  hasTimeLabel: boolean;
  isFirstUnread: boolean;
  /** Follows a message of the same sender with nothing in between. */
  isContinuation: boolean;
}

interface ThreadState {
  /** Oldest first. */
  messages: readonly Message[];
  outbox: readonly OutgoingMessage[];
  userId: string;
  /** The time of the oldest message that was unread when the screen opened. */
  unreadSince: number | null;
}

/** The stored messages followed by the outbox, oldest first. */
export function createThreadItems({
  messages,
  outbox,
  userId,
  unreadSince,
}: ThreadState): ThreadItem[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const items = [
    ...messages.map(message => ({
      ...message,
      isOwn: message.senderId === userId,
      outgoing: null,
    })),
    ...outbox
      .filter(({ id }) => !storedIds.has(id))
      .map(outgoing => ({ ...outgoing, isOwn: true, outgoing })),
  ];
  const firstUnread = items.find(
    item =>
      unreadSince !== null && !item.isOwn && item.createdAt >= unreadSince,
  );

  return items.map((item, index) => {
    const { id, content, createdAt, isOwn, outgoing } = item;
    const previous = items[index - 1];
    const hasTimeLabel =
      !previous || createdAt - previous.createdAt >= TIME_LABEL_GAP_MS;
    const isFirstUnread = item === firstUnread;
    const isContinuation =
      previous?.isOwn === isOwn && !hasTimeLabel && !isFirstUnread;
    return {
      id,
      content,
      createdAt,
      isOwn,
      outgoing,
      hasTimeLabel,
      isFirstUnread,
      isContinuation,
    };
  });
}
