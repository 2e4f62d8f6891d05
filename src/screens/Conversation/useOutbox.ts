import type { MessageContent } from '@kapsel/domain/messages';
import { useState } from 'react';
import { createDocumentId } from '../../libs/utils/documentId.utils';
import { createTaskQueue } from '../../libs/utils/taskQueue.utils';
import { useSendMessageMutation } from '../../store/messages.api';
import type { OutgoingMessage } from './threadItems';

/** Sends in order. A failed message keeps its content and id for a retry. */
export function useOutbox(packageId: string) {
  const [outbox, setOutbox] = useState<OutgoingMessage[]>([]);
  const [enqueueTask] = useState(createTaskQueue);
  const [callSendMessage] = useSendMessageMutation();

  function updateMessage(id: string, changes: Partial<OutgoingMessage>) {
    setOutbox(messages =>
      messages.map(message =>
        message.id === id ? { ...message, ...changes } : message,
      ),
    );
  }

  function deliverMessage({ id, reservationId, content }: OutgoingMessage) {
    updateMessage(id, { status: 'sending' });
    enqueueTask(async () => {
      const { error } = await callSendMessage({
        messageId: id,
        packageId,
        reservationId,
        content,
      });
      updateMessage(id, { status: error ? 'failed' : 'sent', error });
    });
  }

  function sendMessage(reservationId: string, content: MessageContent) {
    const message: OutgoingMessage = {
      id: createDocumentId(),
      reservationId,
      content,
      createdAt: Date.now(),
      status: 'sending',
    };
    setOutbox(messages => [...messages, message]);
    deliverMessage(message);
  }

  function discardMessage({ id }: OutgoingMessage) {
    setOutbox(messages => messages.filter(message => message.id !== id));
  }

  return { outbox, sendMessage, retryMessage: deliverMessage, discardMessage };
}
