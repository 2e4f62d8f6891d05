import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';

/** `users/{userId}/blocks/{id}`, readable by the user who blocked. */
export const blockSchema = z.object({
  /** The id of the blocked user. */
  id: documentIdSchema,
  displayName: z.string(),
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;
