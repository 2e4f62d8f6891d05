import { z } from 'zod';
import { createTextSchema, documentIdSchema } from '../common';

export const FLAG_COMMENT_MAX_LENGTH = 300;

/** A `pickup` is a collector's "picked up" that the giver doubts; its id is the package's. */
export const flagTargetSchema = z.object({
  type: z.enum(['package', 'pickup', 'machine_report']),
  id: documentIdSchema,
});

export type FlagTarget = z.infer<typeof flagTargetSchema>;

export const flagReasonSchema = z.enum(
  [
    'fake',
    'no_deposit',
    'payment_request',
    'offensive',
    'missing',
    'still_present',
    'not_handed_over',
    'wrong_status',
    'spam',
    'other',
  ],
  'choose_reason',
);

export type FlagReason = z.infer<typeof flagReasonSchema>;

/** `missing` is absent: only `reportPackageMissing` adds it. */
export const SELECTABLE_REASONS: Record<FlagTarget['type'], FlagReason[]> = {
  package: ['fake', 'no_deposit', 'payment_request', 'offensive', 'other'],
  pickup: ['still_present', 'not_handed_over', 'other'],
  machine_report: ['wrong_status', 'spam', 'other'],
};

export const flagFormSchema = z
  .object({
    reason: flagReasonSchema,
    comment: createTextSchema(0, FLAG_COMMENT_MAX_LENGTH),
  })
  .refine(({ reason, comment }) => reason !== 'other' || comment !== '', {
    path: ['comment'],
    error: 'required',
  });

export type FlagForm = z.infer<typeof flagFormSchema>;

/** `flags/{id}`: server-only. */
export interface Flag extends FlagForm {
  id: string;
  caseId: string;
  targetType: 'package' | 'machine_report';
  targetId: string;
  /** Null once the flagger's account is deleted. */
  userId: string | null;
  /** The package's note when it was flagged. The flagger may never have seen it. */
  note: string | null;
  /** The giver who wrote `note`. */
  noteAuthorId: string | null;
  resolved: boolean;
  createdAt: number;
}
