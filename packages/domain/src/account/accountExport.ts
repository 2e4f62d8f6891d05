import { z } from 'zod';
import { alertSettingsSchema } from '../alerts';
import { blockSchema } from '../blocks';
import { documentIdSchema, timestampSchema } from '../common';
import { flagReasonSchema } from '../flags';
import { machineReportSchema } from '../machines';
import { messageSchema } from '../messages';
import { loggedActionSchema } from '../moderation';
import { inboxNotificationSchema } from '../notifications';
import { packageDetailsSchema, packageListingSchema } from '../packages';
import { productSchema } from '../products';
import { returnLogSchema } from '../returns';
import { profileSchema } from '../users';

/** The most entries of one list, which keeps the reply to a few megabytes. */
export const EXPORT_LIST_LIMIT = 5000;

const listingSchema = packageListingSchema.pick({
  id: true,
  status: true,
  hidden: true,
  areaLabel: true,
  counts: true,
  bags: true,
  estValue: true,
  reservedAt: true,
  pickedUpAt: true,
  completedAt: true,
});

const postedPackageSchema = z.object({
  ...listingSchema.shape,
  ...packageListingSchema.pick({
    fuzzLat: true,
    fuzzLng: true,
    hasPhoto: true,
    handoverMode: true,
    pickupHours: true,
    availableUntil: true,
    createdAt: true,
  }).shape,
  details: packageDetailsSchema
    .pick({ lat: true, lng: true, addressLabel: true, note: true })
    .nullable(),
});

const reservationOutcomeSchema = z.object({
  packageId: documentIdSchema,
  reservedAt: timestampSchema,
  outcome: z.string(),
});

const flagSchema = z.object({
  targetType: z.string(),
  targetId: documentIdSchema,
  reason: flagReasonSchema,
  comment: z.string(),
  createdAt: timestampSchema,
});

const moderationDecisionSchema = loggedActionSchema.pick({
  kind: true,
  label: true,
  reason: true,
  createdAt: true,
});

export const exportListsSchema = z.object({
  postedPackages: z.array(postedPackageSchema),
  reservedPackages: z.array(listingSchema),
  recentReservations: z.array(reservationOutcomeSchema),
  returnLogs: z.array(returnLogSchema.omit({ userId: true })),
  sentMessages: z.array(
    messageSchema.pick({ packageId: true, content: true, createdAt: true }),
  ),
  notifications: z.array(inboxNotificationSchema),
  blocks: z.array(blockSchema.pick({ createdAt: true })),
  addedMachineIds: z.array(documentIdSchema),
  machineReports: z.array(machineReportSchema),
  productSuggestions: z.array(
    productSchema.omit({ verified: true }).extend({
      createdAt: timestampSchema,
    }),
  ),
  flags: z.array(flagSchema),
  moderationDecisions: z.array(moderationDecisionSchema),
});

export type ExportLists = z.infer<typeof exportListsSchema>;

/**
 * An allow-list. Parsing drops every other field, which is what keeps other
 * users' ids, names and addresses out of the file.
 */
export const accountExportSchema = z.object({
  exportedAt: timestampSchema,
  /** The lists that were cut at `EXPORT_LIST_LIMIT`. */
  truncatedLists: z.array(z.string()),
  profile: profileSchema,
  alertSettings: alertSettingsSchema.nullable(),
  ...exportListsSchema.shape,
});
