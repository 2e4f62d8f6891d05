import { z } from 'zod';
import type { CallableContract } from '../common';
import { flagFormSchema, flagTargetSchema, SELECTABLE_REASONS } from './flag';

export const flagContentContract = {
  name: 'flagContent',
  request: z
    .object({ target: flagTargetSchema, form: flagFormSchema })
    .refine(
      ({ target, form }) =>
        SELECTABLE_REASONS[target.type].includes(form.reason),
      { path: ['form', 'reason'] },
    ),
  response: z.object({ outcome: z.enum(['created', 'already_flagged']) }),
} satisfies CallableContract;
