import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../common';
import { packageCountsSchema } from '../containers';
import { coordinatesSchema } from '../geo';
import { pickupHoursSchema } from './dailyHours';
import {
  ADDRESS_LABEL_MAX_LENGTH,
  MAX_BAG_COUNT,
  NOTE_MAX_LENGTH,
  NOTE_MIN_LENGTH,
  PHOTO_MAX_BYTES,
} from './limits';

export const handoverModeSchema = z.enum(['left_outside', 'in_person']);

export type HandoverMode = z.infer<typeof handoverModeSchema>;

export const photoBase64Schema = z
  .string()
  .min(1)
  .max(Math.ceil(PHOTO_MAX_BYTES / 3) * 4);

/** What a giver enters when posting or editing, apart from the photo. */
export const packageFormSchema = z.object({
  coordinates: coordinatesSchema,
  /** Null lets the server derive the label from `coordinates`. */
  addressLabel: createTextSchema(1, ADDRESS_LABEL_MAX_LENGTH).nullable(),
  counts: packageCountsSchema,
  bags: z.number().int().min(1).max(MAX_BAG_COUNT),
  note: createTextSchema(NOTE_MIN_LENGTH, NOTE_MAX_LENGTH),
  availableUntil: timestampSchema,
  handoverMode: handoverModeSchema,
  pickupHours: pickupHoursSchema.nullable(),
});

export type PackageForm = z.infer<typeof packageFormSchema>;
