import { MINUTE_MS } from '../common';
import type { NotificationKind } from './notification';

const MAIL_FALLBACK_DELAY_MS = 2 * MINUTE_MS;

const MAILED_KINDS: readonly NotificationKind[] = [
  'package_reserved',
  'reservation_cancelled',
  'package_cancelled',
  'package_missing',
  'message_received',
  'nearby_package',
];

/** When an unread notification goes out by e-mail; null for a kind that never does. */
export function getMailDueAt(
  kind: NotificationKind,
  createdAt: number,
): number | null {
  return MAILED_KINDS.includes(kind)
    ? createdAt + MAIL_FALLBACK_DELAY_MS
    : null;
}
