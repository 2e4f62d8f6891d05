import { z } from 'zod';
import {
  type CallableContract,
  documentIdSchema,
  languageSchema,
} from '../common';
import { emailSchema, signInCodeSchema } from './signInCode';

export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  request: z.object({ email: emailSchema, language: languageSchema }),
  response: z.object({ challengeId: documentIdSchema }),
} satisfies CallableContract;

/** The proof that the caller can read the mail sent for a challenge. */
export const signInProofSchema = z.object({
  challengeId: documentIdSchema,
  code: signInCodeSchema,
});

export type SignInProof = z.infer<typeof signInProofSchema>;

export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  request: signInProofSchema,
  response: z.object({ customToken: z.string() }),
} satisfies CallableContract;
