import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'invalid_email', abort: true })
  .pipe(z.email('invalid_email'));

/** Drops the separators of a pasted code, such as the space in `012 345`. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const signInCodeSchema = z
  .string()
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);
