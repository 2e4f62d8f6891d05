import { z } from 'zod';
import { type CallableContract, emptySchema, timestampSchema } from '../common';
import {
  caseDecisionSchema,
  flagCaseSchema,
  flagReasonSchema,
  flagTargetSchema,
} from '../flags';
import { packageStatusSchema } from '../packages';
import { barcodeSchema, productInputSchema } from '../products';
import { accountSchema } from './account';
import { createPageSchema, pageRequestSchema } from './page';

export const getQueueCountsContract = {
  name: 'getQueueCounts',
  request: emptySchema,
  response: z.object({
    queuedCaseCount: z.number(),
    suggestionCount: z.number(),
    hiddenCaseCount: z.number(),
    suspendedAccountCount: z.number(),
  }),
} satisfies CallableContract;

export const listCasesContract = {
  name: 'listCases',
  request: pageRequestSchema.extend({ filter: z.enum(['queued', 'hidden']) }),
  response: createPageSchema(flagCaseSchema),
} satisfies CallableContract;

const reviewedFlagSchema = z.object({
  id: z.string(),
  reason: flagReasonSchema,
  comment: z.string(),
  resolved: z.boolean(),
  /** Null for a deleted account, and for the reason `missing`. */
  flagger: accountSchema.nullable(),
  createdAt: timestampSchema,
});

export type ReviewedFlag = z.infer<typeof reviewedFlagSchema>;

const caseDetailsSchema = z.object({
  flagCase: flagCaseSchema,
  author: accountSchema.nullable(),
  /** Null for a machine report. */
  packageStatus: packageStatusSchema.nullable(),
  /** When true, `author`, `flags` and `notes` are withheld and every decision is refused. */
  isOwnContent: z.boolean(),
  /** Newest first. */
  flags: z.array(reviewedFlagSchema),
  /** The distinct versions of the package's note that were flagged, newest first. */
  notes: z.array(z.string()),
});

export type CaseDetails = z.infer<typeof caseDetailsSchema>;

export const getCaseContract = {
  name: 'getCase',
  request: z.object({ target: flagTargetSchema }),
  response: caseDetailsSchema,
} satisfies CallableContract;

export const decideCaseContract = {
  name: 'decideCase',
  request: z.object({
    target: flagTargetSchema,
    /** The revision that the moderator saw. Each one is decided once. */
    revision: z.int().nonnegative(),
    decision: caseDecisionSchema,
  }),
  response: emptySchema,
} satisfies CallableContract;

const suggestionSchema = z.object({
  product: productInputSchema,
  author: accountSchema.nullable(),
  createdAt: timestampSchema,
});

export type Suggestion = z.infer<typeof suggestionSchema>;

export const listSuggestionsContract = {
  name: 'listSuggestions',
  request: pageRequestSchema,
  response: createPageSchema(suggestionSchema),
} satisfies CallableContract;

// `suggestedAt` tells a suggestion from a later one of the same barcode.

export const approveSuggestionContract = {
  name: 'approveSuggestion',
  /** `product` is the suggestion with the moderator's corrections, if any. */
  request: z.object({
    product: productInputSchema,
    suggestedAt: timestampSchema,
  }),
  response: emptySchema,
} satisfies CallableContract;

export const rejectSuggestionContract = {
  name: 'rejectSuggestion',
  request: z.object({ barcode: barcodeSchema, suggestedAt: timestampSchema }),
  response: emptySchema,
} satisfies CallableContract;
