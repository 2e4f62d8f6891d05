import { validatePolish } from 'validate-polish';
import { z } from 'zod';
import { createTextSchema } from '../common';

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const COMPANY_NAME_MAX_LENGTH = 160;

const displayNameSchema = createTextSchema(2, DISPLAY_NAME_MAX_LENGTH);

/** A NIP as people write it, such as `PL 526-025-02-74`, reduced to 10 digits. */
export const taxIdSchema = z
  .string()
  .max(32, 'invalid_tax_id')
  .transform(text => text.replace(/^\s*PL|[\s-]/gi, ''))
  .refine(
    digits => /^[1-9]\d{9}$/.test(digits) && validatePolish.nip(digits),
    'invalid_tax_id',
  );

export const profileFormSchema = z.discriminatedUnion('accountType', [
  z.object({
    accountType: z.literal('private'),
    displayName: displayNameSchema,
  }),
  z.object({
    accountType: z.literal('business'),
    displayName: displayNameSchema,
    companyName: createTextSchema(2, COMPANY_NAME_MAX_LENGTH),
    taxId: taxIdSchema,
  }),
]);

export type ProfileForm = z.infer<typeof profileFormSchema>;
