import { z } from 'zod';
import { documentIdSchema, languageSchema, timestampSchema } from '../common';
import { containerCountsSchema } from '../containers';
import { notificationKindSchema } from '../notifications';

export const accountTypeSchema = z.enum(['private', 'business']);

/** The only profile fields that the security rules let the owner write. */
export const profileSettingsSchema = z.object({
  language: languageSchema,
  mutedNotificationKinds: z.array(notificationKindSchema),
  isEmailFallbackEnabled: z.boolean(),
});

export type ProfileSettings = z.infer<typeof profileSettingsSchema>;

/** `users/{id}`, readable by its owner alone. */
export const profileSchema = profileSettingsSchema.extend({
  id: documentIdSchema,
  authSub: documentIdSchema,
  email: z.string(),
  displayName: z.string(),
  accountType: accountTypeSchema,
  companyName: z.string().nullable(),
  taxId: z.string().nullable(),
  isModerator: z.boolean(),
  status: z.enum(['active', 'suspended', 'deleting']),
  givenCount: z.number(),
  collectedCount: z.number(),
  returnedValue: z.number(),
  returnedCounts: containerCountsSchema,
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;
