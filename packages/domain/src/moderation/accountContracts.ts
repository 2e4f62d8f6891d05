import { z } from 'zod';
import { emailSchema } from '../auth';
import {
  type CallableContract,
  documentIdSchema,
  emptySchema,
} from '../common';
import { accountSchema, suspensionFormSchema } from './account';
import { loggedActionSchema } from './actionLog';
import { createPageSchema, pageRequestSchema } from './page';

const accountRequestSchema = z.object({ userId: documentIdSchema });

export const listAccountsContract = {
  name: 'listAccounts',
  /** The account with exactly this `email`, or for null the suspended accounts. */
  request: pageRequestSchema.extend({ email: emailSchema.nullable() }),
  response: createPageSchema(accountSchema),
} satisfies CallableContract;

export const getAccountContract = {
  name: 'getAccount',
  request: accountRequestSchema,
  response: z.object({
    account: accountSchema,
    /** The latest actions on the account and its content, newest first. */
    actions: z.array(loggedActionSchema),
  }),
} satisfies CallableContract;

export const suspendAccountContract = {
  name: 'suspendAccount',
  request: accountRequestSchema.extend(suspensionFormSchema.shape),
  response: emptySchema,
} satisfies CallableContract;

export const reinstateAccountContract = {
  name: 'reinstateAccount',
  request: accountRequestSchema,
  response: emptySchema,
} satisfies CallableContract;
