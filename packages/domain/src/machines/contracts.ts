import { z } from 'zod';
import { type CallableContract, documentIdSchema } from '../common';
import {
  machineFormSchema,
  machineSchema,
  reportStatusSchema,
} from './machine';

export const addMachineContract = {
  name: 'addMachine',
  request: z.object({
    machineId: documentIdSchema,
    form: machineFormSchema,
    /** True once the user has seen the nearby machines and said that this is another. */
    isDistinct: z.boolean(),
  }),
  response: z.discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('created'), machine: machineSchema }),
    z.object({
      outcome: z.literal('possible_duplicate'),
      nearbyMachines: z.array(machineSchema),
    }),
  ]),
} satisfies CallableContract;

/** The report was outvoted when the returned machine has another status. */
export const reportMachineStatusContract = {
  name: 'reportMachineStatus',
  request: z.object({
    reportId: documentIdSchema,
    machineId: documentIdSchema,
    status: reportStatusSchema,
  }),
  response: z.object({ machine: machineSchema }),
} satisfies CallableContract;
