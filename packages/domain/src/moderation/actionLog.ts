import { z } from 'zod';
import { type CallableContract, DAY_MS, timestampSchema } from '../common';
import { accountSchema } from './account';
import { createPageSchema, pageRequestSchema } from './page';

/** How long log entries, resolved flags and decided cases are kept. */
export const MODERATION_RETENTION_MS = 180 * DAY_MS;

export const actionKindSchema = z.enum([
  'package_approved',
  'package_hidden',
  'package_restored',
  'pickup_reviewed',
  'report_approved',
  'report_hidden',
  'report_restored',
  'suggestion_approved',
  'suggestion_rejected',
  'product_added',
  'product_edited',
  'product_removed',
  'inspectorate_edited',
  'inspectorate_confirmed',
  'machine_edited',
  'machine_removed',
  'account_suspended',
  'account_reinstated',
]);

export type ActionKind = z.infer<typeof actionKindSchema>;

export const loggedActionSchema = z.object({
  id: z.string(),
  kind: actionKindSchema,
  /** Describes the content. Null for an account, which `subject` names. */
  label: z.string().nullable(),
  /** The moderator's reason for a suspension. */
  reason: z.string().nullable(),
  /** Null once the account is deleted. */
  moderator: accountSchema.nullable(),
  /** The user whose account or content it was, if any. */
  subject: accountSchema.nullable(),
  createdAt: timestampSchema,
});

export type LoggedAction = z.infer<typeof loggedActionSchema>;

export const listActionsContract = {
  name: 'listActions',
  request: pageRequestSchema,
  response: createPageSchema(loggedActionSchema),
} satisfies CallableContract;
