import type { NodemailerError } from 'nodemailer';

const SETUP_TIMEOUTS = [
  'CONNECT_TIMEOUT',
  'GREETING_TIMEOUT',
  'UPGRADE_TIMEOUT',
];

/**
 * True when the failure is temporary and the SMTP server certainly did not take
 * the mail. A connection that breaks later may have delivered it.
 */
export function isRetryableMailError(error: unknown): boolean {
  const {
    responseCode = 0,
    code,
    syscall,
    timeoutType = '',
  } = error as NodemailerError;
  return (
    (responseCode >= 400 && responseCode < 500) ||
    code === 'EDNS' ||
    syscall === 'connect' ||
    SETUP_TIMEOUTS.includes(timeoutType)
  );
}
