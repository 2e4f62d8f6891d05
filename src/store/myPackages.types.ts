import {
  type PackageDetails,
  packageDetailsSchema,
  type PackageListing,
  reservationSchema,
} from '@kapsel/domain/packages';
import { z } from 'zod';

export const PACKAGE_ROLES = ['giver', 'collector'] as const;

export type PackageRole = (typeof PACKAGE_ROLES)[number];

export interface MyPackage {
  listing: PackageListing;
  /** Null until loaded, and once the user's access has ended. */
  details: PackageDetails | null;
  /** The collector's return log that covers the package. */
  returnLogId: string | null;
}

/** Details change only together with their listing, so its `updatedAt` versions them. */
export interface DetailsRequest {
  role: PackageRole;
  packageId: string;
  listingUpdatedAt: number;
}

const packageListSchema = z.object({
  isLoaded: z.boolean(),
  /** Newest first. */
  entries: z.array(reservationSchema),
  detailsById: z.record(
    z.string(),
    z.object({ details: packageDetailsSchema, listingUpdatedAt: z.number() }),
  ),
});

export type PackageList = z.infer<typeof packageListSchema>;
export type PackageEntry = PackageList['entries'][number];

export const packageListsSchema = z.record(
  z.enum(PACKAGE_ROLES),
  packageListSchema,
);

export type PackageLists = z.infer<typeof packageListsSchema>;
