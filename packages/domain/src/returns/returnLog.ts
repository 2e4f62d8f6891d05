import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';
import { containerCountsSchema, getTotalCount } from '../containers';

export const MAX_RETURN_PACKAGE_COUNT = 30;
export const MAX_RETURN_CONTAINER_COUNT = 9999;

export const returnCountsSchema = containerCountsSchema
  .refine(counts => getTotalCount(counts) >= 1, 'no_containers')
  .refine(
    counts => getTotalCount(counts) <= MAX_RETURN_CONTAINER_COUNT,
    'too_many_returned_containers',
  );

/** `returnLogs/{id}`, readable by its owner alone. */
export const returnLogSchema = z.object({
  id: documentIdSchema,
  userId: documentIdSchema,
  machineId: documentIdSchema.nullable(),
  machineName: z.string().nullable(),
  packageIds: z.array(documentIdSchema),
  counts: containerCountsSchema,
  value: z.number(),
  createdAt: timestampSchema,
});

export type ReturnLog = z.infer<typeof returnLogSchema>;
