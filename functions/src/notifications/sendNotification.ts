import type { PushPayload } from '@kapsel/domain/notifications';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../runtime/serverContext';

/** Call it after the state change has committed. It never rejects. */
export async function sendNotification(
  { pushGateway }: ServerContext,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  try {
    await pushGateway.send(userId, payload);
  } catch (error) {
    logger.error(`PushGateway.send failed for ${payload.id}.`, error);
  }
}
