import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';
import { reliabilitySchema } from '../users';

/** The fields from which the security rules decide access to a private document. */
export const packageAccessSchema = z.object({
  giverId: documentIdSchema,
  collectorId: documentIdSchema.nullable(),
  /** The end of the collector's access: the timeout, or completion after pickup. */
  reservedUntil: timestampSchema,
});

export type PackageAccess = z.infer<typeof packageAccessSchema>;

export const partySchema = z.object({
  displayName: z.string(),
  reliability: reliabilitySchema,
});

export type Party = z.infer<typeof partySchema>;

/** `packages/{packageId}/private/details`, for the giver and the current collector. */
export const packageDetailsSchema = packageAccessSchema.extend({
  packageId: documentIdSchema,
  lat: z.number(),
  lng: z.number(),
  addressLabel: z.string(),
  note: z.string(),
  /** The path of a document with `PackageAccess` and the photo's `jpeg` bytes. */
  photoPath: z.string().nullable(),
  giver: partySchema,
  collector: partySchema.nullable(),
  /** The collector whose reservation ended without a pickup, until the next one. */
  formerCollectorName: z.string().nullable(),
  isHandoverConfirmed: z.boolean(),
  /** Unique to each reservation; it also identifies the message thread. */
  reservationId: documentIdSchema.nullable(),
  /** The reservation of `collector` or of `formerCollectorName`. */
  lastReservationId: documentIdSchema.nullable(),
});

export type PackageDetails = z.infer<typeof packageDetailsSchema>;

export function canReadPrivateData(
  access: PackageAccess,
  userId: string,
  now: number,
): boolean {
  return (
    access.giverId === userId ||
    (access.collectorId === userId && now < access.reservedUntil)
  );
}
