import { z } from 'zod';
import {
  type CallableContract,
  createTextSchema,
  documentIdSchema,
  emptySchema,
} from '../common';
import { coordinatesSchema } from '../geo';
import { inspectorateFormSchema } from '../inspectorates';
import { machineFormSchema, machineSchema } from '../machines';
import {
  barcodeSchema,
  PRODUCT_NAME_MAX_LENGTH,
  productInputSchema,
  productSchema,
} from '../products';
import { createPageSchema, pageRequestSchema } from './page';

export const MACHINE_SEARCH_RADIUS_METERS = 1000;

export const searchProductsContract = {
  name: 'searchProducts',
  /** `text` is the start of a name or of a barcode. Empty text lists every product. */
  request: pageRequestSchema.extend({
    text: createTextSchema(0, PRODUCT_NAME_MAX_LENGTH),
  }),
  response: createPageSchema(productSchema),
} satisfies CallableContract;

export const saveProductContract = {
  name: 'saveProduct',
  /** `isNew` refuses to replace a verified product; its absence, to create one. */
  request: z.object({ product: productInputSchema, isNew: z.boolean() }),
  response: emptySchema,
} satisfies CallableContract;

export const deleteProductContract = {
  name: 'deleteProduct',
  request: z.object({ barcode: barcodeSchema }),
  response: emptySchema,
} satisfies CallableContract;

export const saveInspectorateContract = {
  name: 'saveInspectorate',
  request: z.object({ inspectorateId: z.int(), form: inspectorateFormSchema }),
  response: emptySchema,
} satisfies CallableContract;

const foundMachineSchema = z.object({
  machine: machineSchema,
  distanceMeters: z.number(),
  /** True when another machine lies within the duplicate radius. */
  isPossibleDuplicate: z.boolean(),
});

export type FoundMachine = z.infer<typeof foundMachineSchema>;

export const findMachinesContract = {
  name: 'findMachines',
  request: z.object({ coordinates: coordinatesSchema }),
  /** Nearest first. */
  response: z.object({ machines: z.array(foundMachineSchema) }),
} satisfies CallableContract;

export const saveMachineContract = {
  name: 'saveMachine',
  request: z.object({ machineId: documentIdSchema, form: machineFormSchema }),
  response: emptySchema,
} satisfies CallableContract;

export const removeMachineContract = {
  name: 'removeMachine',
  request: z.object({ machineId: documentIdSchema }),
  response: emptySchema,
} satisfies CallableContract;
