import { DAY_MS, DomainError } from '@kapsel/domain/common';
import {
  DAILY_MESSAGE_LIMIT,
  type Message,
  sendMessageContract,
} from '@kapsel/domain/messages';
import { hasStatus, type PackageState } from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import { isBlockedBetween } from '../blocks/isBlockedBetween';
import { createNotificationId } from '../notifications/createNotificationId';
import { runPackageTransaction } from '../packages/store/packageTransaction';
import { readActiveCaller } from '../profile/readActiveCaller';
import { createExpiry, getProfileRef } from '../runtime/collections';
import { type CallContext, defineCallable } from '../runtime/defineCallable';
import { getMessagesRef } from './messagesRef';

export const MESSAGE_RETENTION_MS = 30 * DAY_MS;

/** Throws unless `senderId` is a party to the running reservation `reservationId`. */
function getRecipientId(
  state: PackageState,
  reservationId: string,
  senderId: string,
): string {
  const { details } = state;
  if (
    !hasStatus(state, 'reserved') ||
    !details?.collectorId ||
    details.reservationId !== reservationId
  ) {
    throw new DomainError(
      'reservation_ended',
      `Reservation ${reservationId} is not running.`,
    );
  }
  const { giverId, collectorId } = details;
  if (senderId !== giverId && senderId !== collectorId) {
    throw new DomainError(
      'permission_denied',
      `The caller is not a party to reservation ${reservationId}.`,
    );
  }
  return senderId === giverId ? collectorId : giverId;
}

/** Reads in the transaction, so that no message outlives an account deletion. */
async function assertDeliverable(
  context: CallContext,
  transaction: Transaction,
  recipientId: string,
): Promise<void> {
  const { firestore, caller } = context;
  const [recipient, isBlocked] = await Promise.all([
    transaction.get(getProfileRef(firestore, recipientId)),
    isBlockedBetween(firestore, caller.id, recipientId, transaction),
    readActiveCaller(context, transaction),
  ]);
  if (isBlocked || recipient.data()?.status !== 'active') {
    throw new DomainError(
      'permission_denied',
      'The recipient does not accept messages from the caller.',
    );
  }
}

export const sendMessageCallable = defineCallable(
  sendMessageContract,
  { access: 'member', dailyQuota: DAILY_MESSAGE_LIMIT },
  ({ messageId, packageId, reservationId, content }, context) => {
    const { firestore, caller, now } = context;
    const messageRef = getMessagesRef(firestore).doc(messageId);

    return runPackageTransaction(
      context,
      async ({ transaction, loadPackage, addNotification }) => {
        const stored = (await transaction.get(messageRef)).data();
        if (stored?.senderId === caller.id) {
          return stored;
        }
        if (stored) {
          throw new DomainError(
            'invalid_input',
            `messageId ${messageId} is taken.`,
          );
        }
        const state = await loadPackage(packageId);
        const recipientId = getRecipientId(state, reservationId, caller.id);
        await assertDeliverable(context, transaction, recipientId);

        const created: Message = {
          id: messageId,
          packageId,
          reservationId,
          participantIds: [caller.id, recipientId],
          senderId: caller.id,
          content,
          createdAt: now,
        };
        transaction.create(messageRef, {
          ...created,
          ...createExpiry(now + MESSAGE_RETENTION_MS),
        });
        const { giverId, estValue } = state.listing;
        addNotification({
          userId: recipientId,
          payload: {
            id: createNotificationId('message_received', messageId),
            kind: 'message_received',
            recipientRole: recipientId === giverId ? 'giver' : 'collector',
            packageId,
            estValue,
          },
        });
        return created;
      },
    );
  },
);
