import { z } from 'zod';
import { createTextSchema, documentIdSchema, timestampSchema } from '../common';

export const MESSAGE_MAX_LENGTH = 300;
export const DAILY_MESSAGE_LIMIT = 100;

export const QUICK_REPLIES_BY_ROLE = {
  collector: [
    'arriving_in_15_minutes',
    'at_the_entrance',
    'running_late',
    'cannot_find_package',
    'thanks',
  ],
  giver: [
    'when_arriving',
    'coming_down',
    'package_is_outside',
    'ring_intercom',
    'thanks',
  ],
} as const;

const quickReplySchema = z.enum([
  ...QUICK_REPLIES_BY_ROLE.collector,
  ...QUICK_REPLIES_BY_ROLE.giver,
]);

export type QuickReply = z.infer<typeof quickReplySchema>;

export const messageTextSchema = createTextSchema(1, MESSAGE_MAX_LENGTH);

/** A quick reply is stored as a key, so that each party reads it in their own language. */
export const messageContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: messageTextSchema }),
  z.object({ type: z.literal('quick_reply'), key: quickReplySchema }),
]);

export type MessageContent = z.infer<typeof messageContentSchema>;

/** `messages/{id}`, readable by the two participants. */
export const messageSchema = z.object({
  id: documentIdSchema,
  packageId: documentIdSchema,
  /** Identifies the thread. */
  reservationId: documentIdSchema,
  participantIds: z.array(documentIdSchema),
  senderId: documentIdSchema,
  content: messageContentSchema,
  createdAt: timestampSchema,
});

export type Message = z.infer<typeof messageSchema>;

/**
 * The thread of `reservationId`, oldest first. Without a reservation it is the
 * latest thread, so that a message sent just before a cancellation stays readable.
 */
export function getThread(
  messagesNewestFirst: readonly Message[],
  reservationId: string | null,
): Message[] {
  const threadId = reservationId ?? messagesNewestFirst[0]?.reservationId;
  return messagesNewestFirst
    .filter(message => message.reservationId === threadId)
    .reverse();
}
