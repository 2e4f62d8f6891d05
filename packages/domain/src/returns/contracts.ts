import { z } from 'zod';
import { type CallableContract, documentIdSchema } from '../common';
import {
  MAX_RETURN_PACKAGE_COUNT,
  returnCountsSchema,
  returnLogSchema,
} from './returnLog';

export const logReturnContract = {
  name: 'logReturn',
  request: z.object({
    returnLogId: documentIdSchema,
    machineId: documentIdSchema.nullable(),
    packageIds: z
      .array(documentIdSchema)
      .max(MAX_RETURN_PACKAGE_COUNT)
      .transform(ids => [...new Set(ids)]),
    /** What was really returned. It may differ from the packages' counts. */
    counts: returnCountsSchema,
  }),
  response: returnLogSchema,
} satisfies CallableContract;
