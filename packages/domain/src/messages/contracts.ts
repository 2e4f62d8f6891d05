import { z } from 'zod';
import { type CallableContract, documentIdSchema } from '../common';
import { messageContentSchema, messageSchema } from './message';

export const sendMessageContract = {
  name: 'sendMessage',
  request: z.object({
    messageId: documentIdSchema,
    packageId: documentIdSchema,
    /** The thread that the sender sees, so that a late retry cannot reach a later collector. */
    reservationId: documentIdSchema,
    content: messageContentSchema,
  }),
  response: messageSchema,
} satisfies CallableContract;
