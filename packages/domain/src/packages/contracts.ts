import { z } from 'zod';
import {
  type CallableContract,
  documentIdSchema,
  timestampSchema,
} from '../common';
import { packageCountsSchema } from '../containers';
import { packageDetailsSchema } from './packageDetails';
import { packageFormSchema, photoBase64Schema } from './packageForm';
import { packageListingSchema } from './packageListing';

const packageIdSchema = z.object({ packageId: documentIdSchema });

/** The package after the call. `details` is null unless the caller may read it. */
const packageReplySchema = z.object({
  listing: packageListingSchema,
  details: packageDetailsSchema.nullable(),
});

export type PackageReply = z.infer<typeof packageReplySchema>;

function createTransitionContract(name: string) {
  return {
    name,
    request: packageIdSchema,
    response: packageReplySchema,
  } satisfies CallableContract;
}

/** The client generates `packageId`, so that a retry creates nothing new. */
export const postPackageContract = {
  name: 'postPackage',
  request: packageIdSchema.extend({
    form: packageFormSchema,
    photoBase64: photoBase64Schema.nullable(),
    /** The phone's time at this attempt. It orders attempts that arrive out of order. */
    submittedAt: timestampSchema,
  }),
  response: packageReplySchema,
} satisfies CallableContract;

export const editPackageContract = {
  name: 'editPackage',
  request: packageIdSchema.extend({
    form: packageFormSchema,
    /** Omitted keeps the photo; null removes it. */
    photoBase64: photoBase64Schema.nullish(),
  }),
  response: packageReplySchema,
} satisfies CallableContract;

export const cancelPackageContract = {
  name: 'cancelPackage',
  request: packageIdSchema.extend({
    /** Delete passes `open`, so it cannot end a reservation the giver has not seen. */
    expectedStatus: z.enum(['open', 'reserved']),
  }),
  response: packageReplySchema,
} satisfies CallableContract;

export const correctPackageCountsContract = {
  name: 'correctPackageCounts',
  request: packageIdSchema.extend({ counts: packageCountsSchema }),
  response: packageReplySchema,
} satisfies CallableContract;

export const reservePackageContract =
  createTransitionContract('reservePackage');
export const cancelReservationContract =
  createTransitionContract('cancelReservation');
export const markPickedUpContract = createTransitionContract('markPickedUp');
export const confirmHandoverContract =
  createTransitionContract('confirmHandover');
export const reportPackageMissingContract = createTransitionContract(
  'reportPackageMissing',
);
export const confirmPackagePresentContract = createTransitionContract(
  'confirmPackagePresent',
);
