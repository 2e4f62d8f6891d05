import { z } from 'zod';
import { createTextSchema } from '../common';
import { profileSchema } from '../users';

export const SUSPENSION_REASON_MAX_LENGTH = 200;

/** What a moderator may see of a profile. It has no e-mail address or tax id. */
export const accountSchema = profileSchema.pick({
  id: true,
  displayName: true,
  accountType: true,
  isModerator: true,
  status: true,
  givenCount: true,
  collectedCount: true,
  createdAt: true,
});

export type Account = z.infer<typeof accountSchema>;

export const suspensionFormSchema = z.object({
  reason: createTextSchema(1, SUSPENSION_REASON_MAX_LENGTH),
});

export type SuspensionForm = z.infer<typeof suspensionFormSchema>;
