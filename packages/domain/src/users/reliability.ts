import { z } from 'zod';

/** A user's record as the other party of a reservation sees it. */
export const reliabilitySchema = z.object({
  givenCount: z.number(),
  collectedCount: z.number(),
  recentNoShowCount: z.number(),
});

export type Reliability = z.infer<typeof reliabilitySchema>;
