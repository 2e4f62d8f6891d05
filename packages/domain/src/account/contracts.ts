import { signInProofSchema } from '../auth';
import { type CallableContract, emptySchema } from '../common';
import { accountExportSchema } from './accountExport';

export const exportAccountContract = {
  name: 'exportAccount',
  request: emptySchema,
  response: accountExportSchema,
} satisfies CallableContract;

/** The request proves a fresh code from `requestSignInCode` for the caller's own address. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  request: signInProofSchema,
  response: emptySchema,
} satisfies CallableContract;
