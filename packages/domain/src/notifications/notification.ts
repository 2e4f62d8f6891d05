import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';

export const NOTIFICATION_KINDS = [
  'package_reserved',
  'reservation_cancelled',
  'package_cancelled',
  'reservation_timed_out',
  'package_picked_up',
  'package_expired',
  'package_hidden',
  'package_missing',
  'message_received',
  'nearby_package',
] as const;

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);

export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** It holds no address and no user text; the recipient renders it by `kind`. */
export const pushPayloadSchema = z.object({
  /** Derived from the event, so that sending it twice notifies once. */
  id: documentIdSchema,
  kind: notificationKindSchema,
  recipientRole: z.enum(['giver', 'collector']),
  packageId: documentIdSchema,
  estValue: z.number(),
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** `users/{userId}/notifications/{id}`. The owner writes only `readAt`. */
export const inboxNotificationSchema = pushPayloadSchema.extend({
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});

export type InboxNotification = z.infer<typeof inboxNotificationSchema>;
