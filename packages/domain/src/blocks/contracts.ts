import { z } from 'zod';
import {
  type CallableContract,
  documentIdSchema,
  emptySchema,
} from '../common';
import { blockSchema } from './block';

/** A collector blocks the package's giver; the giver blocks its latest collector. */
export const blockUserContract = {
  name: 'blockUser',
  request: z.object({
    packageId: documentIdSchema,
    /** Identifies the collector whom the giver saw. A collector's call ignores it. */
    reservationId: documentIdSchema.nullable(),
  }),
  response: blockSchema,
} satisfies CallableContract;

export const unblockUserContract = {
  name: 'unblockUser',
  request: z.object({ blockId: documentIdSchema }),
  response: emptySchema,
} satisfies CallableContract;
