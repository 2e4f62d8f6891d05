import type { InboxNotification } from '@kapsel/domain/notifications';
import { randomUUID } from 'node:crypto';

export function buildNotification(
  overrides: Partial<InboxNotification> = {},
): InboxNotification {
  return {
    id: randomUUID(),
    kind: 'package_reserved',
    recipientRole: 'giver',
    packageId: 'package-1',
    estValue: 9,
    createdAt: Date.now(),
    readAt: null,
    ...overrides,
  };
}
