import { z } from 'zod';
import type { CallableContract } from '../common';

/**
 * The moderators' one Cloud Function, so that a session has one cold start.
 * `operation` is the name of another contract of this module, and `input` and
 * the response are that contract's.
 */
export const moderateContract = {
  name: 'moderate',
  request: z.object({ operation: z.string().max(64), input: z.unknown() }),
  response: z.unknown(),
} satisfies CallableContract;
