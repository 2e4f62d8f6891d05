import { EMPTY_COUNTS } from '@kapsel/domain/containers';
import { coordinatesSchema } from '@kapsel/domain/geo';
import {
  formatCoordinates,
  type LabeledLocation,
} from '@kapsel/domain/geocoding';
import {
  DEFAULT_AVAILABILITY_MS,
  type PackageDetails,
  packageFormSchema,
  type PackageListing,
} from '@kapsel/domain/packages';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const photoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stored'), photoPath: z.string() }),
  z.object({ kind: z.literal('picked'), jpegBase64: z.string() }),
]);

export type DraftPhoto = z.infer<typeof photoSchema>;

const locationSchema = z.object({
  coordinates: coordinatesSchema,
  addressLabel: z.string(),
});

/** After a failed lookup the label is only coordinates; from null the server derives the street. */
function getSubmittedLabel({ coordinates, addressLabel }: LabeledLocation) {
  return addressLabel === formatCoordinates(coordinates) ? null : addressLabel;
}

/** Parses the fields on screen to the domain's form and the photo. */
export const packageDraftSchema = packageFormSchema
  .omit({ coordinates: true, addressLabel: true })
  .extend({
    location: locationSchema.nullable().pipe(locationSchema),
    photo: photoSchema.nullable(),
  })
  .transform(({ location, photo, ...fields }) => ({
    form: {
      ...fields,
      coordinates: location.coordinates,
      addressLabel: getSubmittedLabel(location),
    },
    photo,
  }));

export type PackageDraft = z.input<typeof packageDraftSchema>;
export type PackageSubmission = z.output<typeof packageDraftSchema>;
export type DraftControl = Control<PackageDraft, unknown, PackageSubmission>;

export interface OwnPackage {
  listing: PackageListing;
  details: PackageDetails;
}

export function createEditDraft({
  listing,
  details,
}: OwnPackage): PackageDraft {
  const { lat, lng, addressLabel, note, photoPath } = details;
  return {
    location: { coordinates: { lat, lng }, addressLabel },
    counts: listing.counts,
    bags: listing.bags,
    note,
    availableUntil: listing.availableUntil,
    handoverMode: listing.handoverMode,
    pickupHours: listing.pickupHours,
    photo: photoPath === null ? null : { kind: 'stored', photoPath },
  };
}

/** The earlier photo shows other bags, so it is not copied. */
export function createRepostDraft(
  source: OwnPackage,
  now: number,
): PackageDraft {
  return {
    ...createEditDraft(source),
    availableUntil: now + DEFAULT_AVAILABILITY_MS,
    photo: null,
  };
}

/** Remembers the location, note and pickup terms of `latestPackage`. */
export function createNewDraft(
  latestPackage: OwnPackage | null,
  now: number,
): PackageDraft {
  const emptyContents = { counts: EMPTY_COUNTS, bags: 1 };
  if (latestPackage) {
    return { ...createRepostDraft(latestPackage, now), ...emptyContents };
  }
  return {
    ...emptyContents,
    location: null,
    note: '',
    availableUntil: now + DEFAULT_AVAILABILITY_MS,
    handoverMode: 'left_outside',
    pickupHours: null,
    photo: null,
  };
}

export function getPickedBase64(photo: DraftPhoto | null): string | null {
  return photo?.kind === 'picked' ? photo.jpegBase64 : null;
}
