import { z } from 'zod';
import { emailSchema } from '../auth';
import { createTextSchema } from '../common';

export const inspectorateFormSchema = z.object({
  name: createTextSchema(2, 160),
  email: emailSchema,
  website: createTextSchema(0, 200).regex(
    /^https?:\/\/[^\s/]+\.\S+$/,
    'invalid',
  ),
  /** True once `email` has been confirmed on the office's own current page. */
  emailVerified: z.boolean(),
});

export type InspectorateForm = z.infer<typeof inspectorateFormSchema>;

/** `inspectorates/{id}`, where `id` is the voivodeship's TERYT code. */
export const inspectorateSchema = inspectorateFormSchema.extend({
  id: z.number().int(),
  /** The lower-case Polish name, as the gazetteer gives it. */
  voivodeship: z.string(),
});

export type Inspectorate = z.infer<typeof inspectorateSchema>;
