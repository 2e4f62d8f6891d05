import type { InboxNotification, PushPayload } from './notification';

/** Delivers notifications. The server uses `send`; the app uses the rest. */
export interface PushGateway {
  /** Prepares this phone to display notifications. */
  register(): Promise<void>;
  /** Calls `listener` for each unread notification. Returns an unsubscribe. */
  onMessage(listener: (notification: InboxNotification) => void): () => void;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Omit<PushGateway, 'send'>;
