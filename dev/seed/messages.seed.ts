import { MINUTE_MS } from '@kapsel/domain/common';
import type { MessageContent } from '@kapsel/domain/messages';
import { sendMessageCallable } from '../../functions/src/messages/sendMessage';
import { getPackageRefs } from '../../functions/src/packages/store/packageRefs';
import { callAt, getContextAt } from './seedContext';

const PACKAGE_ID = 'demo-ola-reserved';

const DEMO_MESSAGES: {
  minutesAgo: number;
  senderId: string;
  content: MessageContent;
}[] = [
  {
    minutesAgo: 17,
    senderId: 'ola',
    content: { type: 'quick_reply', key: 'when_arriving' },
  },
  {
    minutesAgo: 16,
    senderId: 'kuba',
    content: {
      type: 'text',
      text: 'Kończę zajęcia i podjadę rowerem. Zmieści się w dwóch sakwach?',
    },
  },
  {
    minutesAgo: 15,
    senderId: 'ola',
    content: { type: 'text', text: 'Spokojnie, torby są lekkie.' },
  },
  {
    minutesAgo: 12,
    senderId: 'kuba',
    content: { type: 'quick_reply', key: 'arriving_in_15_minutes' },
  },
];

export async function seedMessages(now: number): Promise<void> {
  const { details } = getPackageRefs(getContextAt(now).firestore, PACKAGE_ID);
  const reservationId = (await details.get()).data()?.reservationId;
  if (!reservationId) {
    throw new Error(`Package ${PACKAGE_ID} has no reservation.`);
  }
  for (const { minutesAgo, senderId, content } of DEMO_MESSAGES) {
    await callAt(now - minutesAgo * MINUTE_MS, senderId, sendMessageCallable, {
      messageId: `demo-message-${minutesAgo}`,
      packageId: PACKAGE_ID,
      reservationId,
      content,
    });
  }
}
