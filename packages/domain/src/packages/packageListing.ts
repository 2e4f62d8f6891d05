import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';
import { containerCountsSchema } from '../containers';
import { type Coordinates, geohashCellsSchema } from '../geo';
import { pickupHoursSchema } from './dailyHours';
import { handoverModeSchema } from './packageForm';

export const packageStatusSchema = z.enum([
  'open',
  'reserved',
  'picked_up',
  'completed',
  'cancelled',
  'expired',
]);

export type PackageStatus = z.infer<typeof packageStatusSchema>;

/** `packages/{id}`: the part of a package that every signed-in user may read. */
export const packageListingSchema = geohashCellsSchema.extend({
  id: documentIdSchema,
  /** Null once the giver's account is deleted. */
  giverId: documentIdSchema.nullable(),
  fuzzLat: z.number(),
  fuzzLng: z.number(),
  areaLabel: z.string(),
  counts: containerCountsSchema,
  bags: z.number(),
  estValue: z.number(),
  hasPhoto: z.boolean(),
  handoverMode: handoverModeSchema,
  pickupHours: pickupHoursSchema.nullable(),
  /** The last persisted status. `getPackageStatus` gives the current one. */
  status: packageStatusSchema,
  hidden: z.boolean(),
  /** True while `status` is open or reserved and `hidden` is false. */
  listed: z.boolean(),
  availableUntil: timestampSchema,
  reservedAt: timestampSchema.nullable(),
  /** 0 when unreserved, so that one range condition finds available packages. */
  reservedUntil: timestampSchema,
  pickedUpAt: timestampSchema.nullable(),
  /** True from the giver's flag on the pickup until they confirm the handover. */
  isPickupDisputed: z.boolean(),
  completedAt: timestampSchema.nullable(),
  /** Set when a collector found nothing, until the giver confirms the package. */
  missingReportedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type PackageListing = z.infer<typeof packageListingSchema>;

/**
 * `users/{collectorId}/reservations/{packageId}`: the collector's copy of a
 * listing. It is deleted when the reservation ends without a pickup.
 */
export const reservationSchema = z.object({
  listing: packageListingSchema,
  returnLogId: documentIdSchema.nullable(),
});

export type Reservation = z.infer<typeof reservationSchema>;

export function getFuzzedCoordinates(listing: PackageListing): Coordinates {
  return { lat: listing.fuzzLat, lng: listing.fuzzLng };
}
