import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';
import { containerCountsSchema } from '../containers';
import { reportStatusSchema } from '../machines';
import { type FlagReason, flagReasonSchema, type FlagTarget } from './flag';

export const HIDING_FLAG_COUNT = 3;

/** The public facts of a target, as of its latest flag. */
export const flaggedContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['package', 'pickup']),
    id: documentIdSchema,
    areaLabel: z.string(),
    counts: containerCountsSchema,
    estValue: z.number(),
    createdAt: timestampSchema,
  }),
  z.object({
    type: z.literal('machine_report'),
    id: documentIdSchema,
    machineId: documentIdSchema,
    machineName: z.string(),
    machineAddress: z.string(),
    status: reportStatusSchema,
    createdAt: timestampSchema,
  }),
]);

export type FlaggedContent = z.infer<typeof flaggedContentSchema>;

/** The flags of one target and what became of it, as moderators receive it. */
export const flagCaseSchema = z.object({
  id: z.string(),
  content: flaggedContentSchema,
  /** One entry for each unresolved flag. */
  openReasons: z.array(flagReasonSchema),
  /** The time of the oldest unresolved flag, or null when there is none. */
  queuedAt: timestampSchema.nullable(),
  hiddenAt: timestampSchema.nullable(),
  /** Grows with every flag and every decision. */
  revision: z.number(),
});

export type FlagCase = z.infer<typeof flagCaseSchema>;

/** `flagCases/{id}`: server-only. */
export interface StoredFlagCase extends FlagCase {
  /** The giver, the doubted collector or the reporter. Null once deleted. */
  authorId: string | null;
}

export const caseDecisionSchema = z.enum(['approve', 'hide', 'restore']);

export type CaseDecision = z.infer<typeof caseDecisionSchema>;

export function getCaseId({ type, id }: FlagTarget): string {
  return `${type}_${id}`;
}

export interface CaseFlag {
  content: FlaggedContent;
  authorId: string | null;
  reason: FlagReason;
}

/** The case after one more flag, from a user who has not flagged its target yet. */
export function addFlagToCase(
  flagCase: FlagCase | undefined,
  { content, authorId, reason }: CaseFlag,
  now: number,
): StoredFlagCase {
  const openReasons = [...(flagCase?.openReasons ?? []), reason];
  const reachesThreshold =
    content.type === 'package' && openReasons.length >= HIDING_FLAG_COUNT;
  return {
    id: getCaseId(content),
    content,
    authorId,
    openReasons,
    queuedAt: flagCase?.queuedAt ?? now,
    hiddenAt: flagCase?.hiddenAt ?? (reachesThreshold ? now : null),
    revision: flagCase ? flagCase.revision + 1 : 0,
  };
}

/** Every decision resolves the open flags; only `hide` leaves the target hidden. */
export function applyDecision(
  flagCase: StoredFlagCase,
  decision: CaseDecision,
  now: number,
): StoredFlagCase {
  return {
    ...flagCase,
    openReasons: [],
    queuedAt: null,
    hiddenAt: decision === 'hide' ? (flagCase.hiddenAt ?? now) : null,
    revision: flagCase.revision + 1,
  };
}

export function getAvailableDecisions(flagCase: FlagCase): CaseDecision[] {
  const isQueued = flagCase.queuedAt !== null;
  if (flagCase.content.type === 'pickup') {
    return isQueued ? ['approve'] : [];
  }
  if (flagCase.hiddenAt !== null) {
    return isQueued ? ['restore', 'hide'] : ['restore'];
  }
  return isQueued ? ['approve', 'hide'] : ['hide'];
}
