import { z } from 'zod';
import { createTextSchema, documentIdSchema, timestampSchema } from '../common';
import { CONTAINER_CLASSES } from '../containers';
import { coordinatesSchema, geohashCellsSchema } from '../geo';

export const MACHINE_NAME_MAX_LENGTH = 80;
export const MACHINE_ADDRESS_MAX_LENGTH = 120;
export const OPENING_NOTES_MAX_LENGTH = 200;
export const DUPLICATE_RADIUS_METERS = 50;

export const REPORT_STATUSES = ['working', 'full', 'out_of_order'] as const;

export const reportStatusSchema = z.enum(REPORT_STATUSES);
export const machineKindSchema = z.enum(['rvm', 'manual']);

export type ReportStatus = z.infer<typeof reportStatusSchema>;
export type MachineKind = z.infer<typeof machineKindSchema>;

const containerClassesSchema = z.array(z.enum(CONTAINER_CLASSES));

/** `machines/{id}`. Who added it is stored apart, where users cannot read it. */
export const machineSchema = geohashCellsSchema.extend({
  id: documentIdSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  voivodeship: z.string().nullable(),
  kind: machineKindSchema,
  openingNotes: z.string(),
  /** Null when nobody has said what the machine takes. */
  acceptedClasses: containerClassesSchema.nullable(),
  /** As resolved at the last report. `getMachineStatus` gives the current one. */
  status: z.enum(['unverified', ...REPORT_STATUSES]),
  statusUpdatedAt: timestampSchema.nullable(),
  confirmationCount: z.number(),
  createdAt: timestampSchema,
});

export type Machine = z.infer<typeof machineSchema>;

/** `machineReports/{id}`: a report without its author. */
export const machineReportSchema = z.object({
  id: documentIdSchema,
  machineId: documentIdSchema,
  status: reportStatusSchema,
  hidden: z.boolean(),
  createdAt: timestampSchema,
});

export type MachineReport = z.infer<typeof machineReportSchema>;

/** `users/{userId}/machineCooldowns/{machineId}`. */
export const machineCooldownSchema = z.object({
  nextReportAt: timestampSchema,
});

export type MachineCooldown = z.infer<typeof machineCooldownSchema>;

export const machineFormSchema = z.object({
  name: createTextSchema(2, MACHINE_NAME_MAX_LENGTH),
  coordinates: coordinatesSchema,
  /** Null lets the server derive the address from `coordinates`. */
  address: createTextSchema(1, MACHINE_ADDRESS_MAX_LENGTH).nullable(),
  kind: machineKindSchema,
  openingNotes: createTextSchema(0, OPENING_NOTES_MAX_LENGTH),
  acceptedClasses: containerClassesSchema
    .min(1, 'required')
    .max(CONTAINER_CLASSES.length)
    .nullable(),
});

export type MachineForm = z.infer<typeof machineFormSchema>;
