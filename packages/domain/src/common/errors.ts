import { z } from 'zod';

export const ERROR_CODES = [
  'offline',
  'timeout',
  'unreachable',
  'internal',
  'invalid_input',
  'not_found',
  'unauthenticated',
  'profile_required',
  'account_suspended',
  'permission_denied',
  'rate_limited',
  'code_invalid',
  'code_expired',
  'code_attempts_exceeded',
  'mail_failed',
  'outside_poland',
  'availability_invalid',
  'photo_invalid',
  'already_reserved',
  'own_package',
  'package_unavailable',
  'package_not_editable',
  'reservation_limit',
  'reservation_daily_limit',
  'reservation_ended',
  'package_already_returned',
  'report_too_soon',
  'product_already_verified',
  'own_content',
  'already_resolved',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** A failure in serialisable form. The app translates `code`. */
export const failureSchema = z.object({
  code: z.enum(ERROR_CODES),
  /** When the refused action is allowed again. */
  retryAt: z.number().optional(),
});

export type Failure = z.infer<typeof failureSchema>;

/** An expected refusal. `message` is for logs and is never shown to users. */
export class DomainError extends Error {
  readonly failure: Failure;

  constructor(code: ErrorCode, message: string, retryAt?: number) {
    super(message);
    this.name = 'DomainError';
    this.failure = retryAt === undefined ? { code } : { code, retryAt };
  }
}
